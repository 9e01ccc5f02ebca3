import { fireEvent, render, screen } from '@testing-library/react-native';

import { DEFAULT_SCENE } from '@/services/scene/scene-catalog';
import { SCENE_RECT, type SceneFrame } from '@/services/scene/scene-format';
import { buildSampleFrame } from '@/test/sample-frames';

import { SceneView } from './scene-view';

jest.mock('@/services/scene/scene-images', () => ({ getSceneImage: () => 1 }));
// Reanimated schedules work on unmount, which a real timer would run after the tests have ended.
jest.useFakeTimers();

const STORY_FRAME = buildSampleFrame(DEFAULT_SCENE, 'rain', {
  type: 'full',
  captionPosition: 'top',
});
const IMAGE_FRAME: SceneFrame = {
  ...STORY_FRAME,
  layers: [
    {
      id: 'terrain',
      source: { type: 'image', assetId: 'terrain/day', pixelSize: [1440, 2400] },
      rect: SCENE_RECT,
      opacity: 1,
      tracks: [],
    },
  ],
};

async function renderScene(frame: SceneFrame) {
  await render(<SceneView frame={frame} isAnimated={false} />);
  await fireEvent(screen.getByTestId('scene'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 800 } },
  });
}

function queryLayer(id: string) {
  return screen.queryByTestId(`scene-layer-${id}`, { includeHiddenElements: true });
}

test('shows the caption', async () => {
  await renderScene(STORY_FRAME);
  expect(screen.getByTestId('scene-caption')).toHaveTextContent(/13°.*Take an umbrella/);
});

test('replaces a frame without images at once', async () => {
  await renderScene(STORY_FRAME);
  const frame = buildSampleFrame(DEFAULT_SCENE, 'noon', { type: 'full', captionPosition: 'top' });
  await screen.rerender(<SceneView frame={frame} isAnimated={false} />);
  expect(queryLayer('rain-0')).toBeNull();
});

describe('when the next frame has an image', () => {
  beforeEach(async () => {
    await renderScene(STORY_FRAME);
    await screen.rerender(<SceneView frame={IMAGE_FRAME} isAnimated={false} />);
  });

  test('keeps the previous frame while the image loads', () => {
    expect(queryLayer('rain-0')).not.toBeNull();
  });

  test('removes the previous frame once the image is displayed', async () => {
    await fireEvent(screen.getByTestId('scene-image', { includeHiddenElements: true }), 'display');
    expect(queryLayer('rain-0')).toBeNull();
  });
});
