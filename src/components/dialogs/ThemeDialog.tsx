import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppDialog } from '@/components/ui/AppDialog';
import { Group } from '@/components/ui/Group';
import { RadioRow } from '@/components/ui/RadioRow';
import { useServices } from '@/hooks/useServices';
import { type Settings, THEME_PREFERENCES } from '@/stores/storedFormats';

export const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function ThemeDialog(): ReactElement {
  const { overlays, settings } = useServices();
  const currentTheme = useStore(settings, (state) => state.theme);

  function selectTheme(theme: Settings['theme']): void {
    settings.updateSettings({ theme });
    overlays.closeOverlay();
  }

  return (
    <AppDialog title="Theme">
      <Group>
        {THEME_PREFERENCES.map((theme) => (
          <RadioRow
            key={theme}
            title={THEME_LABELS[theme]}
            isChecked={theme === currentTheme}
            onPress={() => selectTheme(theme)}
          />
        ))}
      </Group>
    </AppDialog>
  );
}
