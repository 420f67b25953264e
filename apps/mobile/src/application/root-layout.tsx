import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '../infrastructure/api/query-client';
import { FeedbackHost } from '../shared/feedback/feedback-host';
import { RootStack } from './root-stack';
import { useStartup } from './use-startup';

// Puts Home under a screen that a link opens.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const isReady = useStartup();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <FeedbackHost>
              <RootStack />
            </FeedbackHost>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
