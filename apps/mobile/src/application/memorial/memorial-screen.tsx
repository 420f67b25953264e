import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MemorialView } from './memorial-view';

export default function MemorialScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemorialView key={id} memorialId={id} />;
}
