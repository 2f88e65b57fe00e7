import { describe, expect, it } from 'vitest';
import type { DiscardNotice, LowSupplyNotice } from '../../supplies';
import type { InstantsByNotificationId } from '../types';
import { createDiary, formatPendingTimes, listPendingNotifications } from './fixtures';

const lowNotice: LowSupplyNotice = {
  kind: 'low',
  compoundId: 'semaglutide',
  startDate: '2027-01-11',
  runOutDate: '2027-01-25',
  doseCount: 3,
  lastAddedAt: 1,
};
const discardNotice: DiscardNotice = {
  kind: 'discard',
  compoundId: 'semaglutide',
  startDate: '2027-01-20',
  supplyIds: ['pen'],
};

describe('a low-supply notification', () => {
  function formatAfterDelivery(changes: Partial<LowSupplyNotice>): string[] {
    const deliveryTimes: InstantsByNotificationId = Object.fromEntries(
      listPendingNotifications(createDiary(), { supplyNotices: [lowNotice] }).map(
        ({ id, fireAt }) => [id, fireAt],
      ),
    );
    const supplyNotices = [{ ...lowNotice, ...changes }];
    return formatPendingTimes(createDiary().setTime('01-12 12:00'), {
      supplyNotices,
      deliveryTimes,
    });
  }

  it('is planned for the start date of its notice', () => {
    expect(formatPendingTimes(createDiary(), { supplyNotices: [lowNotice] })).toEqual([
      '01-11 09:00 supplyLow',
    ]);
  });

  it('is planned for the next morning when the supply is already low', () => {
    const diary = createDiary().setTime('01-15 12:00');

    expect(formatPendingTimes(diary, { supplyNotices: [lowNotice] })).toEqual([
      '01-16 09:00 supplyLow',
    ]);
  });

  it('is not repeated after its delivery', () => {
    expect(formatAfterDelivery({})).toEqual([]);
  });

  it('is not repeated when the run-out date moves by a week', () => {
    expect(formatAfterDelivery({ startDate: '2027-01-18' })).toEqual([]);
  });

  it('is planned again when the run-out date moves by months', () => {
    expect(formatAfterDelivery({ startDate: '2027-04-05' })).toEqual(['04-05 09:00 supplyLow']);
  });

  it('is planned again after a supply is added', () => {
    expect(formatAfterDelivery({ startDate: '2027-01-18', lastAddedAt: 2 })).toEqual([
      '01-18 09:00 supplyLow',
    ]);
  });
});

describe('a discard notification', () => {
  it('is shared by the compounds of one date', () => {
    const supplyNotices = [discardNotice, { ...discardNotice, compoundId: 'tirzepatide' }];

    expect(formatPendingTimes(createDiary(), { supplyNotices })).toEqual([
      '01-20 09:00 supplyDiscard',
    ]);
  });

  it('is not planned for a date that has passed', () => {
    expect(
      formatPendingTimes(createDiary().setTime('01-21 06:00'), { supplyNotices: [discardNotice] }),
    ).toEqual([]);
  });
});
