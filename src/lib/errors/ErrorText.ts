/** What users read about a failure. */
export interface ErrorText {
  /** What happened, in a few words and with no final period. */
  title: string;
  /** The next step, as a sentence. */
  advice: string;
}
