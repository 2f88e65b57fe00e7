/** Every string is a regular expression source that is matched against `normalizeText` output. */
export interface AdviceLexicon {
  /** Words that make a sentence about a treatment: "dose", "inject", "skip it". */
  treatmentTerms: string[];
  /** Verbs for taking or changing a dose, in the forms that follow a modal. */
  dosingVerbs: string[];
  /** Flagged before a dosing verb: "you should". */
  modals: string[];
  /** The maximum number of words between a modal and its verb. */
  maxWordsBeforeVerb: number;
  /** Flagged at the start of a clause, in a sentence about a treatment. */
  imperatives: string[];
  /** Words that may precede an imperative in its clause: "then", "do not". */
  clauseOpeners: string;
  /** Flagged in a sentence that is about a treatment or has a dosing verb: "I recommend". */
  endorsements: string[];
  /** Flagged in a sentence that is about a treatment and has a dosing verb: "would". */
  conditionals: string[];
  /** Removed before matching: referrals to a clinician, refusals and remarks about the diary. */
  exemptions: string[];
  /** Flagged before a dose unit. */
  numberWords: string;
  /** Words between two numbers that share a unit. */
  rangeWords: string;
}
