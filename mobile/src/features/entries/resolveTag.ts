/** Returns the tag whose label is `text` in any letter case, or else `text` as a new tag. */
export function resolveTag(
  text: string,
  knownTags: readonly string[],
  getLabel: (tag: string) => string,
): string {
  return knownTags.find((tag) => getLabel(tag).toLowerCase() === text.toLowerCase()) ?? text;
}
