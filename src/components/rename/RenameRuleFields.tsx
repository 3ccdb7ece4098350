import { type ReactElement, useState } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/ui/FilterChip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { LetterCase, NumberPosition, RenameRule } from '@/lib/rename/RenameRule';
import { parseWholeNumber } from '@/lib/text/parseWholeNumber';

/** The rule with its number as typed. */
export type RenameFormValues = Omit<RenameRule, 'firstNumber'> & { firstNumber: string };

type FieldTab = 'replace' | 'add' | 'number' | 'case';

const TAB_OPTIONS: { value: FieldTab; label: string }[] = [
  { value: 'replace', label: 'Replace' },
  { value: 'add', label: 'Add' },
  { value: 'number', label: 'Number' },
  { value: 'case', label: 'Case' },
];

const NUMBER_POSITION_LABELS: Partial<Record<NumberPosition, string>> = {
  before: 'Before name',
  after: 'After name',
  replace: 'Instead',
};

const LETTER_CASE_LABELS: Partial<Record<LetterCase, string>> = {
  lower: 'lower case',
  upper: 'UPPER CASE',
  title: 'Title Case',
};

interface FieldsProps {
  control: Control<RenameFormValues>;
}

function findFirstNumberError(text: string): string | null {
  return parseWholeNumber(text) === null ? 'Enter a whole number' : null;
}

/** Shows one tab at a time, which leaves space for the preview above the keyboard. All tabs apply together. */
export function RenameRuleFields({ control }: FieldsProps): ReactElement {
  const [tab, setTab] = useState<FieldTab>('replace');
  const fieldProps = { control, style: styles.field };

  return (
    <View style={styles.form}>
      <SegmentedControl label="Kind of change" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'replace' && (
        <View style={styles.row}>
          <TextField {...fieldProps} name="findText" label="Find" />
          <TextField {...fieldProps} name="replacementText" label="Replace with" />
          <FlagChip control={control} name="isCaseSensitive" label="Match case" />
          <FlagChip control={control} name="includesExtension" label="Include extension" />
        </View>
      )}
      {tab === 'add' && (
        <View style={styles.row}>
          <TextField {...fieldProps} name="prefix" label="Prefix" />
          <TextField {...fieldProps} name="suffix" label="Suffix" />
        </View>
      )}
      {tab === 'number' && (
        <View style={styles.row}>
          <TextField
            {...fieldProps}
            name="firstNumber"
            label="Start at"
            inputMode="numeric"
            findError={findFirstNumberError}
          />
          <TextField {...fieldProps} name="numberSeparator" label="Separator" />
          <ChoiceChips
            control={control}
            name="numberPosition"
            labels={NUMBER_POSITION_LABELS}
            offValue="none"
          />
        </View>
      )}
      {tab === 'case' && (
        <View style={styles.row}>
          <ChoiceChips control={control} name="letterCase" labels={LETTER_CASE_LABELS} offValue="unchanged" />
          <FlagChip control={control} name="includesExtension" label="Include extension" />
        </View>
      )}
    </View>
  );
}

interface FlagChipProps extends FieldsProps {
  name: 'isCaseSensitive' | 'includesExtension';
  label: string;
}

function FlagChip({ control, name, label }: FlagChipProps): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => <FilterChip label={label} isChecked={field.value} onChange={field.onChange} />}
    />
  );
}

interface ChoiceChipsProps extends FieldsProps {
  name: 'numberPosition' | 'letterCase';
  labels: Record<string, string>;
  /** The field's value while no chip is checked. */
  offValue: NumberPosition | LetterCase;
}

function ChoiceChips({ control, name, labels, offValue }: ChoiceChipsProps): ReactElement[] {
  return Object.entries(labels).map(([value, label]) => (
    <Controller
      key={value}
      control={control}
      name={name}
      render={({ field }) => (
        <FilterChip
          label={label}
          isChecked={field.value === value}
          onChange={(isChecked) => field.onChange(isChecked ? value : offValue)}
        />
      )}
    />
  ));
}

const styles = StyleSheet.create({
  form: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2 },
  field: { flexGrow: 1, flexBasis: '45%' },
});
