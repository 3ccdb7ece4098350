import { MAX_HIT_COUNT, type SearchRun } from '@/lib/search/SearchRun';

import { formatCount, formatInteger, joinDetails } from './quantities';

export const CAP_NOTICE = {
  title: `Showing the nearest ${formatInteger(MAX_HIT_COUNT)} matches`,
  message: 'Type more of the name to narrow the search.',
};

export function describeSearchState({ state }: SearchRun, rootName: string): string {
  if (state === 'running') return `Searching ${rootName}…`;
  return state === 'stopped' ? `Stopped searching ${rootName}` : `Searched ${rootName}`;
}

export function describeSearchCounts({
  results,
  searchedDirectoryCount,
  unreadableDirectoryCount,
}: SearchRun): string {
  return joinDetails(
    `${formatInteger(results.length)} found`,
    `${formatCount(searchedDirectoryCount, 'folder')} searched`,
    unreadableDirectoryCount > 0 && `${formatInteger(unreadableDirectoryCount)} unreadable`,
  );
}
