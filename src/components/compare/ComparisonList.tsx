import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemIcon } from '@/components/files/ItemIcon';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { FilterChip } from '@/components/ui/FilterChip';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { type Section, SectionedList } from '@/components/ui/SectionedList';
import { type Comparison, type ComparisonEntry, SIDES } from '@/lib/compare/Comparison';
import { canCopyEntry } from '@/lib/compare/createCopyRequests';
import { describeEntry } from '@/lib/text/comparisonText';
import { formatInteger } from '@/lib/text/quantities';

import type { EntrySelection } from './useEntrySelection';
import { useSideNames } from './useSideNames';

interface ComparisonListProps {
  comparison: Comparison;
  selection: EntrySelection;
  header: ReactElement;
}

export function ComparisonList({
  comparison: { entries, error, state },
  selection,
  header,
}: ComparisonListProps): ReactElement {
  const sideNames = useSideNames();
  const [showsMissing, setShowsMissing] = useState(true);
  const [showsDifferent, setShowsDifferent] = useState(true);
  const [showsSame, setShowsSame] = useState(false);
  const missingCount = entries.onlyInA.length + entries.onlyInB.length;
  const isMatch =
    state === 'done' && !error && missingCount + entries.different.length + entries.unreadable.length === 0;

  function createSection(
    title: string,
    items: ComparisonEntry[],
    isShown: boolean,
  ): Section<ComparisonEntry> {
    if (!isShown) return { title, items: [] };
    const copyableEntries = items.filter(isCopyable);
    if (copyableEntries.length < 2) return { title, items };

    const areAllSelected = copyableEntries.every(selection.isSelected);
    const label = areAllSelected ? 'Select none' : 'Select all';
    const action = (
      <PillButton
        variant="text"
        label={label}
        accessibilityLabel={`${label}: ${title}`}
        onPress={() => selection.setSelected(copyableEntries, !areAllSelected)}
      />
    );
    return { title, items, action };
  }

  function renderEntry(entry: ComparisonEntry): ReactElement {
    const rowProps = {
      title: entry.relativePath,
      isTitleTruncated: true,
      subtitle: describeEntry(entry, sideNames),
      leading: <ItemIcon item={entry.item} />,
    };
    if (!isCopyable(entry)) return <ListRow accessible {...rowProps} />;
    return (
      <CheckboxRow
        {...rowProps}
        isChecked={selection.isSelected(entry)}
        onChange={(isChecked) => selection.setSelected([entry], isChecked)}
      />
    );
  }

  return (
    <SectionedList
      sections={[
        createSection('Couldn’t be read', entries.unreadable, true),
        createSection(`Only in ${sideNames.A}`, entries.onlyInA, showsMissing),
        createSection('Different', entries.different, showsDifferent),
        createSection(`Only in ${sideNames.B}`, entries.onlyInB, showsMissing),
        createSection('Same', entries.same, showsSame),
      ]}
      renderItem={renderEntry}
      header={
        <>
          {header}
          <View style={styles.chips}>
            <FilterChip
              label={`Missing ${formatInteger(missingCount)}`}
              isChecked={showsMissing}
              onChange={setShowsMissing}
            />
            <FilterChip
              label={`Different ${formatInteger(entries.different.length)}`}
              isChecked={showsDifferent}
              onChange={setShowsDifferent}
            />
            <FilterChip
              label={`Same ${formatInteger(entries.same.length)}`}
              isChecked={showsSame}
              onChange={setShowsSame}
            />
          </View>
          {isMatch && (
            <View style={styles.notice}>
              <Notice
                tone="success"
                icon="check-all"
                title="Both folders match"
                message="Nothing is missing or different."
              />
            </View>
          )}
        </>
      }
    />
  );
}

function isCopyable(entry: ComparisonEntry): boolean {
  return SIDES.some((side) => canCopyEntry(entry, side));
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingLeft: 12 },
  notice: { padding: 12 },
});
