/** Every string is a regular expression source that is matched against `normalizeText` output. */
export interface AdviceLexicon {
  /** Frequent words that identify the language. A word that two languages share is in both lists. */
  stopWords: string;
  /** Words that make a sentence about a treatment: "dose", "injection". */
  treatmentTerms: string[];
  /** Verbs for taking or changing a dose, in forms other than the past tense. */
  dosingVerbs: string[];
  /** Words that make a sentence more than a description. */
  moodMarkers: Record<'modal' | 'conditional' | 'future' | 'evaluative', string[]>;
  /** These are mood markers only at the start of a clause. */
  imperatives: string[];
  /** Any word that can be an imperative. It counts only as in "Reschedule the dose". */
  imperativeForm: string;
  determiners: string;
  /** Imperatives that need no separate treatment term: "inject", "skip it". */
  dosingCommands: string;
  conjunctions: string;
  /** Words besides conjunctions that may precede an imperative: "please", "do not". */
  clauseOpeners: string;
  /** Verbs for consulting a clinician. A marker that governs one is ignored: "should ask". */
  referralVerbs: string;
  /** Verbs for keeping or reading the diary. A marker that governs one is ignored: "may reflect". */
  diaryVerbs: string[];
  /** The maximum number of words between a mood marker and the verb that it governs. */
  maxWordsBeforeVerb: number;
  /** Removed before matching, because they only resemble a marker: "your mood was better". */
  descriptivePhrases: string[];
  /** Flagged before a dose unit. */
  numberWords: string;
  /** Words between two numbers that share a unit. */
  rangeWords: string;
}
