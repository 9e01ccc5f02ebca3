import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildPlace } from '@/test/place-builder';

import { buildPreviewTimeline, snapToFrame } from './preview-timeline';

const now = getTestInstant('09:10');
const place = buildPlace();
const timeline = buildPreviewTimeline({ place, forecast: buildForecast({ now }), now });

test.each([
  ['08:00', '09:10'],
  ['12:07', '12:00'],
  ['12:08', '12:15'],
  ['19:54', '19:55'],
])('snaps %s to the frame at %s', (time, expected) => {
  expect(snapToFrame(timeline, getTestInstant(time))).toBe(getTestInstant(expected));
});

test('shows no weather icon without a forecast', () => {
  const { iconIds } = buildPreviewTimeline({ place, forecast: null, now });
  expect(iconIds).toEqual([null, null, null, null, null, null]);
});
