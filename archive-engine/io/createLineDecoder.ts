/** Returns a function that takes consecutive chunks of UTF-8, and calls `onLine` for each complete line. */
export function createLineDecoder(onLine: (line: string) => void): (bytes: Uint8Array) => void {
  const decoder = new TextDecoder();
  let incompleteLine = '';
  return (bytes) => {
    const lines = decoder.decode(bytes, { stream: true }).split('\n');
    lines[0] = incompleteLine + lines[0];
    incompleteLine = lines.pop() ?? '';
    for (const line of lines) onLine(line);
  };
}
