import type { InjectionSite, SiteZone } from '../../records';
import { createSynonymLookup } from '../vocabulary/synonymLookup';
import { splitWords } from './text';

export interface SiteCell {
  site: InjectionSite;
  siteZone: SiteZone | null;
  /** The cell's text when `site` and `siteZone` do not express all of it, otherwise empty. */
  note: string;
}

const findArea = createSynonymLookup({
  abdomen: `abdomen, abdominal, abd, stomach, belly, tummy, vientre, barriga, estómago, abdome,
    Bauch, ventre, addome, pancia`,
  thigh: 'thigh, leg, muslo, pierna, coxa, perna, Oberschenkel, Bein, cuisse, jambe, coscia, gamba',
  arm: 'arm, brazo, braço, Oberarm, bras, braccio',
  glute: 'glute, glutes, buttock, buttocks, butt, glúteo, nalga, nádega, Gesäß, Po, fesse, natica',
});

const findSide = createSynonymLookup({
  L: `left, L, Lt, izquierdo, izquierda, izq, esquerdo, esquerda, esq, links, linker, linke, linkes,
    li, gauche, sinistro, sinistra, sx`,
  R: `right, R, Rt, derecho, derecha, direito, direita, dir, rechts, rechter, rechte, rechtes, re,
    droit, droite, destro, destra, dx`,
});

const findZone = createSynonymLookup<SiteZone>({
  upper: 'upper, top, superior, arriba, oben, haut, supérieur, alto, superiore',
  lower: 'lower, bottom, inferior, abajo, unten, bas, inférieur, basso, inferiore',
});

const findKeyword = createSynonymLookup({
  middle: 'mid, middle, center, centre, centro, central, medio, meio, Mitte, mittig, milieu',
  filler: 'other, side, of, the, lado, Seite, côté, lato',
});

/** A site without exactly one area and one side is "other", except for the middle of the abdomen. */
export function parseSiteCell(text: string): SiteCell {
  const words = splitWords(text).filter((word) => findKeyword(word) !== 'filler');
  if (words.length === 0) return { site: 'other', siteZone: null, note: '' };

  const site = findSite(words);
  const siteZone = site.startsWith('abdomen') ? findOnlyMatch(words, findZone) : null;
  const isExpressed =
    site !== 'other' &&
    words.every(
      (word) =>
        findArea(word) ?? findSide(word) ?? findKeyword(word) ?? (siteZone && findZone(word)),
    );
  return { site, siteZone, note: isExpressed ? '' : text };
}

function findSite(words: readonly string[]): InjectionSite {
  const area = findOnlyMatch(words, findArea);
  const side = findOnlyMatch(words, findSide);
  if (area && side) return `${area}${side}`;
  const isMiddle = !words.some(findSide) && words.some((word) => findKeyword(word) === 'middle');
  return area === 'abdomen' && isMiddle ? 'abdomenMid' : 'other';
}

function findOnlyMatch<Key>(
  words: readonly string[],
  findKey: (word: string) => Key | null,
): Key | null {
  const [key = null, ...otherKeys] = new Set(words.map(findKey).filter((match) => match !== null));
  return otherKeys.length === 0 ? key : null;
}
