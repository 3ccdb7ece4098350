import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { RADII } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

interface SearchBarProps {
  query: string;
  placeholder: string;
  onChange(query: string): void;
  onSubmit(): void;
}

export function SearchBar({ query, placeholder, onChange, onSubmit }: SearchBarProps): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface }]}>
      <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      <TextInput
        role="searchbox"
        aria-label="Search by name"
        value={query}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        selectionColor={colors.primaryContainer}
        selectionHandleColor={colors.primary}
        // Returning to earlier results leaves the keyboard closed.
        autoFocus={query === ''}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {query !== '' && <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 12,
    marginTop: 8,
    paddingHorizontal: 4,
    borderRadius: RADII.sheet,
  },
  input: { flex: 1, minWidth: 0, minHeight: 56, fontFamily: FONT_FAMILIES.regular, fontSize: 17 },
});
