import type { ReactNode } from 'react';

import { Notice } from '../../shared/components/notice';
import { formatCount } from '../../shared/formatting/text';

export function PlaqueWarning({ plaqueCount }: { plaqueCount: number }): ReactNode {
  if (plaqueCount === 0) return null;
  return (
    <Notice
      tone="danger"
      icon="qrCode"
      message={`${formatCount(plaqueCount, 'ordered plaque')} will stop working. If engraving hasn’t begun on an order, it is cancelled for good and refunded in full.`}
    />
  );
}
