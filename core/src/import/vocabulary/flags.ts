import { createSynonymLookup } from './synonymLookup';

const YES =
  'yes, y, true, 1, x, ✓, ✔, ✔️, ✅, sí, sim, ja, oui, verdadero, verdadeiro, wahr, vrai, vero';
const NO = `no, n, false, 0, none, não, nein, non, falso, falsch, faux, ninguno, ninguna, nenhum,
  nenhuma, keine, aucun, aucune, nessuno, nessuna`;
const UNTAKEN = `not taken, skip, skipped, missed, planned, scheduled, upcoming, pending, omitida,
  pendiente, pulada, pendente, ausgelassen, verpasst, geplant, sautée, oubliée, prévue, saltata,
  prevista`;

export const findFlag = createSynonymLookup({ yes: YES, no: NO });

export const findTakenStatus = createSynonymLookup({
  taken: `${YES}, taken, done, completed, injected, logged, ok, tomada, tomado, aplicada, hecho,
    puesta, feito, genommen, gespritzt, erledigt, pris, prise, fait, assunta, fatto`,
  untaken: `${NO}, ${UNTAKEN}, ✗, ❌`,
});

/** For a column such as "Skipped", in which "yes" means untaken. */
export const findSkippedStatus = createSynonymLookup({ taken: NO, untaken: `${YES}, ${UNTAKEN}` });

/** For a note or a site, in which "no" and "none" say nothing about the dose. */
export const findFreeTextStatus = createSynonymLookup({ untaken: UNTAKEN });

export const findSeverity = createSynonymLookup({
  present: `${YES}, mild, slight, moderate, severe, leve, moderado, moderada, grave, fuerte, forte,
    leicht, mittel, stark, léger, légère, modéré, modérée, lieve, moderato`,
  absent: NO,
});
