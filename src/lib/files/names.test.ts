import { createUniqueName, findNameViolation, getComparisonKey, sanitizeName } from './names';

const FAT_RULES = { isCaseSensitive: false, hasFatRestrictions: true };
const POSIX_RULES = { isCaseSensitive: true, hasFatRestrictions: false };

describe('createUniqueName', () => {
  it.each([
    ['a.txt', false, 'a (2).txt'],
    ['a.tar.gz', false, 'a (2).tar.gz'],
    ['.env', false, '.env (2)'],
    ['a (2).txt', false, 'a (3).txt'],
    ['Film (1999).mkv', false, 'Film (1999) (2).mkv'],
    ['v1.2', true, 'v1.2 (2)'],
  ])('numbers the taken name %s (isDir=%s) as %s', (name, isDir, expectedName) => {
    expect(createUniqueName(name, isDir, (candidate) => candidate === name)).toBe(expectedName);
  });

  it('skips numbers that are taken', () => {
    const takenNames = ['a.txt', 'a (2).txt', 'a (3).txt'];

    expect(createUniqueName('a.txt', false, (name) => takenNames.includes(name))).toBe('a (4).txt');
  });

  it('truncates the stem so that the numbered name fits 255 bytes', () => {
    const name = `${'x'.repeat(251)}.txt`;

    expect(createUniqueName(name, false, (candidate) => candidate === name)).toBe(
      `${'x'.repeat(247)} (2).txt`,
    );
  });
});

describe('sanitizeName', () => {
  it.each([
    ['a:b?.txt', 'a_b_.txt'],
    ['a.', 'a_'],
    ['..', '_'],
    [`${'é'.repeat(150)}.txt`, `${'é'.repeat(125)}.txt`],
  ])('makes %s legal under FAT restrictions', (name, expectedName) => {
    expect(sanitizeName(name, false, FAT_RULES)).toBe(expectedName);
  });

  it('keeps FAT-reserved characters on other volumes', () => {
    expect(sanitizeName('a:b?.txt', false, POSIX_RULES)).toBe('a:b?.txt');
  });
});

describe('findNameViolation', () => {
  it.each([
    ['', 'empty'],
    ['.', 'reserved'],
    ['a/b', 'illegalCharacter'],
    ['a|b', 'illegalCharacter'],
    ['a ', 'illegalEnding'],
    ['x'.repeat(256), 'tooLong'],
    ['a [1] #%+&😀.txt', null],
  ])('classifies %j as %s', (name, expectedViolation) => {
    expect(findNameViolation(name, FAT_RULES)).toBe(expectedViolation);
  });
});

describe('getComparisonKey', () => {
  it('ignores case and Unicode composition on a case-insensitive volume', () => {
    expect(getComparisonKey('CAFE\u0301', FAT_RULES)).toBe(getComparisonKey('caf\u00e9', FAT_RULES));
  });

  it('distinguishes case on a case-sensitive volume', () => {
    expect(getComparisonKey('A', POSIX_RULES)).not.toBe(getComparisonKey('a', POSIX_RULES));
  });
});
