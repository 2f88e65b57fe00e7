import type { Stage } from '../../records';
import { hasSameCadence } from '../plan/cadence';
import type { ScheduleContent } from '../types';

/** Returns true when `first` and `second` differ in amounts and unit at most. */
export function hasSameTiming(first: ScheduleContent, second: ScheduleContent): boolean {
  return (
    first.isRepeating === second.isRepeating &&
    matchStages(
      first,
      second,
      (stage, other) =>
        stage.id === other.id &&
        hasSameCadence(stage, other) &&
        hasSameTimesOfDay(stage, other) &&
        stage.durationWeeks === other.durationWeeks &&
        stage.restWeeks === other.restWeeks,
    )
  );
}

export function hasSameContent(first: ScheduleContent, second: ScheduleContent): boolean {
  return (
    hasSameTiming(first, second) &&
    first.unit === second.unit &&
    matchStages(
      first,
      second,
      (stage, other) => stage.amount === other.amount && stage.equivalentMg === other.equivalentMg,
    )
  );
}

export function hasSameTimesOfDay(first: Stage, second: Stage): boolean {
  return first.timesOfDay.join() === second.timesOfDay.join();
}

function matchStages(
  first: ScheduleContent,
  second: ScheduleContent,
  isMatch: (stage: Stage, other: Stage) => boolean,
): boolean {
  return (
    first.stages.length === second.stages.length &&
    first.stages.every((stage, index) => {
      const other = second.stages[index];
      return other !== undefined && isMatch(stage, other);
    })
  );
}
