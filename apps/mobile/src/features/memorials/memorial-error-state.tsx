import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { hasErrorCode } from '../../infrastructure/api/api-error';
import { describeError } from '../../infrastructure/api/error-messages';
import { useCurrentUser } from '../../infrastructure/session/session-store';
import { Button } from '../../shared/components/button';
import { MessageState } from '../../shared/components/message-state';
import { goBack } from '../../shared/navigation';
import { ErrorState } from '../requests/query-view';

interface MemorialErrorStateProps {
  error: unknown;
  onRetry: () => Promise<unknown>;
}

export function MemorialErrorState({ error, onRetry }: MemorialErrorStateProps): ReactNode {
  const user = useCurrentUser();
  const title = describeError(error);
  const backButton = <Button label="Go back" variant="secondary" onPress={goBack} />;

  if (hasErrorCode(error, 'memorial_private')) {
    return (
      <MessageState icon="lock" title={title} message="Only invited people can see it.">
        {user ? backButton : <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />}
      </MessageState>
    );
  }
  if (hasErrorCode(error, 'memorial_removed')) {
    return (
      <MessageState
        title={title}
        message="If it belongs to your family and you didn’t expect this, please write to us."
      >
        {backButton}
        <Button label="Get help" variant="text" onPress={() => router.navigate('/about')} />
      </MessageState>
    );
  }
  if (hasErrorCode(error, 'memorial_not_found')) {
    return (
      <MessageState
        icon="search"
        title={title}
        message="Check the 10 letters and numbers under the QR code."
      >
        <Button
          label="Enter the code"
          icon="keyboard"
          onPress={() => router.replace('/enter-code')}
        />
      </MessageState>
    );
  }
  return <ErrorState error={error} onRetry={onRetry} />;
}
