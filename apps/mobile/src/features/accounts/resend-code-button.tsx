import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { showToast } from '../../shared/feedback/feedback';
import { runAction } from '../requests/run-action';
import { NEW_CODE_MESSAGE } from './verification-code';

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<unknown> }): ReactNode {
  async function resendCode(): Promise<void> {
    await sendCode();
    showToast(NEW_CODE_MESSAGE);
  }
  return (
    <Button label="Send a new code" variant="secondary" onPress={() => runAction(resendCode)} />
  );
}
