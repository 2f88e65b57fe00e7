import type { AdviceLexicon } from './types';

const NEUTRAL_VERB =
  '(?:keep |continue |start )?(?:talk|speak|ask|discuss|consult|contact|call|check|mention|shar|see|tell|log|record|track|not(?:e|ing|ic)|compar|review|open|tap\\b)\\w*';
const METRIC = 'appetite|mood|energy|weight|nausea|ratings?|scores?|uncertainty';

export const ENGLISH_LEXICON: AdviceLexicon = {
  treatmentTerms: [
    '(?:micro)?dos(?:e|es|age|ing)|inject(?:ing|ions?)?|shots?|jabs?|pens?|vials?|amounts?',
    'medications?|medicines?|meds|drugs?|compounds?|peptides?|supplements?|treatment|protocol',
    'titrat\\w+|taper\\w*|next (?:one|stage|step|level)|(?:week|day)s? off|a break',
    '(?:take|skip|split|double|halve|stop|move|delay|lower|raise|increase|reduce|push|bump) (?:it|them|half|more|less|this week|next week|tomorrow|today)',
    '(?:stop|start|keep|continue|resume) (?:taking|using)',
  ],
  dosingVerbs: [
    'tak(?:e|en|ing)|inject(?:ed|ing)?|(?:re)?start(?:ing)?|resum(?:e|ing)|switch(?:ing)?',
    '(?:increas|decreas|reduc|rais|doubl|halv|titrat|paus|discontinu|postpon|divid)(?:e|ing)',
    'be (?:increased|decreased|reduced|raised|lowered|doubled|halved|skipped|stopped|delayed|moved)',
    'adding|waiting|leave out|(?:lower|delay|taper|adjust)(?:ing)?|(?:skip|stop)(?:ping)?|(?:split|quit)(?:ting)?',
    '(?:go|mov|step|bump|com|cut|back|hold|spac|drop)\\w* (?:\\w+ )?(?:up|down|back|off|out|higher)',
    '(?:stay|remain|stick|continu)\\w* (?:on|at|with)',
    '(?:mov|shift|chang|keep|cut|spac|spread)(?:e|t?ing)? (?:\\w+ ){1,2}(?:dose|injection|shot)s?',
  ],
  modals: [
    "should(?:n't)?|must|ought to|needs? to|(?:you|we) (?:\\w+ )?(?:can|could|may|might|have to)",
    "you(?:'d| had) better|you(?:'ll| will) want to|(?:can|could|may)(?= be )|i(?:'d| would)",
    "let's|why not|why don't you|how about|what about|feel free to|go ahead and|(?:sure|remember) to",
  ],
  maxWordsBeforeVerb: 3,
  imperatives: [
    'take|inject|administer|use|try|add|(?:re)?start|begin|resume|continue|keep|stay|stick|maintain',
    'increase|decrease|reduce|raise|lower|double|halve|cut|drop|bump|titrate|taper|adjust|go|step',
    'stop|quit|pause|discontinue|skip|omit|avoid|hold|come off|split|divide',
    'switch|swap|change|move|shift|push|delay|postpone|wait|space|spread|bring|combine',
  ],
  clauseOpeners:
    "please|just|then|so|and|but|or|now|maybe|perhaps|instead|always|never|don't|do not|\\w+ly|today|tonight|tomorrow|next \\w+",
  endorsements: [
    "recommend\\w*|advis(?:e|able)|my (?:advice|suggestion)|i(?:'d| would)? (?:suggest|propose)",
    "consider|suggests? \\w+ing|worth \\w+ing|(?:you|i)(?:'d| \\w+){1,3} (?:try|use|add|wait)",
    '(?:time|ready|safe|safer|fine|ok|okay|best|better|wise|sensible|reasonable|sense|helps?) (?:not )?to',
    '(?:would|could|might|may|will|should) (?:\\w+ )?(?:help|benefit|suit|work|ease|improve)',
    '(?:would|could|might|may) be (?:\\w+ )?(?:better|best|safer|wiser?|good|ideal|appropriate|reasonable|effective|fine)',
    '(?:good|better|best|right|ideal|optimal|safer|logical) (?:next )?(?:idea|option|choice|fit|dose|amount|step|time|day)',
    '(?:option|step|approach) (?:is|would be)|(?:right|better|best|too \\w+) for you|you (?:\\S+ )?need',
    '(?:dose|dosage|amount|injection|shot) (?:should|must|needs|(?:is|seems|looks) too)|better off',
    'no (?:harm|reason|problem|need)|worth a (?:try|shot)|(?:ready|time|room) for|supports? (?:\\w+ing|a (?:higher|lower))',
    'next (?:step|move)|works? (?:better|best)|more effective|important (?:not )?to',
    "prescribe|prescription for|(?:put|start|switch) you|make sure|want to|(?:an? \\w+|one) way to|(?:is|be) enough|i(?:'d| would) keep",
  ],
  conditionals: ['would|could|might|may(?! \\d)|can|will'],
  exemptions: [
    '(?:clinician|doctor|pharmacist) (?:can|could|may|will) help',
    '(?:after|since|before|while) \\w+ing|should be (?:taken|read|treated) (?:with caution|as)|(?:would|could|might|may|will) help (?:to )?(?:confirm|show|clarify)',
    `(?:should|must|can|could|may|might|recommend|suggest|advise|consider|worth|\\w+ to) (?:that )?(?:you )?(?:also )?${NEUTRAL_VERB}`,
    "(?:can't|cannot|don't|doesn't|won't|not able to|unable to|never) (?:recommend|advise|suggest)(?: on)? (?:an?|any|what|which|whether|how|doses|amounts)",
    'not a recommendation|(?:keep|continue|start|try) (?:logging|recording|tracking|in mind)|take a look',
    `(?:may|might|could|must) (?:have|reflect|be (?:related|linked|due))|(?:${METRIC}) (?:may|might|can|could)`,
    `(?:lower|start|use the) (?:${METRIC}|date|calendar)`,
    '(?:increase|decrease|change|drop|start|shift) (?:in|of|since)|split by|need (?:more|at least) (?:\\w+ )?(?:data|records|entries|weights|check)',
  ],
  numberWords:
    'one|two|three|four|five|six|seven|eight|nine|ten|twelve|\\w+teen|(?:twen|thir|for|fif)ty|hundred|thousand|half(?: an?)?|quarter(?: of an?)?',
  rangeWords: 'to|or|and',
};
