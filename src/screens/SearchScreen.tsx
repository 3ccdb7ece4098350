import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchBar } from '@/components/search/SearchBar';
import { SearchHitRow } from '@/components/search/SearchHitRow';
import { SearchStatus } from '@/components/search/SearchStatus';
import { Card } from '@/components/ui/Card';
import { FilterChip } from '@/components/ui/FilterChip';
import { Placeholder } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';
import { NO_SCROLL_ANCHOR } from '@/constants/layout';
import { usePaneLocation } from '@/hooks/usePane';
import { usePaneSearch } from '@/hooks/usePaneSearch';
import { useServices } from '@/hooks/useServices';
import { getItemKey } from '@/lib/files/FileItem';
import type { SearchHit } from '@/lib/search/SearchRun';
import { formatLocationName } from '@/lib/text/locationText';

import type { ScreenProps } from './routes';

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const { paneId } = route.params;
  const { searches, volumes } = useServices();
  const directoryName = formatLocationName(usePaneLocation(paneId), volumes.getLabel);
  const { criteria, run, changeQuery, searchNow } = usePaneSearch(paneId);

  function revealHit(hit: SearchHit): void {
    searches.revealHit(paneId, hit);
    navigation.goBack();
  }

  return (
    <Screen avoidsKeyboard>
      <SearchBar
        query={criteria.query}
        placeholder={`Search in ${directoryName}`}
        onChange={changeQuery}
        onSubmit={() => searchNow()}
      />
      <View style={styles.chips}>
        <FilterChip
          label="Subfolders"
          isChecked={criteria.recursive}
          onChange={(recursive) => searchNow({ recursive })}
        />
        <FilterChip
          label="Match case"
          isChecked={criteria.caseSensitive}
          onChange={(caseSensitive) => searchNow({ caseSensitive })}
        />
      </View>
      {!run && (
        <Placeholder
          icon="magnify"
          title="Find files by name"
          message={`Type part of a name to search ${directoryName}.`}
        />
      )}
      {run && (
        <SearchStatus run={run} onStop={() => searches.stopSearch(paneId)} onRetry={() => searchNow()} />
      )}
      {run?.state === 'done' && !run.error && run.results.length === 0 && (
        <Placeholder
          icon="file-search-outline"
          title="No matches"
          message={
            run.recursive ? 'Check the spelling, or try fewer letters.' : 'Turn on Subfolders to look deeper.'
          }
        />
      )}
      {run && run.results.length > 0 && (
        <Card>
          <FlashList
            data={run.results}
            keyExtractor={(hit) => getItemKey(hit.item)}
            renderItem={({ item: hit }) => <SearchHitRow hit={hit} onPress={() => revealHit(hit)} />}
            maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.hits}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingHorizontal: 16, paddingTop: 4 },
  hits: { paddingVertical: 6 },
});
