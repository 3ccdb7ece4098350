import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { ValueRow } from '@/components/ui/ValueRow';
import { type AsyncTask, useAsyncResult } from '@/hooks/useAsyncResult';
import { useServices } from '@/hooks/useServices';
import { computeChecksum } from '@/lib/details/computeChecksum';
import { describeErrorCode } from '@/lib/errors/describeError';
import type { FileItem } from '@/lib/files/FileItem';
import { formatByteProgress } from '@/lib/text/quantities';

const LABEL = 'SHA-256';

export function ChecksumRow({ item }: { item: FileItem }): ReactElement {
  const [attemptCount, setAttemptCount] = useState(0);
  const button = (
    <PillButton
      variant="text"
      label={attemptCount === 0 ? 'Calculate' : 'Retry'}
      onPress={() => setAttemptCount(attemptCount + 1)}
      style={styles.button}
    />
  );
  if (attemptCount === 0) return <ValueRow label={LABEL}>{button}</ValueRow>;
  return <ChecksumResult key={attemptCount} item={item} retryButton={button} />;
}

function ChecksumResult({ item, retryButton }: { item: FileItem; retryButton: ReactElement }): ReactElement {
  const { platform, volumes } = useServices();
  const computeText = useCallback<AsyncTask<string>>(
    async (signal, reportText) =>
      computeChecksum(item, {
        provider: volumes.getProvider(item.volumeId),
        cacheVolume: platform.cacheVolume,
        signal,
        onProgress: (byteCount) => reportText(`Reading ${formatByteProgress(byteCount, item.size)}`),
      }),
    [item, platform, volumes],
  );
  const { value = 'Calculating…', errorCode } = useAsyncResult(computeText);

  return (
    <ValueRow label={LABEL} value={errorCode ? describeErrorCode(errorCode).title : value}>
      {errorCode && retryButton}
    </ValueRow>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -12 },
});
