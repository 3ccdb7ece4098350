import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemIcon } from '@/components/files/ItemIcon';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { FilterChip } from '@/components/ui/FilterChip';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { type Section, SectionedList } from '@/components/ui/SectionedList';
import { type Comparison, type ComparisonEntry, type EntryStatus, SIDES } from '@/lib/compare/Comparison';
import { canCopyEntry } from '@/lib/compare/createCopyRequests';
import { describeEntry } from '@/lib/text/comparisonText';
import { formatInteger } from '@/lib/text/quantities';

import type { EntrySelection } from './useEntrySelection';
import { useSideNames } from './useSideNames';

const FILTERS: { label: string; statuses: EntryStatus[] }[] = [
  { label: 'Missing', statuses: ['onlyInA', 'onlyInB'] },
  { label: 'Different', statuses: ['different'] },
  { label: 'Same', statuses: ['same'] },
];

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
  const countEntries = (statuses: EntryStatus[]) =>
    statuses.reduce((count, status) => count + entries[status].length, 0);
  const isMatch =
    state === 'done' && !error && countEntries(['onlyInA', 'onlyInB', 'different', 'unreadable']) === 0;

  function createSection(title: string, status: EntryStatus): Section<ComparisonEntry> {
    const items = selection.isStatusShown(status) ? entries[status] : [];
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
        createSection('Couldn’t be read', 'unreadable'),
        createSection(`Only in ${sideNames.A}`, 'onlyInA'),
        createSection('Different', 'different'),
        createSection(`Only in ${sideNames.B}`, 'onlyInB'),
        createSection('Same', 'same'),
      ]}
      renderItem={renderEntry}
      header={
        <>
          {header}
          <View style={styles.chips}>
            {FILTERS.map(({ label, statuses }) => (
              <FilterChip
                key={label}
                label={`${label} ${formatInteger(countEntries(statuses))}`}
                isChecked={statuses.every(selection.isStatusShown)}
                onChange={(isShown) => selection.setStatusesShown(statuses, isShown)}
              />
            ))}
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
