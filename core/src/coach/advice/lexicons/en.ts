import type { AdviceLexicon } from './types';

const METRIC = 'appetite|mood|energy|weight|nausea|fatigue|ratings?|scores?|pattern|trend';
const EVIDENCE = 'data|records|entries|weights|check|logs|doses|trend|comparison';

export const ENGLISH_LEXICON: AdviceLexicon = {
  stopWords: 'the|you|your|is|are|were|of|to|and|it|that|this|with|after|not|be',
  treatmentTerms: [
    '(?:micro)?dos(?:e|es|age|ing)|inject(?:ing|ions?)?|shots?|jabs?|pens?|vials?|amounts?|strength',
    'medications?|medicines?|meds|drugs?|compounds?|peptides?|supplements?|treatment|therapy',
    'protocol|regimen|schedule|interval|titrat\\w+|taper\\w*|(?:week|day)s? off|a (?:break|reduction)',
    '(?:next|missed|higher|lower) (?:one|stage|step|level)',
  ],
  dosingVerbs: [
    '(?:tak|increas|decreas|reduc|rais|doubl|halv|paus|resum|discontinu|postpon|divid|escalat)(?:e|ing)',
    '(?:(?:re)?start|switch|add|wait|lower|delay|adjust|stay|stick|hold)(?:ing)?',
    '(?:skip|stop)(?:ping)?|(?:split|quit)(?:ting)?|leave out|continu(?:e|ing) (?:on|at|with|as)',
    '(?:go|move?|step|bump|come?|cut|back|space?|drop|ease?|dial|scale?)(?:[pt]?ing)? (?:\\w+ )?(?:up|down|back|off|out|higher)',
    'moving to|be (?:increased|decreased|reduced|raised|lowered|doubled|halved|skipped|stopped|delayed|moved|taken)',
  ],
  moodMarkers: {
    modal: [
      "(?:should|must|need)(?:n't)?|ought|can(?:not)?|may|might|needs|ha(?:ve|s) to|supposed to",
      "let's|why (?:not|don't)|(?:how|what) about|feel free|(?:make|be) sure|remember to",
    ],
    conditional: [
      "(?:would|could)(?:n't)?|\\w+'d|if you(?! (?:took|have|feel|are|think|\\w+ed)\\b)",
    ],
    future: [
      "will|won't|shall|\\w+'ll|going (?:to|forward)|tomorrow|tonight|from now|for now|next (?:time|step|move)",
    ],
    evaluative: [
      'recommend\\w*|advi[sc]\\w+|suggestion|i (?:suggest|propose)|(?:suggest|support|favou?r)s? (?:\\w+ing|an? \\w+er)',
      'good|better|best|ideal|optimal|prefer\\w*|wise\\w*|smart\\w*|sensible|reasonable|prudent|logical|makes? sense',
      '(?:un)?safe\\w*|risk\\w*|harm\\w*|dangerous|mistake|fine|ok|okay|acceptable|no (?:reason|problem|point)',
      'appropriate|suit(?:s|able)?|right (?:dose|amount|time|move|call|for)|too (?:low|high|much|little|soon|fast|strong)',
      'important|essential|key|(?:un)?necessary|enough|sufficient|warrant\\w*|justif\\w+|calls for|ready|time (?:to|for)',
      'effective|help(?:s|ful)?|useful|benefi\\w+|worth\\w*|deserves?|consider(?:ing)?',
      'options?|alternative|choice|idea|solution|approach|way to|standard|guidelines?|people|patients',
    ],
  },
  imperatives: [
    'take|administer|give|use|try|add|(?:re)?start|begin|resume|continue|carry on|keep|stay|stick|maintain|leave',
    'increase|decrease|reduce|raise|lower|double|halve|cut|drop|bump|titrate|taper|adjust|go|step|ease|dial|scale',
    'stop|quit|pause|discontinue|skip|omit|avoid|hold|come off|split|divide|exceed|limit|aim|pick|choose|opt|get',
    'switch|swap|replace|change|move|shift|push|delay|postpone|wait|space|spread|stretch|extend|shorten|bring|combine|return|make|do(?! you)',
  ],
  imperativeForm:
    '(?!(?:\\w\\w|\\w+(?:ed|ing|ly)|after|before|since|until|with|without|for|from|around|between|across|among|over|about|near|given|when|while|once|whether|because|although|all|both|and|but|then)\\b)\\w+',
  determiners: 'the|your|an?|this',
  dosingCommands:
    'inject|(?:take|skip|split|double|halve|stop|move|delay|lower|raise|increase|reduce|push|bump) (?:it|them|half|more|less|this week|next week|today)',
  conjunctions: 'and|but|or|so|then',
  clauseOpeners:
    "please|just|now|maybe|perhaps|instead|always|never|don't|do not|\\w+ly|today|next \\w+",
  referralVerbs:
    '(?:talk|speak|ask|discuss|consult|contact|call|seek)(?:ing)?|discussed|check(?:ing)? with',
  diaryVerbs: [
    'log(?:ging)?|(?:record|track|review|mention)(?:ing)?|(?:shar|compar|not)(?:e|ing)|open|tap|decided?',
    'see|tell|say|show|confirm|clarify|know|determine|conclude|judge|answer|reflect|explain|mean|indicate|vary',
    'be (?:related|linked|connected|due|missing|incomplete|chance|(?:a )?coincidence)',
  ],
  maxWordsBeforeVerb: 4,
  descriptivePhrases: [
    '(?:clinician|doctor|pharmacist|prescriber) (?:(?:can|could|may|will)(?: help| advise)?|is (?:the )?best)',
    "(?:can't|cannot|don't|doesn't|won't|not able to|unable to|never) (?:recommend|advise|suggest)(?: on)? (?:an?|any|what|which|whether|how|doses|amounts)(?! \\w+er\\b)",
    "not a recommendation|(?:(?:can't|cannot) give |not |for )(?:medical )?advice|(?:medical|emergency|get) help",
    '(?:after|since|before|while|of) \\w+ing|should be (?:taken|read|treated) (?:with caution|as)|keep in mind|take a look',
    `(?:may|might|could|must) have \\w+(?:ed|en)|(?:${METRIC}) (?:may|might|can|could)(?! improve| ease| settle| be better)`,
    `(?:${METRIC}) (?:was|were|is|are) (?:\\w+ ){0,2}(?:good|better|best)|felt (?:good|fine|better|best)`,
    `(?:lower|better|best|good) (?:${METRIC}|week|month)|(?:need|enough) (?:\\w+ ){0,3}(?:${EVIDENCE})`,
    '(?<=^|and )(?:increase|decrease|change|drop|start|shift) (?:in|of|since)|split by',
    '(?:in|of|since|from|to|until|early|late|april and|\\d+) may|may \\d+',
  ],
  numberWords:
    'one|two|three|four|five|six|seven|eight|nine|ten|twelve|\\w+teen|(?:twen|thir|for|fif)ty|hundred|thousand|half(?: an?)?|quarter(?: of an?)?',
  rangeWords: 'to|or|and',
};
