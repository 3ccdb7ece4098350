import { getArchiveStem, isArchiveName } from './archiveNames';

describe('isArchiveName', () => {
  it.each(['a.zip', 'a.7z', 'a.rar', 'a.tar', 'a.tar.gz', 'A.TGZ', 'a.tar.xz', 'a.tbz2', 'dump.sql.gz'])(
    'accepts %s',
    (name) => expect(isArchiveName(name)).toBe(true),
  );

  it.each(['zip', 'a.zip.txt', 'a.docx', 'guitar'])('rejects %s', (name) =>
    expect(isArchiveName(name)).toBe(false),
  );
});

describe('getArchiveStem', () => {
  it.each([
    ['Photos.zip', 'Photos'],
    ['site-1.2.TAR.GZ', 'site-1.2'],
    ['dump.sql.gz', 'dump.sql'],
    ['notes .zip', 'notes'],
    ['download', 'download'],
    ['.zip', 'Archive'],
    ['...zip', 'Archive'],
  ])('maps %s to %s', (name, expectedStem) => expect(getArchiveStem(name)).toBe(expectedStem));
});
