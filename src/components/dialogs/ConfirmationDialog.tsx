import type { ReactElement } from 'react';

import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { useServices } from '@/hooks/useServices';
import type { OverlayProps } from '@/stores/overlayStore';

/** Asks before something that cannot be undone. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
}: OverlayProps['confirmation']): ReactElement {
  const { overlays } = useServices();

  return (
    <AppDialog
      title={title}
      buttons={
        <PillButton
          variant="destructive"
          label={confirmLabel}
          onPress={() => overlays.confirmOverlay(onConfirm)}
        />
      }
    >
      <AppText variant="body">{message}</AppText>
    </AppDialog>
  );
}
