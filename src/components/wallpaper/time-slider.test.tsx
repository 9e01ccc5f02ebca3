import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildPreviewTimeline } from '@/services/wallpaper/preview-timeline';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildPlace } from '@/test/place-builder';

import { TimeSlider } from './time-slider';

// Reanimated schedules work on unmount, which a real timer would run after the tests have ended.
jest.useFakeTimers();

// Gestures need the native runtime; the Playwright flows cover them.
jest.mock('react-native-gesture-handler', () => ({
  GestureDetector: ({ children }: { children: unknown }) => children,
  useCompetingGestures: jest.fn(),
  usePanGesture: jest.fn(),
  useTapGesture: jest.fn(),
}));

const now = getTestInstant('09:10');
const forecast = buildForecast({ now });
const timeline = buildPreviewTimeline({ place: buildPlace(), forecast, now });

test.each([
  ['increment', '12:00', '13:00'],
  ['decrement', '12:00', '11:00'],
  ['decrement', '09:30', '09:10'],
])('a screen reader’s %s moves from %s to %s', async (actionName, time, expected) => {
  const onChange = jest.fn();
  await render(
    <TimeSlider
      timeline={timeline}
      utcOffsets={forecast.utcOffsets}
      instant={getTestInstant(time)}
      onChange={onChange}
    />,
  );
  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  expect(onChange).toHaveBeenCalledWith(getTestInstant(expected));
});
