import type { AdviceLexicon } from './types';

const NEUTRAL_VERB =
  '(?:parl|consult|demand|discut|contact|appel|not[ei]|enregistr|compar|verifi|voir)\\w*';

export const FRENCH_LEXICON: AdviceLexicon = {
  treatmentTerms: [
    '(?:micro)?doses?|dosage|posologie|injections?|injectez?|piqures?|prises?(?! de poids)|stylos?|flacons?|quantites?',
    'medicaments?|molecules?|composes?|produits?|peptides?|complements?|traitement|protocole|palier',
    '\\w+(?:ez|e|s)-l[ae]|la (?:prochaine|suivante|moitie)',
  ],
  dosingVerbs: [
    '(?:re)?prendre|injecter|administrer|commencer|debuter|essayer|ajouter',
    'augmenter|monter|baisser|reduire|diminuer|doubler|ajuster|maintenir|(?:rester|revenir|passer) au?',
    'arreter|cesser|suspendre|interrompre|sauter|omettre|diviser|fractionner|faire une pause',
    'changer|decaler|retarder|avancer|reporter|repousser|espacer|deplacer',
  ],
  modals: [
    'dev(?:ez|riez|rais)|dois|pou(?:vez|rriez|rrais)|tu peux|faut|faudrait|pourquoi ne pas|hesitez? pas a',
  ],
  maxWordsBeforeVerb: 3,
  imperatives: [
    '(?:inject|utilis|commenc|essay|essai|ajout|continu|gard|rest|augment|mont|baiss|diminu|doubl|ajust)ez?',
    '(?:arret|cess|saut|evit|divis|fractionn|chang|pass|decal|retard|avanc|report|repouss|espac|deplac)ez?',
    '(?:re)?pren(?:ds|ez)|reduis(?:ez)?|(?:suspend|attend|interromp)(?:s|ez)|(?:maint|rev)(?:iens|enez)|fai(?:s|tes)',
  ],
  clauseOpeners: 'puis|ensuite|alors|donc|et|mais|ou|maintenant|ne|n|demain|surtout',
  endorsements: [
    'recommand\\w+|(?:de)?conseill\\w+|je (?:vous |te )?(?:suggere|propose)\\w*|mon conseil|envisage[rz]?|pensez? a|veuillez',
    '(?:vaut|vaudrait) (?:mieux|la peine)|mieux vaut|preferable|judicieux|souhaitable|est temps de|(?:le|bon) moment (?:de|d|pour)',
    "serait (?:\\w+ )?(?:mieux|bon|sage|prudent|ideale?|adaptee?|efficace|raisonnable)|l'ideal|le mieux (?:est|serait)",
    '(?:bonne|meilleure|une) (?:idee|option)|(?:peut|pourrait) (?:vous |t.)?(?:aider|soulager|convenir)|aiderait|conviendrait',
    "(?:je |j')\\w+rais|besoin d'une|dose (?:ideale|optimale|devrait|doit)",
    'rien n\\w? ?\\S* ?empeche|(?:aucun|pas de|sans) (?:risque|probleme|danger)|prete? (?:a|pour)|etre temps de|le plus \\w+ (?:serait|est de)',
    'prochaine etape|(?:marche|fonctionne) (?:\\w+ )?mieux|plus efficace|est important d.?',
    'prescrire|ordonnance|judicieuse|suffi(?:t|ra|rait)|veillez? a|assurez?-(?:vous|toi)',
  ],
  conditionals: ['\\w+rai(?:t|ent)|peut'],
  exemptions: [
    "(?:medecin|pharmacien) peut (?:vous |t')aider",
    "avant (?:de |d')\\w+|(?:peut|pourrait) etre (?:lie|du)e?|(?:doit|devrait) etre (?:decide|discute)e?",
    '(?:augmente|baisse|diminue|monte) (?:en fin|de nouveau|apres|avant)',
    `(?:dev|pou|recommand|conseill|je vous suggere|envisag|pensez? a|veuillez|preferable|important|vaut mieux|mieux vaut|le mieux est)\\w* (?:de |d')?(?:en )?${NEUTRAL_VERB}`,
    '(?:appetit|humeur|energie|poids|fatigue|tendance) (?:peut|pourrait)',
    'ne peux (?:pas )?(?:vous |te )?(?:recommander|conseiller)|pas une recommandation',
    `continuez? (?:a |de |d')${NEUTRAL_VERB}|continue \\w+ing|change (?:in|of|since)`,
  ],
  numberWords:
    'une?|deux|trois|quatre|cinq|six|sept|huit|neuf|dix|quinze|vingt|trente|\\w+ante|cents?|mille|demi',
  rangeWords: 'a|ou|et',
};
