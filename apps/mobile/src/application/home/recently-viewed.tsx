import type { ReactNode } from 'react';

import type { MemorialSummary } from '../../features/memorials/memorial';
import { MemorialRow } from '../../features/memorials/memorial-row';
import { evictMemorial } from '../../features/offline/memorial-cache';
import { Button } from '../../shared/components/button';
import { ListCard } from '../../shared/components/card';
import { SectionTitle } from '../../shared/components/section-title';
import { confirmAction } from '../../shared/feedback/feedback';

export function RecentlyViewed({ memorials }: { memorials: MemorialSummary[] }): ReactNode {
  async function confirmClearing(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Clear recently viewed?',
      message:
        'Only the copies on this phone are removed. You’ll need a connection to open these memorials again.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) memorials.forEach(({ id }) => evictMemorial(id));
  }

  if (memorials.length === 0) return null;
  return (
    <>
      <SectionTitle title="Recently viewed" />
      <ListCard>
        {memorials.map((memorial) => (
          <MemorialRow key={memorial.id} memorial={memorial} />
        ))}
      </ListCard>
      <Button
        label="Clear this list"
        accessibilityLabel="Clear this list of recently viewed memorials"
        variant="text"
        onPress={() => void confirmClearing()}
      />
    </>
  );
}
