import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { reportUnexpectedError } from '../infrastructure/crash-reports';
import { Button } from '../shared/components/button';
import { MessageState } from '../shared/components/message-state';
import { createStyleHook, useActiveColorScheme } from '../shared/theme/theme';

interface ErrorBoundaryState {
  hasError: boolean;
}

/**
 * Encloses the router too: React Native turns an uncaught render error into a native crash that
 * carries the unredacted message.
 */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    hideSplashScreen();
    reportUnexpectedError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactNode {
  const styles = useStyles();
  const isDark = useActiveColorScheme() === 'dark';
  return (
    <SafeAreaProvider style={styles.screen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <SafeAreaView style={styles.screen}>
        <MessageState
          title="Something went wrong"
          message="We’re sorry. It was nothing you did, and everything you have saved is safe."
        >
          <Button label="Retry" icon="retry" onPress={onRetry} />
        </MessageState>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
