import { describe, expect, it } from 'vitest';
import { moveEntryTime } from '../entryTime';

describe('moveEntryTime', () => {
  it('keeps the offset of an entry from another time zone', () => {
    const losAngelesEntry = {
      instant: Date.parse('2027-09-27T20:30-07:00'),
      utcOffsetMinutes: -420,
    };

    expect(moveEntryTime(losAngelesEntry, '2027-09-27T21:00', 'Asia/Tokyo')).toEqual({
      instant: Date.parse('2027-09-27T21:00-07:00'),
      utcOffsetMinutes: -420,
    });
  });

  it('follows a daylight saving transition of the current time zone', () => {
    const summerEntry = { instant: Date.parse('2027-03-29T08:00+02:00'), utcOffsetMinutes: 120 };

    expect(moveEntryTime(summerEntry, '2027-03-27T08:00', 'Europe/Berlin')).toEqual({
      instant: Date.parse('2027-03-27T08:00+01:00'),
      utcOffsetMinutes: 60,
    });
  });
});
