import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { showToast } from '../../shared/feedback/feedback';
import { runAction } from '../requests/run-action';

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<unknown> }): ReactNode {
  async function resendCode(): Promise<void> {
    await sendCode();
    showToast('A new code is on its way. Check your junk folder too.');
  }
  return (
    <Button label="Send a new code" variant="secondary" onPress={() => runAction(resendCode)} />
  );
}
