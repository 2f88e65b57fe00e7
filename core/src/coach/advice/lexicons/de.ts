import type { AdviceLexicon } from './types';

const NEUTRAL_VERB =
  '(?:be|an|anzu)?sprechen|reden|fragen|klaren|wenden|kontaktieren|sehen|ansehen|vergleichen|ein(?:zu)?tragen|erfassen|notieren';
const METRIC = 'appetit|stimmung|energie|gewicht|ubelkeit|mudigkeit|unsicherheit';

export const GERMAN_LEXICON: AdviceLexicon = {
  treatmentTerms: [
    '\\w*dosis|dosen|dosierung|injektion\\w*|injizier\\w*|spritz\\w*|pens?|mengen?',
    'medikament\\w*|mittel|wirkstoffe?|praparate?|peptide?|behandlung|therapie|protokoll',
    'die (?:nachste|halfte)(?! woche)|(?:setze?|lass|nimm) (?:es|sie)',
  ],
  dosingVerbs: [
    '(?:ein|einzu)?nehmen|spritzen|injizieren|an(?:zu)?fangen|beginnen|starten|(?:aus|auszu)?probieren',
    'erhohen|steigern|senken|reduzieren|verringern|verdoppeln|halbieren|an(?:zu)?passen|bei(?:zu)?behalten',
    '(?:ab|aus)(?:zu)?setzen|(?:aus|weg)(?:zu)?lassen|auf(?:zu)?horen|stoppen|pausieren|uberspringen',
    '(?:auf|aufzu)?teilen|wechseln|um(?:zu)?(?:steigen|stellen)|verschieben|verlegen|vor(?:zu)?ziehen|nach(?:zu)?holen',
    '(?:mg|dosis) (?:bleiben|\\w*gehen)|(?:erhoht|gesenkt|reduziert|abgesetzt|verschoben|gespritzt) werden',
  ],
  modals: [
    'soll(?:st|te|test|ten)|muss(?:t|en)?|kannst|konntest|darfst|kann(?= \\w+ werden)',
    '(?:sie|man) (?:konnt?en?|kann|durfen)|(?:konnt?en?|kann|durfen) (?:sie|man)|ich wurde|wurde ich',
  ],
  // The infinitive is at the end of a German clause.
  maxWordsBeforeVerb: 12,
  imperatives: [
    'nimm|spritze?(?! am| vom)|injiziere|verwende|beginne?|starte|fange?|probiere?|versuche?|bleibe?|behalte',
    'erhohe|steigere|senke|reduziere|verringere|verdopple|halbiere|passe?|gehe?',
    'setze?|lasse?|hore?|stoppe|beende|pausiere|uberspringe?|verzichte|teile|wechsle|steige?|verschiebe?|verlege|ziehe?|warte|hole?',
    '(?:nehmen|spritzen|injizieren|verwenden|beginnen|starten|fangen|probieren|versuchen|bleiben|behalten) sie',
    '(?:erhohen|steigern|senken|reduzieren|verringern|verdoppeln|halbieren|passen|gehen) sie',
    '(?:setzen|lassen|horen|stoppen|beenden|pausieren|uberspringen|verzichten|teilen|wechseln|steigen|verschieben|verlegen|warten|holen) sie',
  ],
  clauseOpeners: 'bitte|dann|also|und|aber|oder|jetzt|danach|deshalb',
  endorsements: [
    'empfehl\\w+|empfiehlt|empfohlen\\w*|ich rate|rate ich|ratsam|mein (?:rat|vorschlag|tipp)|schlage|erwage\\w*|uberlege?',
    'am besten|sinnvoll\\w*|lohnt|(?:an der|ist|wird) zeit|(?:es ist|ist es) (?:besser|sicher|unbedenklich|in ordnung)',
    'waren? (?:\\w+ ){0,4}(?:geeignet\\w*|angebracht)|ware (?:\\w+ ){0,4}(?:besser|gut|ideal|sicherer)',
    '(?:gute|bessere|beste|eine) (?:idee|option|wahl|moglichkeit)|(?:konnte|wurde|kann) (?:\\w+ ){0,5}(?:helfen|lindern)',
    'brauchst|(?:richtige|ideale|optimale) dosis|\\w+n soll(?:test|ten)',
    'spricht nichts|nichts spricht|kein (?:problem|grund)|(?:richtige|guter) zeitpunkt|bereit fur',
    'nachster? schritt|wirkt (?:\\w+ ){0,6}besser|wirksamer|ist wichtig|wichtig ist|bitte nicht',
    'rezept|verschreiben|(?:ergibt|macht) sinn|reicht|genugt|achte(?:n sie)? darauf|solltest|sollten sie|sie sollten',
  ],
  conditionals: ['ware|wurde|konnte|durfte'],
  exemptions: [
    '(?:arzt|arztin) kann (?:\\w+ ){0,2}helfen',
    '(?:konnte|kann) (?:\\w+ ){0,8}zusammenhangen',
    // The lookahead keeps the match from extending over another infinitive joined by a conjunction.
    `(?:soll|kann|konn|muss|empfehle|ratsam|sinnvoll|wichtig|am besten)\\w*(?: dir| ihnen)?,?(?: (?!und|oder)\\w+){0,9} (?:${NEUTRAL_VERB})`,
    'keine? (?:\\w+ ){0,3}(?:empfehlen|\\w*empfehlung\\w*)|(?:be)?spr[ie]ch\\w* (?:\\w+ ){0,3}am besten',
    `(?:${METRIC}) (?:war|ist) (?:\\S+ ){0,7}am besten`,
  ],
  numberWords:
    'eine?|zwei|drei|vier|funf|sechs|sieben|acht|neun|\\w*zehn|\\w+zig|\\w*hundert|tausend|halbe[ns]?',
  rangeWords: 'bis|auf|oder|und',
};
