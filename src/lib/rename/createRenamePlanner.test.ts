import { writeFileTree } from '../../../dev/volumes/fileTrees';
import { createBucket } from '../../../test/support/createBucket';
import { createRenamePlanner } from './createRenamePlanner';
import { DEFAULT_RENAME_RULE, type RenameRule } from './RenameRule';

const FAT_RULES = { isCaseSensitive: false, hasFatRestrictions: true };
const POSIX_RULES = { isCaseSensitive: true, hasFatRestrictions: false };

/** A trailing slash makes a directory. */
function createItem(label: string) {
  const name = label.replace(/\/$/, '');
  return { volumeId: 'internal', path: `/${name}`, name, isDir: name !== label, size: 0, modifiedAt: null };
}

function planRename(
  names: string[],
  rule: Partial<RenameRule>,
  { otherNames = [], nameRules = FAT_RULES } = {},
) {
  const scope = {
    items: names.map(createItem),
    directoryItems: [...names, ...otherNames].map(createItem),
    nameRules,
  };
  return createRenamePlanner(scope)({ ...DEFAULT_RENAME_RULE, ...rule });
}

function getProblems(plan) {
  return plan.rows.map((row) => row.problem);
}

describe('the new name', () => {
  it.each([
    ['IMG_img.jpg', { findText: 'img', replacementText: 'Trip' }, 'Trip_Trip.jpg'],
    ['IMG_img.jpg', { findText: 'img', replacementText: 'Trip', isCaseSensitive: true }, 'IMG_Trip.jpg'],
    ['my.best.day.jpg', { findText: '.', replacementText: ' ' }, 'my best day.jpg'],
    ['a (1).txt', { findText: ' (1)' }, 'a.txt'],
    ['price.txt', { findText: 'price', replacementText: '$& $$1' }, '$& $$1.txt'],
    ['cafe\u0301.txt', { findText: 'caf\u00e9', replacementText: 'bar' }, 'bar.txt'],
    ['cafe\u0301.txt', { findText: 'e', replacementText: 'x' }, 'cafe\u0301.txt'],
    ['a.txt', { replacementText: 'x' }, 'a.txt'],
    ['a.jpeg', { findText: 'jpeg', replacementText: 'jpg', includesExtension: true }, 'a.jpg'],
    ['a.tar.gz', { prefix: '2026 ', suffix: ' old' }, '2026 a old.tar.gz'],
    ['v1.2/', { suffix: ' old' }, 'v1.2 old'],
    ['.env', { suffix: '-old' }, '.env-old'],
    ['My File.TXT', { letterCase: 'lower' }, 'my file.TXT'],
    ['My File.TXT', { letterCase: 'lower', includesExtension: true }, 'my file.txt'],
    ['été.txt', { letterCase: 'upper', prefix: 'an ' }, 'an ÉTÉ.txt'],
    ["it's my_ÉTÉ (two).JPG", { letterCase: 'title', includesExtension: true }, "It's My_Été (Two).jpg"],
    ['a.jpg', { numberPosition: 'before' }, '1 a.jpg'],
    ['a.jpg', { numberPosition: 'after', numberSeparator: '_', firstNumber: 0 }, 'a_0.jpg'],
    ['a.jpg', { numberPosition: 'replace', prefix: 'Lisbon ' }, 'Lisbon 1.jpg'],
  ])('of %j under %j is %j', (name, rule, expectedName) => {
    expect(planRename([name], rule).rows).toMatchObject([{ newName: expectedName, problem: null }]);
  });

  it('pads numbers to the width of the last one', () => {
    const { rows } = planRename(['c', 'a', 'b'], { numberPosition: 'before', firstNumber: 8 });

    expect(rows.map((row) => row.newName)).toEqual(['08 c', '09 a', '10 b']);
  });
});

describe('problems', () => {
  it.each([
    ['illegalCharacter', 'a.txt', { prefix: 'x/' }],
    ['illegalCharacter', 'a.txt', { suffix: '?' }],
    ['illegalEnding', 'a', { suffix: '.' }],
    ['tooLong', 'a.txt', { prefix: 'é'.repeat(126) }],
    ['empty', 'a.txt', { findText: 'a' }],
    ['empty', 'a.txt', { findText: 'a', includesExtension: true }],
    ['reserved', 'trash/', { prefix: '.' }],
    ['reserved', '0123456789abcdef', { suffix: '.bifold-tmp' }],
  ])('flags %s for %j (case %#)', (expectedProblem, name, rule) => {
    expect(getProblems(planRename([name], rule))).toEqual([expectedProblem]);
  });

  it('flags every item that gets the same new name', () => {
    expect(getProblems(planRename(['xa', 'ax', 'xax', 'xb'], { findText: 'x' }))).toEqual([
      'duplicate',
      'duplicate',
      'duplicate',
      null,
    ]);
  });

  it('flags the name of a selected item that does not change', () => {
    expect(getProblems(planRename(['xa', 'a'], { findText: 'x' }))).toEqual(['nameTaken', null]);
  });

  it.each([
    { nameRules: FAT_RULES, expectedProblem: 'nameTaken' },
    { nameRules: POSIX_RULES, expectedProblem: null },
  ])('gives $expectedProblem for another item’s name in another case', ({ nameRules, expectedProblem }) => {
    expect(getProblems(planRename(['xa'], { findText: 'x' }, { otherNames: ['A'], nameRules }))).toEqual([
      expectedProblem,
    ]);
  });

  it.each([
    ['a chain', ['1', '2'], { numberPosition: 'replace', firstNumber: 2 }],
    ['a swap', ['2', '1'], { numberPosition: 'replace' }],
    ['a case-only change', ['a', 'b'], { letterCase: 'upper' }],
  ])('accepts %s', (_description, names, rule) => {
    expect(planRename(names, rule)).toMatchObject({ changedCount: 2, problemCount: 0 });
  });

  it('flags a name that an unselected version keeps', async () => {
    const bucket = createBucket({ '/1': 'a', '/2': 'older' });
    await writeFileTree(bucket, { '/2': 'latest' });
    const directoryItems = await bucket.list('/');
    const items = directoryItems.filter((item) => item.versionTag !== 'older');
    const rule = { ...DEFAULT_RENAME_RULE, numberPosition: 'replace', firstNumber: 2 };

    const plan = createRenamePlanner({ items, directoryItems, nameRules: bucket.traits })(rule);

    expect(getProblems(plan)).toEqual(['nameTaken', null]);
  });
});

describe('the request', () => {
  it('holds only the names that change', () => {
    expect(planRename(['xa', 'b'], { findText: 'x' }).request).toEqual({
      op: 'rename',
      renames: [{ item: createItem('xa'), newName: 'a' }],
    });
  });

  it('is null under the default rule', () => {
    expect(planRename(['a', 'illegal?'], {})).toMatchObject({
      changedCount: 0,
      problemCount: 0,
      request: null,
    });
  });

  it('is null while one row has a problem', () => {
    expect(planRename(['xa', 'x'], { findText: 'x' })).toMatchObject({ problemCount: 1, request: null });
  });
});
