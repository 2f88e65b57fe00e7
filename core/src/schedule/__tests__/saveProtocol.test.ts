import { buildDiary } from '@halflight/dev/testing/diaryBuilders';
import { buildStage, createTestId } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import {
  canChangeStartDate,
  type CompoundDraft,
  type ProtocolDraft,
} from '../changes/protocolDraft';
import { findPastDoses } from '../changes/saveProtocol';
import { expandDate, formatDoses, getFirst, parseInstant } from './fixtures';
import { TestDiary } from './TestDiary';

function buildCompoundDraft(startDate: string, compoundId = 'semaglutide'): CompoundDraft {
  return {
    protocolCompoundId: createTestId(),
    compoundId,
    startDate: expandDate(startDate),
    firstDueDate: null,
    unit: 'mg',
    isRepeating: false,
    stages: [buildStage({ amount: 0.25, durationWeeks: 4 }), buildStage({ amount: 0.5 })],
  };
}

function buildDraft(startDate: string): ProtocolDraft {
  const compounds = [buildCompoundDraft(startDate)];
  return { id: createTestId(), name: 'Weekly plan', startDate: expandDate(startDate), compounds };
}

function createEmptyDiary(now: string): TestDiary {
  return new TestDiary(buildDiary()).setTime(now);
}

describe('a start date in the past', () => {
  it('asks about no dose that is due within the last 24 hours', () => {
    const diary = createEmptyDiary('01-05 07:00');

    expect(findPastDoses(diary.records, buildDraft('01-04'), diary.context).doses).toEqual([]);
  });

  it('links existing logs first', () => {
    const diary = createEmptyDiary('01-20 12:00').addLog({ takenAt: parseInstant('01-11 10:00') });

    const { doses } = findPastDoses(diary.records, buildDraft('01-04'), diary.context);

    expect(formatDoses(doses)).toEqual(['01-04', '01-18']);
  });

  it('does not offer "taken" when the compound has another log in the period', () => {
    const diary = createEmptyDiary('01-20 12:00').addLog({ takenAt: parseInstant('01-14 10:00') });

    expect(findPastDoses(diary.records, buildDraft('01-04'), diary.context).canMarkTaken).toBe(
      false,
    );
  });

  it('creates a log at the planned time and amount for "taken"', () => {
    const diary = createEmptyDiary('01-13 12:00').saveDraft(buildDraft('01-04'), 'taken');

    expect(diary.listDoses('01-04', '01-11').map(({ log }) => log)).toMatchObject([
      { amount: 0.25, site: 'other', takenAt: parseInstant('01-04 08:00') },
      { amount: 0.25, site: 'other', takenAt: parseInstant('01-11 08:00') },
    ]);
  });

  it('leaves the doses without logs for "missed"', () => {
    const diary = createEmptyDiary('01-13 12:00').saveDraft(buildDraft('01-04'), 'missed');

    expect(formatDoses(diary.listDoses('01-04', '01-11'), 'status')).toEqual([
      '01-04 missed',
      '01-11 missed',
    ]);
  });

  it('starts today in the stage that the start date implies for "untracked"', () => {
    const diary = createEmptyDiary('01-20 12:00').saveDraft(buildDraft('01-04'), 'untracked');

    expect(formatDoses(diary.listDoses('01-01', '02-01'), 'amount')).toEqual([
      '01-25 0.25',
      '02-01 0.5',
    ]);
  });

  it('counts a changed interval from the last untracked dose', () => {
    const diary = createEmptyDiary('01-19 12:00').saveDraft(buildDraft('01-04'), 'untracked');

    diary.setTime('01-21 07:00').editStage({ intervalDays: 10 });

    expect(formatDoses(diary.listDoses('01-01', '01-31'))).toEqual(['01-28']);
  });
});

describe('a correction', () => {
  it('replaces a dose that is already due', () => {
    const diary = createEmptyDiary('01-04 09:00').saveDraft(buildDraft('01-04'));

    diary.setTime('01-05 07:00').editStage({ amount: 2.5 });

    expect(formatDoses(diary.listDoses('01-04', '01-04'), 'amount')).toEqual(['01-04 2.5']);
  });

  it('leaves no dose of the old start date', () => {
    const diary = createEmptyDiary('01-13 09:00').saveDraft(buildDraft('01-04'));

    diary.editCompound({ startDate: '2027-01-14' });

    expect(formatDoses(diary.listDoses('01-01', '01-21'))).toEqual(['01-14', '01-21']);
  });

  it('can stop tracking the past doses', () => {
    const diary = createEmptyDiary('01-13 09:00').saveDraft(buildDraft('01-04'));

    diary.editCompound({ startDate: '2027-01-05' }, 'untracked');

    expect(formatDoses(diary.listDoses('01-01', '01-21'))).toEqual(['01-19']);
  });

  it.each([
    { reason: '24 hours', applyAction: (diary: TestDiary) => diary.setTime('01-05 09:00') },
    { reason: 'a log', applyAction: (diary: TestDiary) => diary.logDose() },
    { reason: 'a skip', applyAction: (diary: TestDiary) => diary.skipDose('01-04') },
  ])('is no longer possible after $reason', ({ applyAction }) => {
    const diary = createEmptyDiary('01-04 09:00').saveDraft(buildDraft('01-04'));

    applyAction(diary);

    const { id } = getFirst(diary.records.protocolCompound);
    expect(canChangeStartDate(diary.records, id, diary.clock)).toBe(false);
  });

  it.each(['missed', 'untracked'] as const)(
    'adds no dose before a moved one when the past doses are %s',
    (choice) => {
      const diary = createEmptyDiary('01-20 12:00').saveDraft(buildDraft('01-18'), choice);
      diary.moveDose('01-25', '01-28');

      diary.editStage({ amount: 0.3 });

      expect(formatDoses(diary.listDoses('01-19', '01-28'), 'amount')).toEqual(['01-28 0.3']);
    },
  );

  it('can change the start date at any time before the first dose', () => {
    const diary = createEmptyDiary('01-04 09:00').saveDraft(buildDraft('02-01'));

    diary.setTime('01-20 09:00').editCompound({ startDate: '2027-01-27' });

    expect(formatDoses(diary.listDoses('01-01', '02-03'))).toEqual(['01-27', '02-03']);
  });
});

describe('the compounds of a protocol', () => {
  it('starts an added compound on its own date', () => {
    const diary = createEmptyDiary('01-04 07:00').saveDraft(buildDraft('01-04'));
    const compounds = [...diary.draft.compounds, buildCompoundDraft('01-14', 'tirzepatide')];

    diary.setTime('01-13 12:00').saveDraft({ ...diary.draft, compounds });

    expect(formatDoses(diary.listDoses('01-04', '01-18'))).toEqual([
      '01-04',
      '01-11',
      '01-14',
      '01-18',
    ]);
  });

  it('keeps the past doses of a removed compound', () => {
    const diary = createEmptyDiary('01-04 07:00').saveDraft(buildDraft('01-04'));

    diary.setTime('01-13 12:00').saveDraft({ ...diary.draft, compounds: [] });

    expect(formatDoses(diary.listDoses('01-01', '12-31'))).toEqual(['01-04', '01-11']);
  });
});
