import { getFileCategory } from './fileTypes';

describe('getFileCategory', () => {
  it.each([
    ['IMG_1.HEIC', 'image'],
    ['clip.mp4', 'video'],
    ['clip.mkv', 'video'],
    ['memo.m4a', 'audio'],
    ['budget.xlsx', 'spreadsheet'],
    ['letter.docx', 'document'],
    ['site.tar.gz', 'archive'],
    ['maps.apk', 'app'],
    ['pdf', 'other'],
  ])('classifies %s as %s', (name, expectedCategory) => {
    expect(getFileCategory(name)).toBe(expectedCategory);
  });
});
