export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export interface Paper {
  widthPoints: number;
  heightPoints: number;
}

/** Integers, because expo-print takes no fractions of a point on Android. */
export const PAPERS: Record<PaperSize, Paper> = {
  a4: { widthPoints: 595, heightPoints: 842 },
  letter: { widthPoints: 612, heightPoints: 792 },
};

/** From the paperSize data of Unicode CLDR. */
const LETTER_REGION_PATTERN = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)(-|$)/;

/** `locale` is a BCP 47 tag. */
export function getDefaultPaperSize(locale: string): PaperSize {
  return LETTER_REGION_PATTERN.test(locale) ? 'letter' : 'a4';
}
