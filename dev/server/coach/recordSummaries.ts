import type { CoachRecord } from '@halflight/core/api';
import { groupBy, sortBy, sumBy } from '@halflight/core/collections';
import type { LocalDate } from '@halflight/core/time';

const DAYS_NEAR_DOSE = 2;
const DATE_FORMAT = new Intl.DateTimeFormat('en', {
  month: 'long',
  day: 'numeric',
  timeZone: 'UTC',
});

export interface Summary {
  text: string;
  citedRecords: CoachRecord[];
}

/** `records` are ordered newest first. Returns null when none of them is relevant. */
export type Summarize = (records: CoachRecord[], question: string) => Summary | null;

/** Describes the side effect that `question` mentions, or else the most frequent one. */
export const summarizeSideEffects: Summarize = (records, question) => {
  const checkIns = records.filter((record) => record.kind === 'checkIn');
  const occurrences = groupBy(
    checkIns.flatMap((checkIn) => checkIn.sideEffects),
    (name) => name,
  );
  const names = sortBy([...occurrences], ([, group]) => -group.length).map(([name]) => name);
  const name = names.find((candidate) => question.includes(candidate.slice(0, 4))) ?? names[0];
  if (name === undefined) return null;

  const matches = checkIns.filter((checkIn) => checkIn.sideEffects.includes(name));
  const nearDoseCount = matches.filter(
    ({ daysSinceDose }) => daysSinceDose !== null && daysSinceDose <= DAYS_NEAR_DOSE,
  ).length;
  const label = name.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return {
    text: `You logged ${label} in ${matches.length} of ${formatCount(checkIns.length, 'check-in')}, ${nearDoseCount} of them within ${DAYS_NEAR_DOSE} days of a dose.`,
    citedRecords: matches,
  };
};

export function summarizeRating(
  records: CoachRecord[],
  scale: 'mood' | 'energy' | 'appetite',
): Summary | null {
  const checkIns = records
    .filter((record) => record.kind === 'checkIn')
    .filter((checkIn) => checkIn[scale] !== null);
  const [latest] = checkIns;
  if (!latest) return null;
  const mean = sumBy(checkIns, (checkIn) => checkIn[scale] ?? 0) / checkIns.length;
  return {
    text: `Your ${scale} averaged ${mean.toFixed(1)} out of 5 over ${formatCount(checkIns.length, 'check-in')}. On ${formatDate(latest.date)} it was ${latest[scale]}.`,
    citedRecords: checkIns,
  };
}

export const summarizeWeights: Summarize = (records) => {
  const [latest, ...earlierWeights] = records.filter((record) => record.kind === 'weight');
  const earliest = earlierWeights.at(-1);
  if (!latest || !earliest) return null;
  return {
    text: `Your weight went from ${earliest.value} ${earliest.unit} on ${formatDate(earliest.date)} to ${latest.value} ${latest.unit} on ${formatDate(latest.date)}.`,
    citedRecords: [latest, earliest],
  };
};

export const summarizeWorkouts: Summarize = (records) => {
  const workouts = records.filter((record) => record.kind === 'workout');
  if (workouts.length === 0) return null;
  const totalMinutes = sumBy(workouts, (workout) => workout.minutes);
  return {
    text: `You logged ${formatCount(workouts.length, 'workout')}, ${formatCount(totalMinutes, 'minute')} in total.`,
    citedRecords: workouts,
  };
};

export const summarizeDoses: Summarize = (records) => {
  const doses = records.filter((record) => record.kind === 'dose');
  const untakenDoses = records.filter((record) => record.kind === 'untakenDose');
  const [latest] = doses;
  if (!latest) return null;
  return {
    text: `You logged ${formatCount(doses.length, 'dose')} and missed or skipped ${untakenDoses.length}. The latest was ${latest.amount} ${latest.unit} of ${latest.compound} on ${formatDate(latest.date)}.`,
    citedRecords: [latest, ...untakenDoses],
  };
};

function formatDate(date: LocalDate): string {
  return DATE_FORMAT.format(Date.parse(date));
}

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
