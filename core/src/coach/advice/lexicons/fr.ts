import type { AdviceLexicon } from './types';

const METRIC = 'appetit|humeur|energie|poids|nausees?|fatigue|tendance';

export const FRENCH_LEXICON: AdviceLexicon = {
  stopWords: 'vous|votre|vos|il|les|est|et|une|pas|avec|dans|pour|apres|du|en|au|avez',
  treatmentTerms: [
    '(?:micro)?doses?|dosage|posologie|injections?|piqures?|prises?(?! de poids)|stylos?|flacons?|quantites?',
    'medicaments?|molecules?|composes?|produits?|peptides?|complements?|traitement|protocole|palier',
    'substances?|planning|schema|intervalle|une pause|la (?:prochaine|suivante|moitie)',
  ],
  dosingVerbs: [
    '(?:re)?prendre|injecter|piquer|administrer|commencer|debuter|essayer|ajouter|continuer|rester|garder',
    'augmenter|monter|(?:re)?descendre|baisser|reduire|diminuer|doubler|ajuster|maintenir|(?:revenir|passer) au?',
    'arreter|cesser|suspendre|interrompre|sauter|omettre|diviser|fractionner|attendre',
    'changer|decaler|retarder|avancer|reporter|repousser|espacer|deplacer',
  ],
  moodMarkers: {
    modal: [
      'devez|doi(?:s|t|vent)|pouvez|tu peux|peu(?:t|vent)|faut|besoin|possible de?|pourquoi (?:ne )?pas|hesitez? pas|veuillez',
    ],
    conditional: ['\\w{2,}r(?:ais|ait|aient|iez)|et si'],
    future: [
      '\\w+[eidrv]r(?:as?|ont)|\\w+[edrv]rez|aur(?:as?|ez)|(?:allez|vas?) \\w+re?|demain|desormais|dorenavant|prochaine (?:fois|etape)',
    ],
    evaluative: [
      'recommand\\w+|(?:de)?conseil\\w*|preconis\\w+|je (?:vous |te )?(?:suggere|propose)|suggestion|envisage\\w*|(?:pens|song|veill)ez? a',
      'bon(?:ne)?|mieux|meilleure?s?|(?:ideal|optimal)e?|prefer\\w+|sage|raisonnable|prudente?|logique|judicieu\\w+|souhaitable|convient',
      '(?:plus|est) sure?(?! \\d)|risquee?|danger\\w*|erreur|acceptable|(?:aucune?|pas de|sans) (?:probleme|raison|souci)|empeche',
      '(?:adapte|approprie|pertinent)e?|trop (?!peu)\\w+|(?:est|etre) temps|le moment (?:de?|pour|est)|prete? (?:a|pour)',
      'est important|essentiel|necessaire|impose|(?:in)?suffi(?:t|sante?)|justifi\\w+|assurez?-(?:vous|toi)',
      'efficace|aide|(?:in)?utile|benefi\\w+|vaut|merite|interet|option|alternative|choix|idee|solution|standard|gens|personnes|patients',
    ],
  },
  imperatives: [
    '(?!avez|chez|assez|parlez|consultez|demandez|discutez|contactez|appelez|adressez|voyez|notez|comparez)\\w+ez',
    '(?:utilis|commenc|essay|essai|ajout|continu|gard|rest|augment|mont|baiss|diminu|doubl|ajust)e',
    '(?:arret|cess|saut|evit|divis|fractionn|chang|pass|decal|retard|avanc|report|repouss|espac|deplac)e',
    '(?:re)?prends|reduis|suspends|attends|interromps|maintiens|reviens|fai(?:s|tes)',
  ],
  imperativeForm: '(?!(?:entre|toute|seule|comme|lorsque|meme|malgre)\\b)\\w{3,}e',
  determiners: 'l[ae]?|les|une?|ton|ta|tes',
  dosingCommands: 'injectez?|(?!notez|signalez)\\w+(?:ez|e|s)-l[ae]',
  conjunctions: 'et|mais|ou|donc|puis',
  clauseOpeners: 'ensuite|alors|maintenant|ne|n|surtout',
  referralVerbs: '(?:parl|consult|demand|discut|contact|appel)e[rz]|etre discutee?',
  diaryVerbs: [
    'noter|enregistrer|comparer|verifier|decide[er]?|interpreter',
    'voir|dire|savoir|montrer|confirmer|preciser|determiner|conclure|refleter|expliquer|indiquer|varier|manquer',
    'liee?s?|etre due?s?|hasard|coincidence',
  ],
  maxWordsBeforeVerb: 4,
  descriptivePhrases: [
    '(?:medecin|pharmacien) (?:peut|pourra)(?: (?:vous|te) conseiller)?|aide medicale',
    'ne peux (?:pas )?(?:vous |te )?(?:recommander|conseiller)|pas une recommandation|conseil medical|demandez? conseil',
    "avant (?:de |d')\\w+|(?:ce|cette|ces) \\w+-la|(?:augmente|baisse|diminue|monte) (?:en fin|de nouveau|apres|avant)",
    `(?:${METRIC}) (?:peut|peuvent|pourrait)(?! s'ameliorer| s'attenuer| se calmer)`,
    `(?:${METRIC}) (?:est|etait|a ete) (?:\\w+ )?(?:meilleure?|bon(?:ne)?)|sentie? mieux|meilleure? (?:${METRIC}|semaine|mois)`,
    'fau(?:t|drait) (?:plus|davantage) de (?:donnees|pesees|bilans)',
  ],
  numberWords:
    'une?|deux|trois|quatre|cinq|six|sept|huit|neuf|dix|quinze|vingt|trente|\\w+ante|cents?|mille|demi',
  rangeWords: 'a|ou|et',
};
