export type LetterCase = 'unchanged' | 'lower' | 'upper' | 'title';

/** `replace` puts the number in place of the old name. */
export type NumberPosition = 'none' | 'before' | 'after' | 'replace';

/** Applied in this order: find and replace, letter case, number, prefix and suffix. */
export interface RenameRule {
  /** Plain text. Every occurrence is replaced. */
  findText: string;
  replacementText: string;
  isCaseSensitive: boolean;
  letterCase: LetterCase;
  /** Lets find and replace and the letter case change the extension too. */
  includesExtension: boolean;
  numberPosition: NumberPosition;
  /** A non-negative integer. Numbers are padded with zeros to the width of the last one. */
  firstNumber: number;
  /** Goes between the number and the name. */
  numberSeparator: string;
  prefix: string;
  /** Goes before the extension. */
  suffix: string;
}

/** Changes no name. */
export const DEFAULT_RENAME_RULE: RenameRule = {
  findText: '',
  replacementText: '',
  isCaseSensitive: false,
  letterCase: 'unchanged',
  includesExtension: false,
  numberPosition: 'none',
  firstNumber: 1,
  numberSeparator: ' ',
  prefix: '',
  suffix: '',
};
