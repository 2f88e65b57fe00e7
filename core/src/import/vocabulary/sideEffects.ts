import type { CommonSideEffect } from '../../records';
import { createSynonymLookup } from './synonymLookup';

export const findCommonSideEffect = createSynonymLookup<CommonSideEffect>({
  nausea: 'nausea, nauseous, náuseas, enjoo, Übelkeit, nausée, nausées',
  fatigue: 'fatigue, tired, tiredness, fatiga, cansancio, fadiga, cansaço, Müdigkeit, stanchezza',
  headache: `headache, headaches, dolor de cabeza, dor de cabeça, Kopfschmerzen, mal de tête,
    maux de tête, mal di testa`,
  constipation: `constipation, estreñimiento, constipação, prisão de ventre, Verstopfung,
    stitichezza, stipsi`,
  reflux: `reflux, acid reflux, heartburn, reflujo, acidez, refluxo, azia, Sodbrennen,
    brûlures d'estomac, reflusso, bruciore di stomaco`,
  diarrhea: 'diarrhea, diarrhoea, diarrea, diarreia, Durchfall, diarrhée',
  vomiting: 'vomiting, vómito, vómitos, Erbrechen, vomissements',
  bloating: 'bloating, hinchazón, inchaço, Blähungen, ballonnements, gonfiore',
  belching: 'belching, burping, eructos, arrotos, Aufstoßen, éructations, eruttazione',
  indigestion: 'indigestion, indigestão, Verdauungsstörung, indigestione',
  stomachPain: `stomach pain, abdominal pain, dolor de estómago, dor de estômago, Bauchschmerzen,
    Magenschmerzen, maux d'estomac, mal di stomaco`,
  siteReaction: `site reaction, injection site reaction, reacción local, reação no local,
    Reaktion an der Einstichstelle, réaction locale, reazione locale`,
  dizziness: 'dizziness, dizzy, mareo, mareos, tontura, Schwindel, vertiges, vertigini, capogiri',
  hairLoss: `hair loss, caída del cabello, queda de cabelo, Haarausfall, chute de cheveux,
    perdita di capelli`,
} satisfies Record<CommonSideEffect, string>);

/** Symptom columns of other apps that have no tag here. The header becomes the user's own tag. */
const findCustomSideEffect = createSynonymLookup({
  custom: 'food noise, suppressed appetite, mood swings, metallic taste, migraine, insomnia, rash',
});

export function isSideEffectName(text: string): boolean {
  return findCommonSideEffect(text) !== null || findCustomSideEffect(text) !== null;
}
