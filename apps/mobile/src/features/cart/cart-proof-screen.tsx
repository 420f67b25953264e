import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProofViewer } from '../plaques/proof-viewer';
import { useCart } from './cart-queries';

export default function CartProofScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProofViewer query={useCart()} itemId={id} />;
}
