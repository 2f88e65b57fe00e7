import type { AdviceLexicon } from './types';

const METRIC = 'appetito|umore|energia|peso|nausea|stanchezza|andamento|tendenza';

export const ITALIAN_LEXICON: AdviceLexicon = {
  stopWords: 'il|gli|di|che|non|con|una|del(?:l[aeo]?)?|nel(?:l[aeo]?)?|dopo|hai|tuo|sua|piu',
  treatmentTerms: [
    '(?:micro)?dos[ei]|dosaggio|iniezion[ei]|iniett\\w+|puntur[ae]|somministrazion[ei]|penn[ae]|fial[ae]|quantita',
    'farmac[oi]|medicinal[ei]|compost[oi]|peptid[ei]|integrator[ei]|trattamento|terapia|protocollo',
    'sostanz[ae]|flaconcin[oi]|programma|schema|intervallo|una pausa|la (?:prossima|meta)(?! settimana)',
  ],
  dosingVerbs: [
    '(?:(?:ri)?prender|assumer|iniziar|cominciar|provar|aggiunger|continuar|restar|rimaner|lasciar)(?:e|ti|si|l[ao])',
    '(?:aumentar|alzar|salir|scender|abbassar|ridur|diminuir|raddoppiar|dimezzar|mantener)(?:r?e|l[ao])',
    '(?:smetter|sospender|interromper|fermar|saltar|ometter|divider|frazionar|aspettar)(?:e|ti|l[ao])',
    '(?:cambiar|spostar|ritardar|anticipar|posticipar|rimandar|distanziar)(?:e|l[ao])|(?:passare|tornare) a\\w*',
  ],
  moodMarkers: {
    modal: [
      'dev(?:[ei]|ono)|puoi?|poss(?:a|ono|iamo|ibile \\w+re)|bisogn[ao]|occorre|serve|va(?:nno)? \\w+[st][aeio]|perche non|che ne dici',
    ],
    conditional: ['\\w{2,}r(?:ei|esti|ebbe|ebbero)|e se|forse|magari'],
    future: [
      '(?:\\w{3,}[ei]|sa|fa|da|av|pot|dov|and)r(?:a|ai|anno)|domani|ora in (?:poi|avanti)|per ora|prossim[ao] (?:volta|passo)',
    ],
    evaluative: [
      's?consigli\\w*|raccomand\\w+|suggeri(?:sco|mento)|propongo|valut(?:[ai]|are)|consider(?:[ai]|are)',
      'buon[ao]?|(?:e|va) bene|meglio|miglior[ei]?|ideale|ottimale|preferibile|(?:sensat|saggi|logic|opportun)[ao]|ragionevole|prudente|ha senso|conviene',
      '(?:sicur|pericolos|rischios)[ao]|rischio?|errore|accettabile|(?:non c.e|nessun|senza) (?:problem[ai]|motivo)|vieta',
      '(?:adatt|adeguat|appropriat|indicat|giust|corrett|eccessiv)[ao]|troppo (?!poc)\\w+|(?:e ora|il momento|il caso) di|pront[ao] (?:a|per)',
      'importante|essenziale|fondamentale|necessari[ao]|(?:in)?sufficiente|basta|giustific\\w+|assicurati|ricorda(?:ti)? di',
      'efficace|aiuta|(?:in)?utile|benefic\\w+|la pena|merita|opzion[ei]|alternativa|scelta|idea|soluzione|standard|gente|persone|pazienti',
    ],
  },
  imperatives: [
    '(?:(?:ri)?prend|assum|us|prov|aggiung|continu|rest|torn|aument|alz|abbass|riduc|dimezz|scend)[ai](?:ti|l[ao])?',
    '(?:smett|sospend|interromp|ferm|salt|evit|divid|pass|spost|ritard|anticip|posticip|rimand|aspett|attend|recuper)[ai](?:ti|l[ao])?',
    '(?:inizi|cominci|raddoppi|cambi|distanzi|lasci|accorci)a?(?:l[ao])?|(?:diminu|sostitu)isc[ai]|(?:man)?t(?:ieni|enga)|riman(?:i|ga)',
    'sali|fai|faccia|allunga|scegli|cerca di|non \\w+(?:[aei]|ur)re',
  ],
  imperativeForm:
    '(?!(?:hai|tra|fra|senza|tutt[ai]|sia|era|avevi|manca|risulta|oggi|ieri)\\b)\\w{2,}[ai]',
  determiners: 'il?|l[aeo]?|gli|una?',
  dosingCommands:
    'iniett[ai](?:ti)?|(?:prend|iniett|aument|riduc|raddoppi|dimezz|salt|divid|sospend|spost|rimand)[ai]l[ao]|falla',
  conjunctions: 'e|ma|o|oppure|quindi|poi',
  clauseOpeners: 'per favore|allora|ora|non|oggi|stasera|\\w+mente',
  referralVerbs:
    '(?:parl|consult|contatt|chiam)a(?:re|r?ne)?|(?:chied|discut|rivolg)(?:i|ere|erne|iti|erti|ersi)|sentire|discuss[ao]',
  diaryVerbs: [
    'registrare|annotare|confrontare|decidere|interpretare',
    'vedere|dire|sapere|capire|mostrare|confermar(?:e|lo)|chiarire|stabilire|concludere|riflettere|spiegare|indicare|variare|mancare',
    'dipendere|(?:(?:col)?legat|dovut|correlat)[aeio]|un caso|casuale|coincidenza',
  ],
  maxWordsBeforeVerb: 3,
  descriptivePhrases: [
    '(?:medico|farmacista) (?:puo|potra)(?: consigliar\\w+)?|va (?:decis|discuss|valutat)[ao]',
    'non posso (?:consigliar|raccomandar)\\w+|consiglio medico|non e una raccomandazione|chiedi consiglio',
    'prima di \\w+|(?:aumenta|cambia|torna) (?:a fine|di nuovo|dopo|prima)|(?:giornali|legg|int)era',
    `(?:${METRIC}) (?:puo|potrebbe)(?! migliorare| attenuarsi| passare)|(?:aumenta|cambia|torna|passa) (?:il |la |l')(?:${METRIC})`,
    `(?:${METRIC}) (?:e|era) (?:\\w+ ){0,2}(?:migliore|buon[ao])|sentit[ao] meglio|(?:${METRIC}|settimana|mese) migliore`,
    'serv\\w+ piu (?:dati|pesate|registrazioni)',
  ],
  numberWords:
    'una?|due|tre|quattro|cinque|sei|sette|otto|nove|dieci|quindici|venti|\\w+nta|\\w*cento|mille|mezzo',
  rangeWords: 'a|o|e',
};
