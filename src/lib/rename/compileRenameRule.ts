import { compileNamePattern } from '@/lib/files/namePatterns';
import { splitExtension } from '@/lib/files/names';

import type { LetterCase, RenameRule } from './RenameRule';

export interface NameParts {
  stem: string;
  extension: string;
}

/** `index` is the item's position among the renamed items. */
export type NameTransform = (parts: NameParts, isDir: boolean, index: number) => NameParts;

const WORD_PATTERN = /[^\s_.([-]+/g;

const CASE_CONVERTERS: Record<LetterCase, (text: string) => string> = {
  unchanged: (text) => text,
  lower: (text) => text.toLowerCase(),
  upper: (text) => text.toUpperCase(),
  title: (text) =>
    text.toLowerCase().replace(WORD_PATTERN, (word) => word.charAt(0).toUpperCase() + word.slice(1)),
};

export function compileRenameRule(rule: RenameRule, itemCount: number): NameTransform {
  const replaceText = compileReplacement(rule);
  const addNumber = compileNumbering(rule, itemCount);
  const convertStem = CASE_CONVERTERS[rule.letterCase];
  const convertExtension = CASE_CONVERTERS[rule.letterCase === 'title' ? 'lower' : rule.letterCase];

  function editName({ stem, extension }: NameParts, isDir: boolean): NameParts {
    if (!rule.includesExtension) return { stem: convertStem(replaceText(stem)), extension };
    const parts = splitExtension(replaceText(stem + extension), isDir);
    // Only the extension is left, and splitExtension takes it for the name of a hidden file.
    if (parts.stem === extension && parts.extension === '') return { stem: '', extension };
    return { stem: convertStem(parts.stem), extension: convertExtension(parts.extension) };
  }

  return (parts, isDir, index) => {
    const { stem, extension } = editName(parts, isDir);
    return { stem: rule.prefix + addNumber(stem, index) + rule.suffix, extension };
  };
}

function compileReplacement({
  findText,
  replacementText,
  isCaseSensitive,
}: RenameRule): (text: string) => string {
  if (findText === '') return (text) => text;
  const pattern = compileNamePattern(findText, isCaseSensitive);
  const escapedReplacement = replacementText.replaceAll('$', () => '$$');
  return (text) => text.replace(pattern, escapedReplacement);
}

function compileNumbering(
  { numberPosition, firstNumber, numberSeparator }: RenameRule,
  itemCount: number,
): (stem: string, index: number) => string {
  if (numberPosition === 'none') return (stem) => stem;
  const digitCount = String(firstNumber + itemCount - 1).length;
  return (stem, index) => {
    const digits = String(firstNumber + index).padStart(digitCount, '0');
    if (numberPosition === 'replace' || stem === '') return digits;
    return numberPosition === 'before' ? digits + numberSeparator + stem : stem + numberSeparator + digits;
  };
}
