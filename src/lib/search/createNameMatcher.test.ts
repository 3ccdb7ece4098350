import { createNameMatcher } from './createNameMatcher';

function findMatchedText(query: string, name: string, caseSensitive = false) {
  const range = createNameMatcher(query, caseSensitive)(name);
  return range && name.slice(range.start, range.end);
}

describe('createNameMatcher', () => {
  it.each([
    ['report', 'bugREPORT-0412.txt', 'REPORT'],
    [' report ', 'Reports', 'Report'],
    ['annual  report', 'Annual report.pdf', 'Annual report'],
    ['9.41 AM', 'Screenshot 9.41\u202fAM.png', '9.41\u202fAM'],
    ['*.pdf', 'Terms.pdf', '.pdf'],
    ['IMG_*', 'IMG_4821.jpg', 'IMG_'],
    ['*', 'a*b', '*'],
    ['mum’s', "Mum's recipes", "Mum's"],
    ['2025-2026', 'Tax 2025–2026', '2025–2026'],
    ['(2)', 'a (2).txt', '(2)'],
    ['c++ [a]\\', 'c++ [a]\\b', 'c++ [a]\\'],
    ['😀', '😁😀.png', '😀'],
    ['ОТЧЁТ', 'мой отчёт.doc', 'отчёт'],
    ['οδος', 'Οδός.txt', 'Οδός'],
    ['istanbul', 'İstanbul.jpg', 'İstanbul'],
    ['trip', 'İİİ trip.jpg', 'trip'],
  ])('finds %j in %j as %j', (query, name, expectedText) => {
    expect(findMatchedText(query, name)).toBe(expectedText);
  });

  it.each([
    ['a.c', 'abc'],
    ['a|b', 'a'],
    ['a*c', 'abc'],
  ])('does not treat %j as a pattern that matches %j', (query, name) => {
    expect(findMatchedText(query, name)).toBeNull();
  });

  it('respects case when caseSensitive is set', () => {
    expect(createNameMatcher('Report', true)('report Report')).toEqual({ start: 7, end: 13 });
  });

  it('gives the same result for repeated calls', () => {
    const matchName = createNameMatcher('a', false);

    expect(matchName('a')).toEqual(matchName('a'));
  });

  it.each([
    ['empty', ''],
    ['blank', ' \n'],
    ['longer than any name', 'a'.repeat(100_000)],
  ])('returns null for a query that is %s', (_description, query) => {
    expect(createNameMatcher(query, false)).toBeNull();
  });
});

describe.each([
  ['NFC', 'NFC'],
  ['NFC', 'NFD'],
  ['NFD', 'NFC'],
  ['NFD', 'NFD'],
])('a query in %s against a name in %s', (queryForm, nameForm) => {
  it.each([
    ['café', 'Été Café.jpg', 'Café'],
    ['resume', 'Résumé.pdf', 'Résumé'],
    ['viet', 'Tiếng Việt', 'Việt'],
    ['사진', '가족 사진.jpg', '사진'],
    ['がぞう', 'がぞう.png', 'がぞう'],
  ])('finds %j in %j', (query, name, expectedText) => {
    expect(findMatchedText(query.normalize(queryForm), name.normalize(nameForm))).toBe(
      expectedText.normalize(nameForm),
    );
  });

  it.each([
    ['café', 'cafe'],
    ['か', 'が'],
    ['하', '한'],
  ])('does not find %j in %j', (query, name) => {
    expect(findMatchedText(query.normalize(queryForm), name.normalize(nameForm))).toBeNull();
  });
});
