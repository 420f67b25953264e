import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../infrastructure/api/api-error';
import { describeError } from '../../infrastructure/api/error-messages';
import { Button } from '../../shared/components/button';
import { MessageState } from '../../shared/components/message-state';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  /** `Skeleton` blocks in the layout of the loaded content. */
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else its error with Retry, or else `skeleton`. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => Promise<unknown>;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const isOffline = hasErrorCode(error, 'network_error');
  return (
    <MessageState
      icon={isOffline ? 'offline' : 'error'}
      title={isOffline ? 'No connection' : 'This didn’t load'}
      message={describeError(error)}
    >
      <Button label="Retry" icon="retry" onPress={onRetry} />
    </MessageState>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, gap: spacing.md },
});
