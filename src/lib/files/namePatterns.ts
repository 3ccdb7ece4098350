/** Code units that attach to the preceding character in decomposed text: accents, kana marks and Hangul jamo. */
const COMBINING_RANGES = '\\u0300-\\u036f\\u0653-\\u0655\\u1160-\\u11ff\\u3099\\u309a';
const CHARACTER_PATTERN = new RegExp(`[^][${COMBINING_RANGES}]*`, 'g');
const SYNTAX_CHARACTERS = /[\\^$.*+?()[\]{}|]/g;

/**
 * Compiles `text` into a global RegExp that finds it as plain text in composed and in decomposed names, so that
 * no name needs normalizing and a match's index refers to the name as displayed. `findCharacterPattern` may
 * return a wider pattern for a composed character.
 */
export function compileNamePattern(
  text: string,
  isCaseSensitive: boolean,
  findCharacterPattern?: (character: string) => string | undefined,
): RegExp {
  const source = text
    .normalize('NFC')
    .replace(
      CHARACTER_PATTERN,
      (character) => findCharacterPattern?.(character) ?? createLiteralPattern(character),
    );
  return new RegExp(`${source}(?![${COMBINING_RANGES}])`, isCaseSensitive ? 'g' : 'gi');
}

function createLiteralPattern(character: string): string {
  const composed = character.replace(SYNTAX_CHARACTERS, '\\$&');
  const decomposed = composed.normalize('NFD');
  return composed === decomposed ? composed : `(?:${composed}|${decomposed})`;
}
