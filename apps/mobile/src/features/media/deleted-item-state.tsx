import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { MessageState } from '../../shared/components/message-state';
import { goBack } from '../../shared/navigation';

export function DeletedItemState(): ReactNode {
  return (
    <MessageState icon="library" title="This is no longer in the gallery">
      <Button label="Go back" variant="secondary" onPress={goBack} />
    </MessageState>
  );
}
