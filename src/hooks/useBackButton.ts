import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** The handler that was enabled last runs first. It returns false to pass the press on. */
export function useBackButton(isEnabled: boolean, onPress: () => boolean | void): void {
  const { platform } = useServices();
  const handlePress = useEffectEvent(() => onPress() !== false);

  useEffect(() => {
    if (isEnabled) return platform.subscribeToBackButton(() => handlePress());
  }, [isEnabled, platform]);
}
