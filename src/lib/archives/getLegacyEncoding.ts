/** The code page in which Windows writes zip names, by language. The first match applies. */
const LEGACY_ENCODINGS: [languagePattern: RegExp, encoding: string][] = [
  [/^ja\b/i, 'shift_jis'],
  [/^ko\b/i, 'euc-kr'],
  [/^zh-(Hant|TW|HK|MO)\b/i, 'big5'],
  [/^zh\b/i, 'gbk'],
  [/^(be|bg|kk|ky|mk|mn|ru|tt|uk)\b/i, 'ibm866'],
  [/^th\b/i, 'windows-874'],
  [/^vi\b/i, 'windows-1258'],
];

/** A `TextDecoder` label for zip names that are not UTF-8, or null for the format's default, CP437. */
export function getLegacyEncoding(languageTag: string): string | null {
  return LEGACY_ENCODINGS.find(([languagePattern]) => languagePattern.test(languageTag))?.[1] ?? null;
}
