import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Prevents the screen from locking while `isEnabled`. A refusal by the system is ignored. */
export function useWakeLock(isEnabled: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) return;
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  }, [isEnabled, tag]);
}
