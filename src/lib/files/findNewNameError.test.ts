import { createItem } from '../../../test/support/createItem';
import { findNewNameError } from './findNewNameError';

const CONTEXT = {
  directoryPath: '/',
  rules: { isCaseSensitive: false, hasFatRestrictions: true },
  otherItems: [createItem('Café')],
};

describe('findNewNameError', () => {
  it.each([
    ['', 'Enter a name'],
    ['..', 'This name is reserved'],
    ['.Trash', 'This name is reserved'],
    ['notes.bifold-tmp', null],
    ['a:b', 'A name can’t contain \\ / : * ? " < > |'],
    ['a.', 'A name can’t end with a dot or a space'],
    ['é'.repeat(128), 'This name is too long'],
    ['CAFE\u0301', 'That name is already taken'],
    ['Trip #2 [draft] 🎉', null],
  ])('returns the expected message for name %#', (name, expectedMessage) => {
    expect(findNewNameError(name, CONTEXT)).toBe(expectedMessage);
  });
});
