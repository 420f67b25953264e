import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../shared/components/button';
import { StackHeader } from '../shared/components/headers';
import { MessageState } from '../shared/components/message-state';
import { Screen } from '../shared/components/screen';

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader />
      <MessageState title="We couldn’t open that link" message="Part of it may be missing.">
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </MessageState>
    </Screen>
  );
}
