import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { parseSlug } from '../../features/memorials/memorial-link';
import { createSlugQueryOptions } from '../../features/memorials/memorial-queries';
import { MemorialFallback } from './memorial-fallback';
import { MemorialView } from './memorial-view';

/** The screen behind a scanned code or an app link. */
export default function MemorialLinkScreen(): ReactNode {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  const query = useQuery(createSlugQueryOptions(parseSlug(slug) ?? slug));
  if (!query.data) return <MemorialFallback error={query.error} onRetry={query.refetch} />;
  return <MemorialView key={query.data} memorialId={query.data} />;
}
