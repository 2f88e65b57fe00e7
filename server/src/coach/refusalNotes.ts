import type { Language } from '@halflight/core/records';

/** Shown to the user in place of a reply that contains treatment advice. */
export const REFUSAL_NOTES: Record<Language, string> = {
  en: 'I can’t advise on what to take, how much or when. Please ask your clinician or pharmacist. If you feel very unwell or took more than intended, get medical help now.',
  es: 'No puedo aconsejarte qué tomar, cuánto ni cuándo. Consulta a tu médico o farmacéutico. Si te encuentras muy mal o te administraste más de lo previsto, busca atención médica ahora.',
  'pt-BR':
    'Não posso orientar sobre o que usar, quanto ou quando. Fale com seu médico ou farmacêutico. Se estiver passando muito mal ou aplicou mais do que pretendia, procure atendimento médico agora.',
  de: 'Ich kann dir nicht raten, was, wie viel oder wann du etwas nehmen sollst. Bitte frag in deiner Arztpraxis oder Apotheke nach. Wenn es dir sehr schlecht geht oder du mehr als geplant gespritzt hast, hol dir sofort ärztliche Hilfe.',
  fr: 'Je ne peux pas vous dire quoi prendre, en quelle quantité ni à quel moment. Demandez à votre médecin ou à votre pharmacien. Si vous vous sentez très mal ou avez pris plus que prévu, consultez en urgence.',
  it: 'Non posso consigliarti cosa assumere, quanto o quando. Chiedi al tuo medico o al farmacista. Se ti senti molto male o hai assunto più del previsto, cerca subito assistenza medica.',
};
