import { type ReactElement, useState } from 'react';

import { ComparisonCopyButtons } from '@/components/compare/ComparisonCopyButtons';
import { ComparisonHeader } from '@/components/compare/ComparisonHeader';
import { ComparisonList } from '@/components/compare/ComparisonList';
import { useEntrySelection } from '@/components/compare/useEntrySelection';
import { JobStrip } from '@/components/jobs/JobStrip';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useComparison } from '@/hooks/useComparison';
import type { ComparisonBasis } from '@/lib/compare/Comparison';

export function CompareScreen(): ReactElement {
  const [basis, setBasis] = useState<ComparisonBasis>('size');
  const { comparison, startComparison, stopComparison } = useComparison(basis);
  const selection = useEntrySelection();

  const footer = comparison && (
    <>
      <JobStrip />
      <ComparisonCopyButtons comparison={comparison} selection={selection} />
    </>
  );

  return (
    <Screen footer={footer}>
      <TopBar title="Compare panes" />
      {comparison && (
        <Card>
          <ComparisonList
            comparison={comparison}
            selection={selection}
            header={
              <ComparisonHeader
                comparison={comparison}
                onBasisChange={setBasis}
                onStart={startComparison}
                onStop={stopComparison}
              />
            }
          />
        </Card>
      )}
    </Screen>
  );
}
