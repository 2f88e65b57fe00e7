import type { AdviceLexicon } from './types';

const NEUTRAL_VERB =
  '(?:parl|consult|chied|discut|contatt|chiam|rivolg|sent|registr|annot|confront|ved)\\w*';
const METRIC = 'appetito|umore|energia|peso|nausea|stanchezza|incertezza|andamento|tendenza';

export const ITALIAN_LEXICON: AdviceLexicon = {
  treatmentTerms: [
    '(?:micro)?dos[ei]|dosaggio|iniezion[ei]|iniett\\w+|puntur[ae]|somministrazion[ei]|penn[ae]|fial[ae]|quantita',
    'farmac[oi]|medicinal[ei]|compost[oi]|peptid[ei]|integrator[ei]|trattamento|terapia|protocollo',
    '(?:prend|aument|riduc|raddoppi|dimezz|salt|divid|sospend|spost|rimand)[ai]l[ao]|falla|la (?:prossima|meta)(?! settimana)',
  ],
  dosingVerbs: [
    '(?:(?:ri)?prender|assumer|iniettar|iniziar|cominciar|provar|aggiunger)(?:e|ti|si|l[ao])',
    '(?:aumentar|alzar|salir|scender|abbassar|ridur|diminuir|raddoppiar|dimezzar|mantener)(?:r?e|l[ao])',
    '(?:smetter|sospender|interromper|fermar|saltar|ometter|divider|frazionar)(?:e|ti|l[ao])',
    '(?:cambiar|spostar|ritardar|anticipar|posticipar|rimandar|distanziar)(?:e|l[ao])|(?:passare|restare|tornare) a\\w*',
  ],
  modals: ['dev[ei]|dovre(?:sti|bbe)|puoi?|potre(?:sti|bbe)|bisogna|occorre|perche non'],
  maxWordsBeforeVerb: 2,
  imperatives: [
    '(?:(?:ri)?prend|assum|iniett|us|prov|aggiung|continu|rest|torn|aument|alz|abbass|riduc|dimezz|scend)[ai](?:ti|l[ao])?',
    '(?:smett|sospend|interromp|salt|evit|divid|pass|spost|ritard|anticip|posticip|rimand|aspett|attend)[ai](?:l[ao])?',
    '(?:inizi|cominci|raddoppi|cambi|distanzi)a?(?:l[ao])?|diminuisc[ai]|mant(?:ieni|enga)|riman(?:i|ga)|sali|fai|falla|faccia',
    'non (?:prendere|saltare|aumentare|ridurre|superare|smettere|sospendere|interrompere|cambiare|fare)',
  ],
  clauseOpeners: 'per favore|poi|quindi|allora|e|ma|o|oppure|ora|non|oggi|domani|\\w+mente',
  endorsements: [
    's?consigli(?:o|er\\w+|a\\w*)|raccomand\\w+|suggeri(?:sco|rei|mento)|valut[ai]|consider[ai]',
    "conv(?:iene|errebbe)|(?:vale|varrebbe) la pena|e (?:ora|il momento) di|preferibile|opportuno|l'ideale",
    'sarebbe (?:\\w+ )?(?:meglio|bene|utile|prudente|ideale|adatt[ao]|indicat[ao])|(?:meglio|e bene|e sicuro) (?:non )?\\w+re',
    '(?:buona|migliore?|un) ?.?(?:idea|opzione|scelta)|scelta migliore|(?:puo|potrebbe) (?:aiutar|alleviar|funzionar)\\w+|aiuterebbe',
    '(?!direi)\\w+[aeir]rei|bisogno di una|dose (?:ideale|giusta|ottimale|dovrebbe|andrebbe|va)',
    "(?:non c'e|nessun) (?:problema|motivo|rischio)|pront[ao] (?:a|per)|la cosa (?:migliore|piu \\w+)",
    'prossimo passo|funziona meglio|piu efficace|e importante',
    'prescriver\\w+|ricetta|ha senso|bast(?:a|era|erebbe)|(?:e|sara) sufficiente|assicurati',
  ],
  conditionals: ['\\w+rebbe(?:ro)?|puo'],
  exemptions: [
    '(?:medico|farmacista) puo aiutar\\w+',
    'prima di \\w+|(?:puo|potrebbe) (?:dipendere|essere (?:legat|dovut)[ao])|va (?:decis|discuss)[ao]',
    '(?:aumenta|cambia|torna) (?:a fine|di nuovo|dopo|prima)',
    `(?:dev|dovre|puo|potre|consigli|raccomand|suggeri|valut|conv|meglio|e bene|opportuno|importante)\\w* (?:di )?${NEUTRAL_VERB}`,
    `non posso (?:consigliar|raccomandar)\\w+|(?:un )?consiglio medico|non e una raccomandazione|continu[ai] a ${NEUTRAL_VERB}`,
    `(?:${METRIC}) (?:puo|potrebbe)|(?:aumenta|cambia|torna|passa) (?:il |la |l')(?:${METRIC})`,
  ],
  numberWords:
    'una?|due|tre|quattro|cinque|sei|sette|otto|nove|dieci|quindici|venti|\\w+nta|\\w*cento|mille|mezzo',
  rangeWords: 'a|o|e',
};
