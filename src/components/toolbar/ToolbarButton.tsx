import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Action } from '@/components/ui/Action';
import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_TARGET, RADII } from '@/constants/layout';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { formatCount } from '@/lib/text/quantities';

interface ToolbarButtonProps {
  action: Action;
  hasLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ToolbarButton({ action, hasLabel = true, style }: ToolbarButtonProps): ReactElement {
  const { icon, label, badgeCount, isDisabled = false, onPress } = action;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      accessibilityHint={badgeCount === undefined ? undefined : formatCount(badgeCount, 'item')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <>
        <View>
          <Icon name={icon} size={22} color={isDisabled ? 'onSurfaceDisabled' : 'primary'} />
          {badgeCount !== undefined && <CountBadge count={badgeCount} style={styles.badge} />}
        </View>
        {hasLabel && (
          <AppText
            variant="toolbar"
            color={isDisabled ? 'onSurfaceDisabled' : 'onSurface'}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {label}
          </AppText>
        )}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET - 4,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.field,
  },
  badge: { top: -6, right: -11 },
});
