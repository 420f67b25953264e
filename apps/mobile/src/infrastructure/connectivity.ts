import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Reports network and foreground changes to TanStack Query. Returns a function that stops. */
export function watchConnectivity(): () => void {
  // NetInfo's own reachability test would send requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetworkListener = NetInfo.addEventListener((state) =>
    onlineManager.setOnline(state.isConnected !== false),
  );
  const appStateListener = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  return () => {
    stopNetworkListener();
    appStateListener.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
