import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface FilterChipProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function FilterChip({ label, isChecked, onChange }: FilterChipProps): ReactElement {
  const colors = useColors();
  const chipColors = isChecked
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { borderColor: colors.outline };

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <View style={[styles.chip, chipColors]}>
        {isChecked && <Icon name="check" size={18} color="onPrimaryContainer" />}
        <AppText variant="control" color={isChecked ? 'onPrimaryContainer' : 'onSurface'}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: 10,
  },
});
