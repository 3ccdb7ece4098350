export interface NameRules {
  isCaseSensitive: boolean;
  /** Android's shared storage rejects FAT's reserved characters, and a trailing dot or space. */
  hasFatRestrictions: boolean;
}

export type NameViolation = 'empty' | 'reserved' | 'illegalCharacter' | 'illegalEnding' | 'tooLong';

const MAX_NAME_BYTE_COUNT = 255;

const ILLEGAL_CHARACTERS = /[/\u0000]/g;
const ILLEGAL_FAT_CHARACTERS = /["*/:<>?\\|\u0000-\u001f\u007f]/g;
const ILLEGAL_FAT_ENDING = /[. ]$/;
const EXTENSION = /(\.tar)?\.[^.\s]{1,16}$/i;
/** At most three digits, so that a year in parentheses stays part of the name. */
const COPY_NUMBER_SUFFIX = / \(([1-9]\d{0,2})\)$/;

const textEncoder = new TextEncoder();

/** Two names, or two paths, address the same item when their keys are equal. */
export function getComparisonKey(nameOrPath: string, rules: NameRules): string {
  return rules.isCaseSensitive ? nameOrPath : nameOrPath.normalize('NFC').toLowerCase();
}

/** Returns a predicate that tells whether one of `items` already has a name. */
export function createTakenNameCheck(items: { name: string }[], rules: NameRules): (name: string) => boolean {
  const takenKeys = new Set(items.map(({ name }) => getComparisonKey(name, rules)));
  return (name) => takenKeys.has(getComparisonKey(name, rules));
}

export function isHiddenName(name: string): boolean {
  return name.startsWith('.');
}

/** `extension` includes its dot. `.tar.gz` counts as one extension; `.env` and directories have none. */
export function splitExtension(name: string, isDir = false): { stem: string; extension: string } {
  const extension = isDir ? '' : (EXTENSION.exec(name.slice(1))?.[0] ?? '');
  return { stem: name.slice(0, name.length - extension.length), extension };
}

export function findNameViolation(name: string, rules: NameRules): NameViolation | null {
  if (name === '') return 'empty';
  if (name === '.' || name === '..') return 'reserved';
  if (name.search(getIllegalCharacterPattern(rules)) !== -1) return 'illegalCharacter';
  if (rules.hasFatRestrictions && ILLEGAL_FAT_ENDING.test(name)) return 'illegalEnding';
  if (exceedsByteLimit(name)) return 'tooLong';
  return null;
}

/** Returns `name` itself when it is legal, else the nearest legal name. */
export function sanitizeName(name: string, isDir: boolean, rules: NameRules): string {
  const violation = findNameViolation(name, rules);
  if (violation === null) return name;
  if (violation === 'empty' || violation === 'reserved') return '_';

  const { stem, extension } = splitExtension(name.replace(getIllegalCharacterPattern(rules), '_'), isDir);
  const truncatedName = joinWithinByteLimit(stem, extension);
  return rules.hasFatRestrictions ? truncatedName.replace(ILLEGAL_FAT_ENDING, '_') : truncatedName;
}

/** Applies "keep both": returns `name` when it is free, else the first free of `a (2).txt`, `a (3).txt`, ... */
export function createUniqueName(name: string, isDir: boolean, isTaken: (name: string) => boolean): string {
  if (!isTaken(name)) return name;

  const { stem, extension } = splitExtension(name, isDir);
  const baseStem = stem.replace(COPY_NUMBER_SUFFIX, '');
  const firstCopyNumber = Number(COPY_NUMBER_SUFFIX.exec(stem)?.[1] ?? 1) + 1;
  for (let copyNumber = firstCopyNumber; ; copyNumber += 1) {
    const candidateName = joinWithinByteLimit(baseStem, ` (${copyNumber})${extension}`);
    if (!isTaken(candidateName)) return candidateName;
  }
}

function getIllegalCharacterPattern(rules: NameRules): RegExp {
  return rules.hasFatRestrictions ? ILLEGAL_FAT_CHARACTERS : ILLEGAL_CHARACTERS;
}

/** A UTF-16 code unit takes at most three bytes, so most names need no encoding. */
function exceedsByteLimit(name: string): boolean {
  return name.length * 3 > MAX_NAME_BYTE_COUNT && textEncoder.encode(name).length > MAX_NAME_BYTE_COUNT;
}

/** Drops code points from the end of `stem` until `stem + suffix` fits `MAX_NAME_BYTE_COUNT`. */
function joinWithinByteLimit(stem: string, suffix: string): string {
  const codePoints = Array.from(stem).slice(0, MAX_NAME_BYTE_COUNT);
  while (exceedsByteLimit(codePoints.join('') + suffix)) codePoints.pop();
  return codePoints.join('') + suffix;
}
