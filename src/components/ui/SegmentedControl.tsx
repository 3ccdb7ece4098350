import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A radio group. Its segments wrap onto more rows when their labels do not fit. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, { borderColor: colors.outline }]}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: colors.outline },
              isChecked && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <>
              {isChecked && <Icon name="check" size={18} color="onPrimaryContainer" />}
              <AppText variant="control" color={isChecked ? 'onPrimaryContainer' : 'onSurface'}>
                {option.label}
              </AppText>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: MIN_TOUCH_TARGET / 2,
  },
  segment: {
    flexGrow: 1,
    minWidth: 72,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    // The negative margins push the outermost dividers under the control's own border.
    marginLeft: -1,
    marginTop: -1,
    borderLeftWidth: 1,
    borderTopWidth: 1,
  },
});
