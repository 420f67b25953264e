import type { ReactNode } from 'react';

import { PendingCountBadge } from '../../features/comments/pending-count';
import { useMemorialList } from '../../features/memorials/memorial-queries';
import { MemorialRow } from '../../features/memorials/memorial-row';
import { Badge } from '../../shared/components/badge';
import { ListCard } from '../../shared/components/card';
import { SectionTitle } from '../../shared/components/section-title';

export function InvitedMemorials(): ReactNode {
  const memorials = useMemorialList().data?.filter(({ role }) => role !== 'owner') ?? [];
  if (memorials.length === 0) return null;
  return (
    <>
      <SectionTitle title="Invited memorials" />
      <ListCard>
        {memorials.map((memorial) => (
          <MemorialRow key={memorial.id} memorial={memorial}>
            {memorial.role === 'editor' && <Badge label="Editor" icon="edit" />}
            <PendingCountBadge count={memorial.pendingCommentCount} />
          </MemorialRow>
        ))}
      </ListCard>
    </>
  );
}
