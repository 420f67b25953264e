import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProofViewer } from '../plaques/proof-viewer';
import { useOrder } from './order-queries';

export default function OrderProofScreen(): ReactNode {
  const { id, itemId } = useLocalSearchParams<{ id: string; itemId: string }>();
  return <ProofViewer query={useOrder(id)} itemId={itemId} />;
}
