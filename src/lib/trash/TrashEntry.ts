export interface TrashEntry {
  id: string;
  volumeId: string;
  originalPath: string;
  /** `/.trash/<id>/<name>`. */
  trashPath: string;
  /** Epoch milliseconds. */
  deletedAt: number;
  /** In bytes. A directory's size is 0 until `Trash.synchronize` has counted it. */
  size: number;
  isDir: boolean;
}
