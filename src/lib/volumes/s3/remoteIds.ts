/** Identifies one revision of a key. */
export interface ObjectRevision {
  /** Set only when the bucket lists versions: Garage returns ids that it then ignores. */
  versionId?: string;
  /** With its quotes. */
  etag?: string;
}

/** The id of every object written while versioning was off. A later write reuses it. */
export const NULL_VERSION_ID = 'null';

const REMOTE_ID_WITH_ETAG = /^(null)?(".*")$/;

/** A unique version id as it is. Otherwise the quoted etag, after `null` when the bucket lists versions. */
export function formatRemoteId({ versionId = '', etag = '' }: ObjectRevision): string {
  const isUnique = versionId !== '' && versionId !== NULL_VERSION_ID;
  return isUnique ? versionId : `${versionId}"${unquoteEtag(etag)}"`;
}

/** `etag` is set when the version id alone does not identify the content. */
export function parseRemoteId(remoteId: string | undefined): ObjectRevision {
  const match = REMOTE_ID_WITH_ETAG.exec(remoteId ?? '');
  if (!match) return { versionId: remoteId };
  return { versionId: match[1], etag: match[2] === '""' ? undefined : match[2] };
}

export function unquoteEtag(etag: string): string {
  return etag.replace(/^(W\/)?"|"$/g, '');
}
