import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import fc from 'fast-check';
import type { Stage } from '../../records';
import { addDays, DAYS_PER_WEEK, MS_PER_HOUR } from '../../time';
import { canChangeAmount, changeAmount } from '../changes/changeAmount';
import { findMovableDoseIds, getMoveRange, moveDose } from '../changes/moveDose';
import { listNextDoses } from '../doses/currentDoses';
import { createSkipWrite } from '../doses/doseRecords';
import { createManualLinkFields } from '../doses/linkProposal';
import { getProtocolStatus } from '../plan/protocolStatus';
import { getFirst } from './fixtures';
import { TestDiary } from './TestDiary';

const cadenceArbitrary = fc.oneof(
  fc.constantFrom(1, 2, 3, 7, 9, 14).map((intervalDays) => ({ intervalDays, weekdays: null })),
  fc
    .subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1, maxLength: 3 })
    .map((weekdays) => ({ intervalDays: null, weekdays })),
);
const amountArbitrary = fc.record({ amount: fc.integer({ min: 1, max: 99 }) });
const timesArbitrary = fc.record({
  timesOfDay: fc.subarray(['00:00', '08:00', '20:00'], { minLength: 1 }),
});
const lengthArbitrary = fc.record({
  durationWeeks: fc.integer({ min: 1, max: 4 }),
  restWeeks: fc.constantFrom(0, 0, 1, 2),
});
const stageArbitrary = fc
  .tuple(cadenceArbitrary, amountArbitrary, timesArbitrary, lengthArbitrary)
  .map(([cadence, amount, times, length]) => ({ ...cadence, ...amount, ...times, ...length }));
const endingArbitrary = fc.constantFrom('ongoing', 'finite', 'repeating');
const indexArbitrary = fc.nat(4);

const actionArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('editStage'),
    index: indexArbitrary,
    changes: fc.oneof(cadenceArbitrary, amountArbitrary, timesArbitrary, lengthArbitrary),
  }),
  fc.record({ type: fc.constant('insertStage'), index: indexArbitrary, stage: stageArbitrary }),
  fc.record({ type: fc.constant('setEnding'), ending: endingArbitrary }),
  fc.record({ type: fc.constantFrom('removeStage', 'rotateStages'), index: indexArbitrary }),
  fc.record({ type: fc.constantFrom('log', 'skip', 'changeAmount'), index: indexArbitrary }),
  fc.record({ type: fc.constant('move'), dayCount: fc.nat(20) }),
  { arbitrary: fc.record({ type: fc.constant('togglePause') }), weight: 2 },
);

/** A plan and the actions that a user takes on it, each after a delay. */
export const scenarioArbitrary = fc.record({
  stages: fc.array(stageArbitrary, { minLength: 1, maxLength: 3 }),
  ending: endingArbitrary,
  steps: fc.array(
    fc.record({ delayHours: fc.oneof(fc.nat(12), fc.nat(300)), action: actionArbitrary }),
    { minLength: 1, maxLength: 10, size: 'max' },
  ),
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
export type Scenario = ValueOf<typeof scenarioArbitrary>;
export type Action = ValueOf<typeof actionArbitrary>;
type Ending = ValueOf<typeof endingArbitrary>;

export function createScenarioDiary({ stages, ending }: Scenario): TestDiary {
  const plan = buildPlan(createValidContent(stages.map(buildStage), ending));
  return new TestDiary(buildDiary(plan)).setTime('01-04 00:30');
}

/** Does nothing when the app would not offer `action`. */
export function applyAction(diary: TestDiary, action: Action): void {
  const { records, clock, context, stages } = diary;
  const index = 'index' in action ? action.index : 0;
  const stageIndex = index % stages.length;
  const dose = listNextDoses(records, { count: 5 }, clock)[index];
  const editStages = (newStages: Stage[], ending = getEnding(diary)) =>
    diary.editCompound(createValidContent(newStages, ending));

  switch (action.type) {
    case 'editStage':
      editStages(stages.with(stageIndex, buildStage({ ...stages[stageIndex], ...action.changes })));
      break;
    case 'insertStage':
      editStages(stages.toSpliced(index, 0, buildStage(action.stage)));
      break;
    case 'removeStage':
      if (stages.length > 1) editStages(stages.toSpliced(stageIndex, 1));
      break;
    case 'rotateStages':
      editStages([...stages.slice(stageIndex), ...stages.slice(0, stageIndex)]);
      break;
    case 'setEnding':
      editStages(stages, action.ending);
      break;
    case 'log':
      diary.logDose(dose && index === 0 ? createManualLinkFields(dose) : {});
      break;
    case 'skip':
      if (dose) diary.applyWrites([createSkipWrite(dose.id, clock.now)]);
      break;
    case 'changeAmount':
      if (dose && canChangeAmount(records, dose.id, clock)) {
        const change = {
          doseId: dose.id,
          amount: dose.amount + 1,
          unit: dose.unit,
          equivalentMg: null,
        };
        diary.applyWrites(changeAmount(records, change, context));
      }
      break;
    case 'move':
      for (const doseId of findMovableDoseIds(records, clock)) {
        const range = getMoveRange(records, doseId, clock);
        const date = range && addDays(range.startDate, action.dayCount);
        if (date) diary.applyWrites(moveDose(records, { doseId, date }, context));
      }
      break;
    case 'togglePause':
      if (isPaused(diary)) diary.resumeProtocol();
      else diary.pauseProtocol();
  }
}

export function advanceClock(diary: TestDiary, hourCount: number): void {
  diary.clock = { ...diary.clock, now: diary.clock.now + hourCount * MS_PER_HOUR };
}

export function isPaused(diary: TestDiary): boolean {
  return getProtocolStatus(diary.records, diary.protocolId) === 'paused';
}

function getEnding(diary: TestDiary): Ending {
  if (getFirst(diary.draft.compounds).isRepeating) return 'repeating';
  return diary.stages.at(-1)?.durationWeeks === null ? 'ongoing' : 'finite';
}

function createValidContent(
  stages: Stage[],
  ending: Ending,
): { stages: Stage[]; isRepeating: boolean } {
  return {
    isRepeating: ending === 'repeating',
    stages: stages.map((stage, index) => {
      const isOngoing = ending === 'ongoing' && index === stages.length - 1;
      const minimumWeeks = Math.ceil((stage.intervalDays ?? 1) / DAYS_PER_WEEK);
      const durationWeeks = Math.max(stage.durationWeeks ?? 2, minimumWeeks);
      return { ...stage, durationWeeks: isOngoing ? null : durationWeeks };
    }),
  };
}
