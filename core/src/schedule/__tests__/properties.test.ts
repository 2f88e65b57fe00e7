import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { groupBy } from '../../collections';
import { countDaysBetween } from '../../time';
import { findMovableDoseIds } from '../changes/moveDose';
import { canChangeStartDate } from '../changes/protocolDraft';
import { generateScheduledDoses } from '../doses/generateScheduledDoses';
import { getMinimumGapDays } from '../plan/cadence';
import { buildSchedules } from '../plan/compoundSchedule';
import { findPlannedDose, type PlannedDose } from '../plan/plannedDoses';
import type { ScheduledDose } from '../types';
import { formatDoses, getFirst } from './fixtures';
import {
  advanceClock,
  applyAction,
  createScenarioDiary,
  isPaused,
  scenarioArbitrary,
  type Action,
  type Scenario,
} from './scenarios';
import type { TestDiary } from './TestDiary';

const PARAMETERS = { seed: 20270104, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 150) };

interface Transition {
  diary: TestDiary;
  action: Action;
  wasCorrectable: boolean;
  movableDoseId: string | undefined;
  before: ScheduledDose[];
  after: ScheduledDose[];
}

function listAllDoses(diary: TestDiary): ScheduledDose[] {
  return diary.listDoses('01-01', '07-31');
}

function* iterateTransitions(scenario: Scenario): Generator<Transition> {
  const diary = createScenarioDiary(scenario);
  const { id } = getFirst(diary.records.protocolCompound);
  for (const { delayHours, action } of scenario.steps) {
    advanceClock(diary, delayHours);
    const wasCorrectable = canChangeStartDate(diary.records, id, diary.clock);
    const [movableDoseId] = findMovableDoseIds(diary.records, diary.clock);
    const before = listAllDoses(diary);
    applyAction(diary, action);
    yield { diary, action, wasCorrectable, movableDoseId, before, after: listAllDoses(diary) };
  }
}

function runScenario(scenario: Scenario): TestDiary {
  return getFirst([...iterateTransitions(scenario)]).diary;
}

function assertEveryTransition(assertTransition: (transition: Transition) => void): void {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    for (const transition of iterateTransitions(scenario)) assertTransition(transition);
  });
  fc.assert(property, PARAMETERS);
}

function listPlannedDoses(diary: TestDiary, doses: ScheduledDose[]): PlannedDose[] {
  const schedules = buildSchedules(diary.records);
  return doses.flatMap(({ id }) => findPlannedDose(schedules, id) ?? []);
}

/** Returns the ids of the doses after which the next dose day follows within the minimum gap. */
function listIdsBeforeShortGaps(diary: TestDiary, doses: ScheduledDose[]): string[] {
  const plannedDoses = listPlannedDoses(diary, doses);
  return plannedDoses.flatMap((dose, index) => {
    const next = plannedDoses[index + 1];
    if (!next || next.date === dose.date) return [];
    const minimumGapDays = getMinimumGapDays(dose.period.stage, next.period.stage);
    return countDaysBetween(dose.date, next.date) < minimumGapDays ? dose.id : [];
  });
}

/**
 * Resuming an interval stage can shift a later weekday stage by part of a week. From there on,
 * stages keep their length in days, but the minimum gap can change their number of doses.
 */
function listRealignedStageIds(diary: TestDiary, doses: ScheduledDose[]): string[] {
  const futureDoses = doses.filter(({ dueAt }) => dueAt > diary.clock.now);
  const stages = listPlannedDoses(diary, futureDoses).map(({ period }) => period.stage);
  const firstIndex = stages.findIndex(
    (stage, index) => stage.weekdays && stages[index - 1]?.intervalDays,
  );
  return firstIndex === -1 ? [] : stages.slice(firstIndex).map(({ id }) => id);
}

