import { compileNamePattern } from '@/lib/files/namePatterns';

import type { MatchRange } from './SearchRun';

export type NameMatcher = (name: string) => MatchRange | null;

/** The length of the longest S3 key. No name on any volume is longer. */
const MAX_QUERY_LENGTH = 1024;

/** Keyboards and other apps substitute these for each other. */
const EQUIVALENT_CHARACTERS = ["'‘’", '"“”', '-‐‑–—'];

/** The `i` flag does not pair `i` with `İ`, nor `ı` with `I`. */
const TURKISH_I_FORMS = 'iİıI';

/** The blocks of precomposed Latin and Greek letters. */
const ACCENTED_LETTER_RANGES = [
  { firstCode: 0x00c0, lastCode: 0x0233 },
  { firstCode: 0x0388, lastCode: 0x03ce },
  { firstCode: 0x1e00, lastCode: 0x1ef9 },
];

let accentedLettersByBase: Map<string, string> | undefined;

/**
 * Matches `query` as a substring, with allowances for how people type: outer spaces and asterisks (`*.pdf`) are
 * dropped, any run of spaces matches any other, and a letter typed without an accent matches its accented forms.
 * Returns null when no name can match.
 */
export function createNameMatcher(query: string, caseSensitive: boolean): NameMatcher | null {
  const trimmedQuery = query.trim().replace(/\s+/g, ' ');
  if (trimmedQuery === '' || trimmedQuery.length > MAX_QUERY_LENGTH) return null;

  const text = trimmedQuery.replace(/^\*+|\*+$/g, '') || trimmedQuery;
  const pattern = compileNamePattern(text, caseSensitive, (character) =>
    findEquivalencePattern(character, caseSensitive),
  );
  return (name) => {
    pattern.lastIndex = 0;
    const match = pattern.exec(name);
    return match && { start: match.index, end: match.index + match[0].length };
  };
}

function findEquivalencePattern(character: string, caseSensitive: boolean): string | undefined {
  if (character === ' ') return '\\s+';
  const equivalents = EQUIVALENT_CHARACTERS.find((characters) => characters.includes(character));
  if (equivalents) return `[${equivalents}]`;

  accentedLettersByBase ??= groupAccentedLettersByBase();
  const caseForms = !caseSensitive && TURKISH_I_FORMS.includes(character) ? TURKISH_I_FORMS : character;
  const letters = caseForms + (accentedLettersByBase.get(character) ?? '');
  return letters === character ? undefined : `[${letters}][\\u0300-\\u036f]*`;
}

/** Maps `e` to `èéêë...`, and so on. */
function groupAccentedLettersByBase(): Map<string, string> {
  const lettersByBase = new Map<string, string>();
  for (const { firstCode, lastCode } of ACCENTED_LETTER_RANGES) {
    for (let code = firstCode; code <= lastCode; code += 1) {
      const letter = String.fromCharCode(code);
      const baseLetter = letter.normalize('NFD').charAt(0);
      if (baseLetter !== letter) {
        lettersByBase.set(baseLetter, (lettersByBase.get(baseLetter) ?? '') + letter);
      }
    }
  }
  return lettersByBase;
}
