import type { AdviceLexicon } from './types';

const METRIC = 'apetito|animo|energia|peso|nauseas?|fatiga|patron|tendencia';
const EVIDENCE = 'datos|registros|pesos|entradas';

export const SPANISH_LEXICON: AdviceLexicon = {
  stopWords: 'el|los|las|y|es|en|con|del|una|hay|tus|fue|muy|pero|cuando|hasta|despues',
  treatmentTerms: [
    '(?:micro)?dosis|dosificacion|inyecci\\w+|inyect[ae]\\w*|pinchazos?|plumas?|vial(?:es)?|cantidad(?:es)?',
    'medicamentos?|medicacion|farmacos?|compuestos?|peptidos?|suplementos?|tratamiento|terapia',
    'protocolo|programacion|pauta|intervalo|una pausa|un descanso|la (?:proxima|siguiente|mitad)(?! semana)',
  ],
  dosingVerbs: [
    '(?:tomar|pinchar|administrar|aplicar|poner|empezar|comenzar|iniciar|reanudar|probar|anadir)(?:te|se)?(?:l[ao]s?)?',
    '(?:aumentar|subir|incrementar|bajar|reducir|disminuir|duplicar|doblar|ajustar|mantener|quedar)(?:te|se|l[ao])?',
    '(?:dejar|parar|suspender|interrumpir|pausar|saltar|omitir|dividir|repartir|esperar)(?:te|se)?(?:l[ao])?',
    '(?:cambiar|retrasar|adelantar|posponer|aplazar|espaciar|mover)(?:se|l[ao]s?)?|pasar(?:te)? a|(?:seguir|continuar) (?:con|asi|igual)',
  ],
  moodMarkers: {
    modal: [
      'deb(?:e[sn]?|emos)|(?:tiene[sn]?|hay) que|pued[ae][sn]?|podemos|necesit[ae][sn]?|hace falta|toca|por que no|que tal',
    ],
    conditional: ['(?:\\w{3,}[aei]|\\w+d|se|da|ha|hab|i)ria[sn]?|y si|quizas?|tal vez'],
    future: [
      '(?:\\w{3,}[ai]|\\w+d|se|da|ha|hab|debe|i)ra[sn]?|vas? a|a partir de ahora|por ahora|proxima vez|(?:proximo|siguiente) paso',
    ],
    evaluative: [
      'recomiend\\w+|recomend\\w+|\\w*aconsej\\w+|sugiero|propongo|consejo|sugerencia|consider[ae]|plantea\\w*|valor[ae]',
      'buen[ao]?|mejor(?:es)?|ideal|optim[ao]|preferible|(?:sensat|logic)[ao]|razonable|prudente|tiene sentido|conv(?:iene|enga|eniente)',
      '(?:segur|peligros|arriesgad)[ao]|riesgo|error|aceptable|esta bien|no (?:pasa nada|hay (?:problema|motivo|razon))',
      '(?:adecuad|apropiad|indicad|correct|excesiv)[ao]|demasiado (?!poc)\\w+|(?:es|sea) (?:el |la )?(?:hora|momento)|list[ao] para',
      'importante|esencial|fundamental|clave|(?:in)?necesari[ao]|(?:in)?suficiente|basta|justific\\w+',
      'eficaz|efectiv[ao]|ayuda|util|benefici\\w+|la pena|merece|opcion(?:es)?|alternativa|idea|solucion|estandar|gente|personas|pacientes',
    ],
  },
  imperatives: [
    '(?:tom|aplic|us|aument|increment|baj|duplic|dobl|ajust|dej|paus|salt|cambi|pas|retras|adelant|esper|evit|prueb|intent|procur|continu|reanud|retom|qued|espaci|acort|super)(?:a|es?)(?:te|se)?',
    '(?:sub|suspend|interrump|omit|divid|repart|anad|muev|disminuy|vuelv|sustituy)(?:e|as?)(?:l[ao])?',
    'reduce|reduzcas?|(?:empie|comien|apla)(?:za|ces?)|(?:du|a)pliques?|sigue|sigas?|alarga|elige|haz',
    '(?:pon|pospon|manten)(?:gas?)?(?:te|se)?(?:l[ao])?',
  ],
  imperativeForm:
    '(?!(?:\\w+ste|desde|hasta|entre|durante|sobre|para|toda|ahora|nunca|siempre|aunque|porque|fue|era|falta|figura|aparece|consta)\\b)\\w{2,}[ae]',
  determiners: 'el|las?|los|una?|[ts]us?',
  dosingCommands:
    'inyect(?:a|es?)(?:te|se)?|pinchate|(?:tom|inyect|sub|baj|duplic|divid|dej|salt|retras|adelant|aument|reduc|pon)[ae]?(?:te|se)?l[ao]',
  conjunctions: 'y|pero|o|asi que|luego',
  clauseOpeners: 'por favor|solo|entonces|ahora|no|nunca|te|se|hoy|manana|\\w+mente',
  referralVerbs:
    '(?:habl|consult|pregunt|coment|contact|llam|busc)(?:a|es?|ar)(?:l[aeo]|se(?:lo)?)?|acud(?:e|as?|ir)',
  diaryVerbs: [
    '(?:registr|anot|revis|compar)(?:ar(?:l[ao]s?)?|ando|es)|decidir(?:l[ao]|se)?|interpretar',
    'ver(?:se)?|decir|saber(?:se)?|mostrar|confirmar|aclarar|determinar|concluir|reflejar|explicar|indicar|variar|faltar',
    'deberse|(?:relacionad|ligad|asociad)[ao]s?|casualidad|coincidencia',
  ],
  maxWordsBeforeVerb: 3,
  descriptivePhrases: [
    '(?:medic[oa]|profesional|farmaceutic[oa]) (?:te |le )?(?:puede|podra)(?: aconsejar\\w*)?|ayuda medica|busca ayuda',
    'no (?:te |le )?puedo (?:recomendar|aconsejar)\\w*|no es una recomendacion|consejo medico',
    '(?:despues de|antes de|tras|al) \\w+r|(?:secund|prim|contr)arias?|(?:comp|sep|acl)ara[sn]?',
    `(?:${METRIC}) (?:pueden?|podrian?)(?! mejorar| aliviar| remitir)`,
    `(?:${METRIC}) (?:es|fue|era|estuvo) (?:\\w+ )?(?:mejor|buen[ao])|sent(?:iste|ias) mejor|mejor (?:${METRIC}|semana|mes)`,
    `suficientes? (?:${EVIDENCE})|(?:necesitan?|hace falta) mas (?:${EVIDENCE})`,
  ],
  numberWords:
    'una?|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|quince|veinte|\\w+nta|cien|\\w+ientos|mil|medio',
  rangeWords: 'a|o|y',
};
