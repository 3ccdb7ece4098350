import fs from 'node:fs';

/** For each real directory, the last known spelling of each lower-case name. Avoids a listing per lookup. */
const nameIndexByDirectory = new Map<string, Map<string, string>>();
const hostPathByDirectory = new Map<string, string>();

export function clearNameIndexes(hostPathPrefix = '') {
  for (const directory of nameIndexByDirectory.keys()) {
    if (directory.startsWith(hostPathPrefix)) nameIndexByDirectory.delete(directory);
  }
  clearResolvedDirectories();
}

/** A new directory can have another spelling than a deleted one of the same name. */
export function clearResolvedDirectories() {
  hostPathByDirectory.clear();
}

/** Appends each segment of `relativePath` in the spelling of an existing entry, or as given when there is none. */
export function resolveIgnoringCase(rootDirectory: string, relativePath: string) {
  const nameOffset = relativePath.lastIndexOf('/') + 1;
  const directoryPath = relativePath.slice(0, nameOffset);
  if (!hostPathByDirectory.has(directoryPath)) {
    hostPathByDirectory.set(
      directoryPath,
      directoryPath.split('/').filter(Boolean).reduce(resolveChild, rootDirectory),
    );
  }
  return resolveChild(hostPathByDirectory.get(directoryPath), relativePath.slice(nameOffset));
}

function resolveChild(directory: string, name: string) {
  const nameIndex = getNameIndex(directory);
  const knownName = nameIndex.get(name.toLowerCase()) ?? name;
  if (knownName !== name && fs.existsSync(`${directory}/${knownName}`)) return `${directory}/${knownName}`;
  nameIndex.set(name.toLowerCase(), name);
  return `${directory}/${name}`;
}

function getNameIndex(directory: string) {
  if (!nameIndexByDirectory.has(directory)) {
    const isDirectory = fs.existsSync(directory) && fs.statSync(directory).isDirectory();
    const names = isDirectory ? fs.readdirSync(directory) : [];
    nameIndexByDirectory.set(directory, new Map(names.map((name) => [name.toLowerCase(), name])));
  }
  return nameIndexByDirectory.get(directory);
}
