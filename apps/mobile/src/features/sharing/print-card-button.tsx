import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { showDialog } from '../../shared/feedback/feedback';
import { openPrintableCard } from '../exports/export-queries';
import { runAction } from '../requests/run-action';

export function PrintCardButton({ memorialId }: { memorialId: string }): ReactNode {
  async function printCard(): Promise<void> {
    const paperSize = await showDialog({
      title: 'Print a card',
      message:
        'One page with their photo, name, dates and QR code, for the funeral or until a plaque arrives. Choose your paper.',
      choices: [
        { label: 'A4', value: 'a4', variant: 'secondary' },
        { label: 'US Letter', value: 'letter', variant: 'secondary' },
      ],
    });
    if (paperSize) await openPrintableCard(memorialId, paperSize);
  }

  return (
    <Button label="Print a card" icon="print" variant="text" onPress={() => runAction(printCard)} />
  );
}
