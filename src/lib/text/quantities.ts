import prettyBytes from 'pretty-bytes';

const GIGABYTE = 1e9;

const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** `1 item`, `1,204 items`. */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** `4.2 MB`, `86 KB`, `41.6 GB`. In decimal units, as Android's own storage settings show them. */
export function formatByteSize(byteCount: number): string {
  const [value, unit] = prettyBytes(Math.round(byteCount)).toUpperCase().split(' ');
  const fractionDigitCount = Number(value) < 10 || byteCount >= GIGABYTE ? 1 : 0;
  const roundedValue = Number(Number(value).toFixed(fractionDigitCount));
  return `${roundedValue} ${unit}`;
}

/** `1.3 of 2.1 GB`, or `300 MB of 2.1 GB` when the units differ. */
export function formatByteProgress(doneByteCount: number, totalByteCount: number): string {
  const doneText = formatByteSize(doneByteCount);
  const totalText = formatByteSize(totalByteCount);
  const [doneValue, doneUnit] = doneText.split(' ');
  return `${totalText.endsWith(` ${doneUnit}`) ? doneValue : doneText} of ${totalText}`;
}

export function formatDuration(secondCount: number): string {
  if (secondCount <= 59) return `${Math.max(1, Math.ceil(secondCount))} s`;
  const minuteCount = Math.round(secondCount / 60);
  return minuteCount < 60
    ? `${minuteCount} min`
    : `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}

/** Makes a short phrase move to the next line as a whole. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
