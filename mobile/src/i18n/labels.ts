const SEPARATOR = ' · ';
export const NO_BREAK_SPACE = '\u00A0';

type OptionalLabel = string | null | undefined | false;

/** Joins independent labels with a middle dot, omitting absent ones. */
export function joinLabels(labels: readonly OptionalLabel[]): string {
  return labels.filter(Boolean).join(SEPARATOR);
}

/** Joins labels with a comma, at which a screen reader pauses, omitting absent ones. */
export function joinAccessibilityLabels(labels: readonly OptionalLabel[]): string {
  return labels.filter(Boolean).join(', ');
}

/** Prevents line breaks inside each label of joined `text` that has at most `maxLength` characters. */
export function preventLabelBreaks(text: string, maxLength: number): string {
  if (!text.includes(SEPARATOR)) return text;
  return text
    .split(SEPARATOR)
    .map((label) => (label.length <= maxLength ? label.replaceAll(' ', NO_BREAK_SPACE) : label))
    .join(SEPARATOR);
}

/** For a date that is a heading. Romance languages write weekdays and months in lower case. */
export function capitalizeLabel(label: string): string {
  return label.charAt(0).toUpperCase() + label.slice(1);
}
