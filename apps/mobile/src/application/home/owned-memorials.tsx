import type { ReactNode } from 'react';

import { PendingCountBadge } from '../../features/comments/pending-count';
import type { MemorialListItem } from '../../features/memorials/memorial';
import { MemorialRow } from '../../features/memorials/memorial-row';
import { Badge } from '../../shared/components/badge';
import { ListCard } from '../../shared/components/card';
import { FeaturedMemorialCard } from './featured-memorial-card';
import { FirstMemorialCard } from './first-memorial-card';

export function OwnedMemorials({ memorials }: { memorials: MemorialListItem[] }): ReactNode {
  const [newestMemorial, ...otherMemorials] = memorials;
  if (!newestMemorial) return <FirstMemorialCard />;
  return (
    <>
      <FeaturedMemorialCard memorial={newestMemorial} />
      {otherMemorials.length > 0 && (
        <ListCard>
          {otherMemorials.map((memorial) => (
            <MemorialRow key={memorial.id} memorial={memorial}>
              {memorial.visibility === 'private' && <Badge label="Private" icon="lock" />}
              <PendingCountBadge count={memorial.pendingCommentCount} />
            </MemorialRow>
          ))}
        </ListCard>
      )}
    </>
  );
}
