/** Null unless `text` is up to nine decimal digits, with optional spaces around them. */
export function parseWholeNumber(text: string): number | null {
  return /^\s*\d{1,9}\s*$/.test(text) ? Number(text) : null;
}
