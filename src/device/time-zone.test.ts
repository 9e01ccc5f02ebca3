import { deviceTimeZone } from './time-zone';

test('finds a DST change in the next two days', () => {
  const changesAt = Date.parse('2026-10-25T01:00Z');
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function (this: Date) {
    return this.getTime() < changesAt ? -120 : -60;
  });

  expect(deviceTimeZone.getUtcOffsets(Date.parse('2026-10-24T20:07Z'))).toMatchObject([
    { offsetSeconds: 7200 },
    { startsAt: changesAt, offsetSeconds: 3600 },
  ]);
});
