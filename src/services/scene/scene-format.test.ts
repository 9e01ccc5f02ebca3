import { CAPTION_POSITIONS, type Keyframe, SCENE_RECT, type Track } from './scene-format';
import vectors from './scene-format.vectors.json';
import { getCaptionLayout, getSceneLayout } from './scene-layout';
import { selectTimelineFrame } from './timeline-codec';
import { advancePhases, getLayerPose, listTrackTimings, type TrackPhases } from './tracks';

function buildTrack(track: Partial<Track>): Track {
  const keyframes: Keyframe[] = [
    [0, 0],
    [1, 1],
  ];
  return { property: 'translateX', durationMs: 1000, phase: 0, keyframes, ...track };
}

function advanceTrack(phases: TrackPhases, track: Track, elapsedMs: number) {
  return advancePhases(phases, listTrackTimings([{ id: 'cloud', tracks: [track] }]), elapsedMs);
}

function approximate(expected: Record<string, number>) {
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [key, expect.closeTo(value)]),
  );
}

describe('frame selection', () => {
  const { frameStartsAt, loopStartsAt, cases } = vectors.frameSelection;

  test.each(cases)('$name', ({ now, lapseAt, expected }) => {
    const timeline = {
      frames: frameStartsAt.map((startsAt, index) => ({ startsAt, label: String(index) })),
      loopStartsAt,
      lapseFrame: lapseAt === null ? null : { startsAt: lapseAt, label: 'lapse' },
    };
    expect(selectTimelineFrame(timeline, now).label).toBe(String(expected));
  });
});

describe('track evaluation', () => {
  test.each(vectors.trackEvaluation)(
    '$name',
    ({ keyframes, durationMs, phase, elapsedMs, expected }) => {
      const pairs = keyframes.map(([offset = 0, value = 0]): Keyframe => [offset, value]);
      const track = buildTrack({ keyframes: pairs, durationMs, phase });
      const phases = advanceTrack({}, track, elapsedMs);
      expect(getLayerPose('cloud', [track], phases).translateX).toBeCloseTo(expected);
    },
  );
});

describe('phase keeping', () => {
  test.each(vectors.phaseKeeping)('$name', ({ phase, steps, expected }) => {
    let phases: TrackPhases = {};
    for (const { durationMs, elapsedMs } of steps) {
      phases = advanceTrack(phases, buildTrack({ durationMs, phase }), elapsedMs);
    }
    expect(getLayerPose('cloud', [buildTrack({ phase })], phases).translateX).toBeCloseTo(expected);
  });
});

describe('scene layout', () => {
  test.each(vectors.sceneLayout)('$name', ({ width, height, pan, expected }) => {
    expect(getSceneLayout({ width, height }, SCENE_RECT, pan)).toEqual(approximate(expected));
  });

  test('anchors a crop at its own bottom edge', () => {
    const layout = getSceneLayout({ width: 360, height: 300 }, [0, 400, 1440, 1480]);
    expect(layout).toEqual(approximate({ scale: 0.25, originX: 0, originY: -170 }));
  });
});

describe.each(CAPTION_POSITIONS)('caption layout at %s', (position) => {
  const cases = vectors.captionLayout.filter((vector) => vector.position === position);

  test.each(cases)('$name', ({ width, height, plateOpacity, expected }) => {
    expect(getCaptionLayout({ width, height }, { position, plateOpacity })).toEqual(
      approximate(expected),
    );
  });
});
