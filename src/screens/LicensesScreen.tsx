import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useServices } from '@/hooks/useServices';

import licenses from '../../generated/licenses.json';

export function LicensesScreen(): ReactElement {
  const { overlays } = useServices();
  return (
    <Screen>
      <TopBar title="Open-source licenses" />
      <Card>
        <FlashList
          data={licenses}
          renderItem={({ item: { name, version, license, text } }) => (
            <LinkRow
              title={name}
              subtitle={`${version} · ${license}`}
              onPress={() => overlays.openOverlay({ kind: 'license', name, text })}
            />
          )}
        />
      </Card>
    </Screen>
  );
}
