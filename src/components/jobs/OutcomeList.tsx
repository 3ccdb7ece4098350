import { type ReactElement, useMemo } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { SectionedList } from '@/components/ui/SectionedList';
import type { ItemOutcome } from '@/lib/jobs/TransferJob';
import { describeOutcome } from '@/lib/text/outcomeText';
import { formatInteger } from '@/lib/text/quantities';

const SECTION_TITLES: Record<ItemOutcome['kind'], string> = {
  failed: 'Failed',
  kept: 'Left in place',
  skipped: 'Skipped',
  renamed: 'Renamed',
};

export function OutcomeList({
  outcomes,
  footer,
}: {
  outcomes: ItemOutcome[];
  footer: ReactElement;
}): ReactElement {
  const sections = useMemo(
    () =>
      Object.entries(SECTION_TITLES).map(([kind, title]) => {
        const items = outcomes.filter((outcome) => outcome.kind === kind);
        return { title: `${title} · ${formatInteger(items.length)}`, items };
      }),
    [outcomes],
  );

  return (
    <SectionedList
      sections={sections}
      footer={footer}
      renderItem={(outcome) => (
        <ListRow accessible title={outcome.path} isTitleTruncated subtitle={describeOutcome(outcome)} />
      )}
    />
  );
}
