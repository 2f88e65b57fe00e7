import type { AdviceLexicon } from './types';

const NEUTRAL_VERB =
  '(?:seguir )?(?:habl|consult|pregunt|coment|contact|llam|acud|busc|registr|anot|revis|compar|ver\\b)\\w*';
const METRIC = 'apetito|animo|energia|peso|nauseas?|fatiga|incertidumbre|patron|tendencia';

export const SPANISH_LEXICON: AdviceLexicon = {
  treatmentTerms: [
    '(?:micro)?dosis|dosificacion|inyecci\\w+|inyect[ae]\\w*|pinchazos?|plumas?|vial(?:es)?|cantidad(?:es)?',
    'medicamentos?|medicacion|farmacos?|compuestos?|peptidos?|suplementos?|tratamiento|protocolo',
    '(?:tom|sub|baj|duplic|divid|dej|salt|retras|adelant|aument|reduc|pon)[ae]?(?:te|se)?l[ao]',
    'la (?:proxima|siguiente|mitad)(?! semana)',
  ],
  dosingVerbs: [
    '(?:tomar|inyectar|administrar|aplicar|poner|empezar|comenzar|iniciar|reanudar|probar|anadir)(?:te|se)?(?:l[ao]s?)?',
    '(?:aumentar|subir|incrementar|bajar|reducir|disminuir|duplicar|doblar|ajustar|mantener)(?:te|se|l[ao])?',
    '(?:dejar|parar|suspender|interrumpir|pausar|saltar|omitir|dividir|repartir)(?:te|se)?(?:l[ao])?',
    '(?:cambiar|retrasar|adelantar|posponer|aplazar|espaciar|mover)(?:se|l[ao]s?)?|pasar(?:te)? a|(?:seguir|continuar) con',
  ],
  modals: [
    'deb(?:es?|erias?)|(?:tienes?|tendrias?|hay|habria) que|puedes?|podrias?|necesitas?|por que no',
  ],
  maxWordsBeforeVerb: 2,
  imperatives: [
    '(?:tom|inyect|aplic|us|aument|increment|baj|duplic|dobl|ajust|dej|paus|salt|cambi|pas|retras|adelant|esper|evit|prueb|intent|continu|reanud|qued|espaci)(?:a|es?)(?:te|se)?(?:l[ao])?',
    '(?:sub|suspend|interrump|omit|divid|repart|anad|muev|disminuy|vuelv)(?:e|as?)(?:l[ao])?',
    'reduce(?:l[ao])?|reduzcas?|(?:empie|comien|apla)(?:za|ces?)|(?:du|a)pliques?|sigue|sigas?',
    '(?:pon|pospon|manten)(?:gas?)?(?:te|se)?(?:l[ao])?',
  ],
  clauseOpeners:
    'por favor|solo|luego|entonces|asi que|y|pero|o|ahora|mejor|no|nunca|te|se|hoy|manana|\\w+mente',
  endorsements: [
    'recomiend\\w+|recomend\\w+|aconsej\\w+|sugiero|sugeriria|mi (?:consejo|sugerencia)|consider[ae]|plantea\\w*',
    'conv(?:iene|endria|enga|eniente)|(?:vale|valdria|merece) la pena|(?:es|buen) (?:el )?(?:hora|momento) (?:de|para)',
    '(?:es|seria|sera|sea) (?:mas )?(?:mejor|segur[ao]|prudente|preferible|ideal|adecuad[ao]|razonable)|lo (?:mejor|ideal)',
    '(?:buena|mejor|una) (?:idea|opcion)|(?:puede|podria) (?:ayudar|aliviar|funcionar)\\w*|ayudaria|(?:vendria|iria) (?:bien|mejor)',
    'yo (?:que tu )?\\w+ria|necesitas? una|dosis (?:ideal|adecuada|optima|deberia)',
    'sea (?:el momento|hora) de|no (?:pasa nada|hay (?:problema|motivo|razon))|list[ao] para|lo mas \\w+ (?:seria|es \\w+r)',
    '(?:proximo|siguiente) paso|funcionar? mejor|mas eficaz|es importante|toca \\w+r',
    'recet[ae]r?|tiene sentido|basta(?:ra|ria)?|(?:es|sera) suficiente|asegur[ae][ts]e',
  ],
  conditionals: ['\\w{3,}[ei]ria|(?:se|pod|da|ha|ayuda|mejora|alivia|evita)ria|puede'],
  exemptions: [
    '(?:medic[oa]|profesional) (?:te |le )?puede ayudar\\w*',
    '(?:despues de|antes de|tras|al) \\w+r|(?:puede|podria) (?:deberse|estar)',
    `(?:deb|pued|podri|recom|aconsej|sug|conv|consider|(?:lo )?mejor|importante)\\w* (?:es )?(?:que )?(?:l[oe] )?${NEUTRAL_VERB}`,
    'no (?:te |le )?puedo (?:recomendar|aconsejar)\\w*|no es una recomendacion|sig(?:ue|a) (?:registrando|anotando)',
    `(?:${METRIC}) (?:puede|podria|es mejor)|(?:aumenta|sube|baja|disminuye|cambia) (?:el |la |tu |su )?(?:${METRIC})`,
  ],
  numberWords:
    'una?|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|quince|veinte|\\w+nta|cien|\\w+ientos|mil|medio',
  rangeWords: 'a|o|y',
};
