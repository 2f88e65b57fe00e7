type OptionalLabel = string | null | undefined | false;

/** Joins independent labels with a middle dot, omitting absent ones. */
export function joinLabels(labels: readonly OptionalLabel[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** Joins labels with a comma, at which a screen reader pauses, omitting absent ones. */
export function joinAccessibilityLabels(labels: readonly OptionalLabel[]): string {
  return labels.filter(Boolean).join(', ');
}
