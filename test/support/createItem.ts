import type { FileItem } from '@/lib/files/FileItem';

export function createItem(name: string, fields: Partial<FileItem> = {}): FileItem {
  return { volumeId: 'test', path: `/${name}`, name, isDir: false, size: 0, modifiedAt: 0, ...fields };
}
