import { createItem } from '../../../test/support/createItem';
import { getItemKey } from './FileItem';
import { invertSelection, selectRange } from './selectionRules';

const ITEMS = ['a', 'b', 'c', 'd', 'e'].map((name) => createItem(name));

describe('selectRange', () => {
  it('fills the rows between the outermost selected rows', () => {
    expect(selectRange(ITEMS, new Set(['/d', '/b']))).toEqual(['/b', '/c', '/d']);
  });

  it('selects nothing when nothing is selected', () => {
    expect(selectRange(ITEMS, new Set())).toEqual([]);
  });
});

describe('invertSelection', () => {
  it('distinguishes two versions of one name', () => {
    const [latest, older] = [createItem('a', { remoteId: '2' }), createItem('a', { remoteId: '1' })];

    expect(invertSelection([latest, older], new Set([getItemKey(latest)]))).toEqual([getItemKey(older)]);
  });
});
