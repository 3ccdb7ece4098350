import { type ReactElement, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import type { ColorRole } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoFocus'
  | 'inputMode'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'enterKeyHint'
  | 'selection'
  | 'onSelectionChange'
  | 'submitBehavior'
>;

export interface TextFieldProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  isSecret?: boolean;
  /** The color behind the field, which its floating label must match. */
  background?: ColorRole;
  style?: StyleProp<ViewStyle>;
  /** Returns the message to show, or null for a valid value. A form with a resolver does not need it. */
  findError?(text: string): string | null;
}

/** An outlined input bound to react-hook-form, with its error below it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isSecret = false,
  background = 'elevatedSurface',
  style,
  findError,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const colors = useColors();
  const [isRevealed, setIsRevealed] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: (text) => findError?.(text) ?? true } });
  const note = error?.message || hint;

  return (
    <View style={style}>
      <TextInput
        autoCapitalize="none"
        {...inputProps}
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={value}
        error={error !== undefined}
        autoCorrect={false}
        secureTextEntry={isSecret && !isRevealed}
        onChangeText={onChange}
        onBlur={onBlur}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors[background] }}
        right={
          isSecret && (
            <TextInput.Icon
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
      {note && (
        <AppText
          accessibilityLiveRegion="polite"
          variant="note"
          color={error?.message ? 'error' : 'onSurfaceVariant'}
          style={styles.note}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADII.field },
  note: { paddingHorizontal: 4, paddingTop: 6 },
});