describe('random edits, pauses, resumes and moves', { timeout: PARAMETERS.numRuns * 200 }, () => {
  it('keep dose ids unique', () => {
    assertEveryTransition(({ after }) => {
      expect(new Set(after.map(({ id }) => id)).size).toBe(after.length);
    });
  });

  it('change no earlier dose, except by a correction', () => {
    assertEveryTransition(({ diary, action, wasCorrectable, movableDoseId, before, after }) => {
      if (wasCorrectable) return;
      // A move or an amount change can start at an overdue dose that the user selected.
      const movedDose = before.find(({ id }) => action.type === 'move' && id === movableDoseId);
      const lastFixedIndex = before.findLastIndex(
        ({ dueAt, status }) =>
          dueAt <= diary.clock.now &&
          dueAt < (movedDose?.dueAt ?? Infinity) &&
          !(action.type === 'changeAmount' && status === 'upcoming'),
      );
      const formatEarlierDoses = (doses: ScheduledDose[]) =>
        formatDoses(doses.slice(0, lastFixedIndex + 1), 'time', 'amount');

      expect(formatEarlierDoses(after)).toEqual(formatEarlierDoses(before));
    });
  });

  it('create no missed dose, except by a correction', () => {
    const countMissedDoses = (doses: ScheduledDose[]) =>
      doses.filter(({ status }) => status === 'missed').length;

    assertEveryTransition(({ wasCorrectable, before, after }) => {
      if (!wasCorrectable)
        expect(countMissedDoses(after)).toBeLessThanOrEqual(countMissedDoses(before));
    });
  });

  it('keep the time and amount of every dose that a log names', () => {
    const formatTakenDoses = (doses: ScheduledDose[]) =>
      formatDoses(
        doses.filter(({ id, log }) => log?.scheduledDoseId === id),
        'time',
        'amount',
      );

    assertEveryTransition(({ before, after }) => {
      expect(formatTakenDoses(after)).toEqual(expect.arrayContaining(formatTakenDoses(before)));
    });
  });

  it('keep the minimum gap, unless the user chose the date', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const idsBeforeMovedDoses = new Set<string | undefined>();
      for (const { diary, action, movableDoseId, before, after } of iterateTransitions(scenario)) {
        if (action.type === 'move') {
          idsBeforeMovedDoses.add(
            before[before.findIndex(({ id }) => id === movableDoseId) - 1]?.id,
          );
        }
        const shortGapIds = listIdsBeforeShortGaps(diary, after);
        expect(shortGapIds.filter((id) => !idsBeforeMovedDoses.has(id))).toEqual([]);
      }
    });
    fc.assert(property, PARAMETERS);
  });

  it('change no date when the amount changes from a dose', () => {
    assertEveryTransition(({ action, before, after }) => {
      if (action.type !== 'changeAmount') return;
      expect(formatDoses(after, 'time')).toEqual(formatDoses(before, 'time'));
    });
  });

  it('are followed by a pause that shortens no stage', () => {
    const property = fc.property(scenarioArbitrary, fc.nat(1000), (scenario, pauseHours) => {
      const diary = runScenario(scenario);
      if (isPaused(diary)) diary.resumeProtocol();
      applyAction(diary, { type: 'setEnding', ending: 'finite' });
      const range = { startDate: '2027-01-01', endDate: '2030-01-01' };
      const before = generateScheduledDoses(diary.records, range, diary.clock);
      const realignedStageIds = listRealignedStageIds(diary, before);

      diary.pauseProtocol();
      advanceClock(diary, pauseHours);
      diary.resumeProtocol();

      const after = generateScheduledDoses(diary.records, range, diary.clock);
      for (const [stageId, { length }] of groupBy(before, (dose) => dose.stageId)) {
        if (realignedStageIds.includes(stageId)) continue;
        expect(after.filter((dose) => dose.stageId === stageId).length).toBeGreaterThanOrEqual(
          length,
        );
      }
    });
    fc.assert(property, PARAMETERS);
  });

  it('give the same doses for a range as for its parts', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const diary = runScenario(scenario);

      const parts = [...diary.listDoses('01-01', '01-17'), ...diary.listDoses('01-18', '02-28')];

      expect(parts).toEqual(diary.listDoses('01-01', '02-28'));
    });
    fc.assert(property, PARAMETERS);
  });
});
