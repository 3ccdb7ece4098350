import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface TileProps extends Omit<ListRowProps, 'leading'> {
  icon: IconName;
  isSelected?: boolean;
}

/** A rounded, filled row that represents a storage location. */
export function Tile({
  icon,
  isSelected = false,
  subtitle,
  style,
  children,
  ...rowProps
}: TileProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      leading={<Icon name={icon} size={28} color={isSelected ? 'primary' : 'onSurfaceVariant'} />}
      style={[
        styles.tile,
        { backgroundColor: isSelected ? colors.primaryContainer : colors.surfaceVariant },
        style,
      ]}
    >
      {subtitle && (
        <AppText variant="note" color={isSelected ? 'onPrimaryContainer' : undefined}>
          {subtitle}
        </AppText>
      )}
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 8, paddingHorizontal: 12, paddingVertical: 14, borderRadius: RADII.card },
});
