const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

export function getDecimalSeparator(locale: string): ',' | '.' {
  return new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
}

/** Returns the separator of text that has the form of grouped thousands, otherwise null. */
export function findThousandsSeparator(text: string): string | null {
  return THOUSANDS_PATTERN.exec(text)?.[1] ?? null;
}

/** Returns true when `text` could be a decimal or grouped thousands, such as "1,000" in en-US. */
export function isAmbiguousDecimal(text: string, locale: string): boolean {
  const separator = findThousandsSeparator(text.trim());
  return separator !== null && separator !== getDecimalSeparator(locale);
}

/**
 * Parses a non-negative number with a decimal comma or point.
 * Returns null for any other text, and for text that is ambiguous in `locale`.
 */
export function parseDecimal(text: string, locale: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || isAmbiguousDecimal(trimmedText, locale)) return null;
  return Number(trimmedText.replace(',', '.'));
}
