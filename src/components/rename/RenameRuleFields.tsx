import { type ReactElement, useState } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/ui/FilterChip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { LetterCase, NumberPosition, RenameRule } from '@/lib/rename/RenameRule';

/** The rule with its number as typed. */
export type RenameFormValues = Omit<RenameRule, 'firstNumber'> & { firstNumber: string };

type Step = 'replace' | 'add' | 'number' | 'case';

const STEP_OPTIONS: { value: Step; label: string }[] = [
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

export function findFirstNumberError(text: string): string | null {
  return /^\s*\d{1,9}\s*$/.test(text) ? null : 'Enter a whole number';
}

/** Shows one step at a time, which leaves room for the preview above the keyboard. All steps apply together. */
export function RenameRuleFields({ control }: FieldsProps): ReactElement {
  const [step, setStep] = useState<Step>('replace');
  const fieldProps = { control, style: styles.field };

  return (
    <View style={styles.form}>
      <SegmentedControl label="Kind of change" options={STEP_OPTIONS} value={step} onChange={setStep} />
      {step === 'replace' && (
        <View style={styles.row}>
          <TextField {...fieldProps} name="findText" label="Find" />
          <TextField {...fieldProps} name="replacementText" label="Replace with" />
          <FlagChip control={control} name="isCaseSensitive" label="Match case" />
          <FlagChip control={control} name="includesExtension" label="Include extension" />
        </View>
      )}
      {step === 'add' && (
        <View style={styles.row}>
          <TextField {...fieldProps} name="prefix" label="Prefix" />
          <TextField {...fieldProps} name="suffix" label="Suffix" />
        </View>
      )}
      {step === 'number' && (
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
      {step === 'case' && (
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
  form: { gap: 8, paddingHorizontal: 16, paddingBottom: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2 },
  field: { flexGrow: 1, flexBasis: '45%' },
});
