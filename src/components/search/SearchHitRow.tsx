import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemIcon } from '@/components/files/ItemIcon';
import { VersionTag } from '@/components/files/VersionTag';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { FONT_FAMILIES } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import type { SearchHit } from '@/lib/search/SearchRun';

export function SearchHitRow({ hit, onPress }: { hit: SearchHit; onPress(): void }): ReactElement {
  const colors = useColors();
  const { name, item, matchRange, relativeFolder } = hit;
  const directoryText = relativeFolder || 'This folder';

  const title = (
    <>
      {name.slice(0, matchRange.start)}
      <AppText
        variant="row"
        color="onPrimaryContainer"
        style={[styles.match, { backgroundColor: colors.primaryContainer }]}
      >
        {name.slice(matchRange.start, matchRange.end)}
      </AppText>
      {name.slice(matchRange.end)}
    </>
  );

  return (
    <ListRow
      aria-label={`${name}, in ${directoryText}`}
      title={title}
      isTitleTruncated
      leading={<ItemIcon item={item} />}
      trailing={<Icon name="arrow-top-right" size={20} color="outline" />}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.directory}>
        <Icon name="folder-outline" size={14} />
        <AppText variant="note" numberOfLines={1} ellipsizeMode="middle" style={styles.directoryText}>
          {directoryText}
        </AppText>
        <VersionTag item={item} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 12 },
  match: { fontFamily: FONT_FAMILIES.semibold, borderRadius: 4 },
  directory: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  directoryText: { flexShrink: 1 },
});
