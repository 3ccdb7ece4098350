import { existsSync } from 'node:fs';
import path from 'node:path';

/** Debian installs Apache and nginx in /usr/sbin, which is not on an ordinary user's PATH. */
export function findProgram(name: string) {
  const directories = [...(process.env.PATH ?? '').split(path.delimiter), '/usr/sbin'];
  const programPath = directories.map((directory) => path.join(directory, name)).find(existsSync);
  if (!programPath) throw new Error(`Program not found on PATH: ${name}`);
  return programPath;
}
