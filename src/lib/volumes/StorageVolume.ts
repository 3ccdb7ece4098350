export const INTERNAL_VOLUME_ID = 'internal';

/** `archive` is an archive that a pane browses as a read-only volume. */
export type VolumeKind = 'internal' | 'sd' | 'share' | 'cloud' | 'archive';

export interface StorageVolume {
  /** For a share or a bucket, the id of its `Connection`. */
  id: string;
  kind: VolumeKind;
  label: string;
  rootUri: string;
  writable: boolean;
  hasTrash: boolean;
}
