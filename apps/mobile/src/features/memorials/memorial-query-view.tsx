import type { ReactNode } from 'react';

import { QueryView } from '../requests/query-view';
import type { MemorialDetail } from './memorial';
import { MemorialErrorState } from './memorial-error-state';
import { isAccessRefusal } from './memorial-errors';
import { useMemorial } from './memorial-queries';

interface MemorialQueryViewProps {
  memorialId: string;
  skeleton: ReactNode;
  children: (memorial: MemorialDetail) => ReactNode;
}

/** The body of a screen about one memorial, with its loading, refusal and error states. */
export function MemorialQueryView({ memorialId, ...props }: MemorialQueryViewProps): ReactNode {
  const query = useMemorial(memorialId);
  if (isAccessRefusal(query.error)) {
    return <MemorialErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <QueryView query={query} {...props} />;
}
