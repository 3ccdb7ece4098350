import { useCallback, useEffect, useRef, useState } from 'react';

import { type Comparison, type ComparisonBasis, mapSides } from '@/lib/compare/Comparison';
import { runComparison } from '@/lib/compare/runComparison';
import { subscribeToEndedJobs } from '@/lib/jobs/jobStates';

import { useServices } from './useServices';

interface ComparisonControl {
  comparison: Comparison | null;
  startComparison(): void;
  stopComparison(): void;
}

/**
 * Compares the two panes on mount, when `basis` changes, and after each job. Hidden files count, as a copy
 * takes them.
 */
export function useComparison(basis: ComparisonBasis): ComparisonControl {
  const { jobQueue, messages, panes, volumes } = useServices();
  const [comparison, setComparison] = useState<Comparison | null>(null);
  const controllerRef = useRef<AbortController>(null);

  const stopComparison = useCallback(() => controllerRef.current?.abort(), []);

  const startComparison = useCallback(() => {
    stopComparison();
    const controller = new AbortController();
    controllerRef.current = controller;

    async function comparePanes(): Promise<void> {
      const roots = mapSides((paneId) => {
        const { volumeId, path } = panes.getPane(paneId);
        return { provider: volumes.getProvider(volumeId), path };
      });
      await runComparison(
        { roots, basis, showHidden: true },
        {
          signal: controller.signal,
          onSnapshot(snapshot) {
            if (controllerRef.current === controller) setComparison(snapshot);
          },
        },
      );
    }
    comparePanes().catch(messages.showError);
  }, [basis, messages, panes, stopComparison, volumes]);

  useEffect(() => {
    startComparison();
    const unsubscribe = subscribeToEndedJobs(jobQueue, startComparison);
    return () => {
      unsubscribe();
      stopComparison();
    };
  }, [jobQueue, startComparison, stopComparison]);

  return { comparison, startComparison, stopComparison };
}
