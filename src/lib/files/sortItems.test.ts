import { createItem } from '../../../test/support/createItem';
import { sortItems } from './sortItems';

const ITEMS = [
  createItem('b.zip', { size: 1, modifiedAt: 30 }),
  createItem('z', { isDir: true, modifiedAt: 15 }),
  createItem('a.txt', { size: 3, modifiedAt: 20 }),
  createItem('c.JPG', { size: 2, modifiedAt: null }),
];

describe('sortItems', () => {
  it.each([
    ['name', 'asc', 'z a.txt b.zip c.JPG'],
    ['name', 'desc', 'z c.JPG b.zip a.txt'],
    ['size', 'asc', 'z b.zip c.JPG a.txt'],
    ['size', 'desc', 'z a.txt c.JPG b.zip'],
    ['date', 'desc', 'z b.zip a.txt c.JPG'],
    ['type', 'asc', 'z c.JPG a.txt b.zip'],
  ] as const)('sorts by %s %s with directories first', (sortKey, sortDir, expectedNames) => {
    expect(sortItems(ITEMS, { sortKey, sortDir }).map(({ name }) => name)).toEqual(expectedNames.split(' '));
  });

  it.each([
    ['IMG_2.jpg', 'IMG_10.jpg'],
    ['007.txt', '8.txt'],
    ['a.txt', 'a (2).txt'],
    ['apple', 'Banana'],
    ['école', 'fable'],
    ['v1.9', 'v1.10'],
    ['99999999999999999999', 'a'],
  ])('puts %s before %s', (firstName, secondName) => {
    const items = [createItem(secondName), createItem(firstName)];

    expect(sortItems(items, { sortKey: 'name', sortDir: 'asc' })[0].name).toBe(firstName);
  });

  it.each(['asc', 'desc'] as const)(
    'keeps the versions of one name newest first when sorting %s',
    (sortDir) => {
      const versions = [createItem('a', { remoteId: 'new' }), createItem('a', { remoteId: 'old' })];

      expect(sortItems(versions, { sortKey: 'name', sortDir })).toEqual(versions);
    },
  );
});
