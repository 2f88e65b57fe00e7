/** Folded names in English, Spanish, Portuguese, German, French and Italian, from January. */
const MONTH_NAMES = [
  ['january', 'enero', 'janeiro', 'januar', 'janvier', 'gennaio'],
  ['february', 'febrero', 'fevereiro', 'februar', 'fevrier', 'febbraio'],
  ['march', 'marzo', 'marco', 'marz', 'mrz', 'mars'],
  ['april', 'abril', 'avril', 'aprile'],
  ['may', 'mayo', 'maio', 'mai', 'maggio'],
  ['june', 'junio', 'junho', 'juni', 'juin', 'giugno'],
  ['july', 'julio', 'julho', 'juli', 'juillet', 'luglio'],
  ['august', 'agosto', 'aout'],
  ['september', 'septiembre', 'setembro', 'septembre', 'settembre'],
  ['october', 'octubre', 'outubro', 'oktober', 'octobre', 'ottobre'],
  ['november', 'noviembre', 'novembro', 'novembre'],
  ['december', 'diciembre', 'dezembro', 'dezember', 'decembre', 'dicembre'],
];

const MIN_ABBREVIATION_LENGTH = 3;

/** Returns 1 to 12 for a folded word that is the name, or a prefix of the name, of one month. */
export function findMonth(word: string): number | null {
  if (word.length < MIN_ABBREVIATION_LENGTH) return null;
  const [month = null, ...otherMonths] = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? [index + 1] : [],
  );
  return otherMonths.length === 0 ? month : null;
}
