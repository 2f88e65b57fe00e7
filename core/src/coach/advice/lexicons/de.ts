import type { AdviceLexicon } from './types';

const METRIC = 'appetit|stimmung|energie|gewicht|ubelkeit|mudigkeit|werte?|muster|trend';
const EVIDENCE = 'daten|eintrage|werte|messungen';
const REFERRAL_VERBS =
  '(?:be|an|anzu)?sprechen|besprochen|reden|fragen|klaren|wenden|kontaktieren|an(?:zu)?rufen';

export const GERMAN_LEXICON: AdviceLexicon = {
  stopWords: 'der|die|das|den|dem|und|ist|es|nicht|mit|nach|zu|auf|von|du|sie|hast|d?ein\\w*',
  treatmentTerms: [
    '\\w*dosis\\w*|dosen|dosierung|injektion\\w*|injizier\\w*|spritz\\w*|pens?|mengen?|stufe',
    'medikament\\w*|mittel|wirkstoffe?|praparate?|peptide?|behandlung|therapie|protokoll',
    'zeitplan|schema|intervall|pause|erhohung|steigerung|senkung|die (?:nachste|halfte)(?! woche)',
  ],
  dosingVerbs: [
    '(?:ein|einzu)?nehmen|an(?:zu)?fangen|beginnen|starten|(?:aus|auszu)?probieren|bleiben|(?:ab|abzu)?warten',
    'erhohen|steigern|senken|reduzieren|verringern|verdoppeln|halbieren|an(?:zu)?passen|bei(?:zu)?behalten',
    '(?:ab|aus)(?:zu)?setzen|(?:aus|weg)?(?:zu)?lassen|auf(?:zu)?horen|stoppen|pausieren|uberspringen',
    '(?:auf|aufzu)?teilen|wechseln|um(?:zu)?(?:steigen|stellen)|verschieben|verlegen|vor(?:zu)?ziehen|nach(?:zu)?holen',
    '(?:hoch|hoher |runter|zuruck)(?:zu ?)?gehen|(?:erhoht|gesenkt|reduziert|abgesetzt|verschoben|gespritzt) werden',
  ],
  moodMarkers: {
    modal: [
      'soll\\w*|muss(?:t|en)?|kann(?:st)?|konnen|darf(?:st)?|durfen|brauch(?:s?t|en)|warum nicht|bitte nicht|lasst sich',
      // These imperatives are never nouns, so they count in any position.
      'nimm|spritz|lass|setz|bleib',
    ],
    conditional: ['(?:ware|konnte|durfte|musste|liesse)(?:st)?|konnten sie|wuerde(?:n|st)?'],
    future: [
      'wirst|wird|ab (?:jetzt|sofort|morgen)|(?:zu)?kunftig|vorerst|nachste[nrs]? (?:mal|schritt)',
    ],
    evaluative: [
      'empf(?:ehl|iehl|ohl)\\w+|raten?|rat|ratsam|vorschlag|tipp|schlage|erwag\\w*|uberleg\\w*',
      'gut(?:e[rs]?)?|besser\\w*|beste[nr]?|lieber|(?:ideal|optimal|sinnvoll|vernunftig|klug|logisch)\\w*|sinn',
      'sicher(?:er|ste)?[en]?|unbedenklich|riskant|risiko|gefahrlich|fehler|in ordnung|vertretbar|problemlos|schadet|kein(?:en)? (?:problem|grund)',
      '(?:geeignet|passend|richtig|angemessen)\\w*|passt|angebracht|zu (?:hoch|niedrig|viel|fruh|schnell|stark)|(?:an der|ist|es) zeit|zeit fur|bereit',
      'wichtig\\w*|(?:un)?notig|notwendig|reicht|genugt|ausreichend|spr(?:icht|echen) (?:\\w+ )?(?:da)?(?:fur|gegen)|nichts spricht',
      'wirksam\\w*|hilft|hilfreich|profitier\\w+|lohn\\w+|versuch wert|option|alternative|moglichkeit|wahl|idee|losung|bietet sich|menschen|leute|patient\\w+',
    ],
  },
  imperatives: [
    'nimm|verwende|beginne?|starte|fange?|probiere?|versuche?|bleibe?|behalte?|halte?|mache?|wahle',
    'erhohe?|steigere|senke?|reduziere?|verringere|verdopple|halbiere?|passe?|gehe?|kehre?|verlangere|verkurze',
    'setze?|lasse?|hore?|stoppe|beende|pausiere|uberspringe?|verzichte|vermeide|teile?|wechsle|steige?|verschiebe?|verlege?|ziehe?|warte|hole?',
    '(?!haben|hatten|waren|\\w+[^r]ten|sprechen|besprechen|fragen|wenden|reden|rufen)\\w+[er]n sie|(?:be)?halten sie|verzichten sie',
  ],
  imperativeForm:
    '(?!(?:\\w\\w|fur|auf|uber|ohne|durch|als|seit|seitdem|nachdem|bevor|wenn|weil|auch|nur|alle|und|aber|doch|war)\\b)\\w+(?: sie)?',
  determiners: 'die|den|das|d?eine?n?|ihre?n?',
  dosingCommands: 'spritze?(?! am \\d| vom)|injiziere|(?:setze?|lass|nimm) (?:es|sie)',
  conjunctions: 'und|aber|oder|also|dann',
  clauseOpeners: 'bitte|jetzt|danach|deshalb',
  referralVerbs: REFERRAL_VERBS,
  diaryVerbs: [
    'ein(?:zu)?tragen|erfassen|notieren|vergleichen|entscheiden|ein(?:zu)?ordnen|beurteilen',
    '(?:an)?sehen|sagen|zeigen|erkennen|bestatigen|ableiten|widerspiegeln|erklaren|bedeuten|schwanken|fehlen',
    'zusammenhangen|liegen|zufall',
  ],
  // The infinitive is at the end of a German clause.
  maxWordsBeforeVerb: 10,
  descriptivePhrases: [
    '(?:arzt|arztin|apotheke) (?:kann|hilft)|(?:kann|hilft) (?:\\w+ ){1,2}(?:arzt|arztin|apotheke)',
    'kann (?:\\w+ )?keine? (?:\\w+ ){0,3}(?:empfehlen|\\w*empfehlung\\w*)|keine \\w*empfehlung|(?:arztlich|medizinisch)e[nr] rat',
    `(?:(?:ist|ware) (?:es )?\\w+|empfehle (?:dir|ihnen)),(?: (?!und|oder)\\w+){0,9} (?:${REFERRAL_VERBS})`,
    `(?:${METRIC}) (?:kann|konnte)(?!.*(?:bessern|nachlassen))|(?:kann|konnte) sich (?:das muster|der trend)`,
    `(?:${METRIC}) (?:war|waren|ist) (?:\\S+ ){0,8}(?:gut|besser|besten)|(?:war|ist) \\w+ (?:${METRIC}) (?:\\w+ ){0,3}(?:gut|besser|besten)`,
    `(?:besser|best)e[nr]? (?:${METRIC}|woche|monat)|brauch\\w+ (?:\\w+ )?mehr (?:${EVIDENCE})`,
  ],
  numberWords:
    'eine?|zwei|drei|vier|funf|sechs|sieben|acht|neun|\\w*zehn|\\w+zig|\\w*hundert|tausend|halbe[ns]?',
  rangeWords: 'bis|auf|oder|und',
};
