import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '../../shared/components/notice';
import type { MemorialListItem } from '../memorials/memorial';
import { openMediaStep } from './media-navigation';
import { formatFileCount } from './quota-messages';
import { useUnsentUploads } from './use-unsent-uploads';

/** For Home, because an upload can fail long after the user has left the editor. */
export function UnsentUploadNotices({ memorials }: { memorials: MemorialListItem[] }): ReactNode {
  const { groups, orphanedUploads } = useUnsentUploads(memorials);
  return (
    <>
      {groups.map(({ memorial, uploads }) => (
        <Notice
          key={memorial.id}
          icon="library"
          message={`This phone has ${formatFileCount(uploads)} still to add for ${memorial.fullName}.`}
          action={{ label: 'Review', onPress: () => openMediaStep(memorial.id) }}
        />
      ))}
      {orphanedUploads.length > 0 && (
        <Notice
          icon="library"
          message={`This phone has ${formatFileCount(orphanedUploads)} for a memorial that you can no longer add to.`}
          action={{ label: 'Save or remove', onPress: () => router.navigate('/unsent-files') }}
        />
      )}
    </>
  );
}
