export const ROOT_PATH = '/';

/** `relativePath` is one name, or several joined by slashes. */
export function joinPath(parentPath: string, relativePath: string): string {
  if (relativePath === '') return parentPath;
  return parentPath === ROOT_PATH ? `/${relativePath}` : `${parentPath}/${relativePath}`;
}

/** The parent of the root is the root. */
export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || ROOT_PATH;
}

/** The base name of the root is the empty string. */
export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function splitPath(path: string): string[] {
  return path.split('/').filter((segment) => segment !== '');
}

/** Compares exactly. On a case-insensitive volume, pass both paths through `getComparisonKey` first. */
export function isSameOrDescendantPath(path: string, ancestorPath: string): boolean {
  return ancestorPath === ROOT_PATH || path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}

/** `path` must be `ancestorPath` or lie below it. The result has no leading slash. */
export function getRelativePath(ancestorPath: string, path: string): string {
  return path.slice(ancestorPath === ROOT_PATH ? 1 : ancestorPath.length + 1);
}

/** The root, each further ancestor of `path`, and `path` itself. */
export function listPathsFromRoot(path: string): string[] {
  return path === ROOT_PATH ? [ROOT_PATH] : [...listPathsFromRoot(getParentPath(path)), path];
}
