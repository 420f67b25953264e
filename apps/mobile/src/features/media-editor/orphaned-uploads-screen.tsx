import { spacing } from '@rosemary/tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { PageTitle, StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Screen, useContentPadding } from '../../shared/components/screen';
import { Skeleton, TitleSkeleton } from '../../shared/components/skeleton';
import { goBack } from '../../shared/navigation';
import { AccountGate } from '../accounts/account-gate';
import { TILE_GAP } from '../media/media-thumbnail';
import type { MemorialListItem } from '../memorials/memorial';
import { useMemorialList } from '../memorials/memorial-queries';
import { QueryView } from '../requests/query-view';
import { COLUMN_COUNT } from './tile-drag';
import { showOrphanedUploadDialog } from './upload-dialogs';
import { UploadTile } from './upload-tile';
import { useUnsentUploads } from './use-unsent-uploads';

/** Lists the unsent files that no media step can show, so that the user can save or remove them. */
export default function OrphanedUploadsScreen(): ReactNode {
  const listQuery = useMemorialList();
  const skeleton = (
    <>
      <TitleSkeleton />
      <Skeleton height={16} />
      <Skeleton width="60%" height={16} />
      <Skeleton height={114} />
    </>
  );
  return (
    <Screen>
      <StackHeader />
      <AccountGate>
        {() => (
          <QueryView query={listQuery} skeleton={skeleton}>
            {(memorials) => <OrphanedUploadGrid memorials={memorials} />}
          </QueryView>
        )}
      </AccountGate>
    </Screen>
  );
}

function OrphanedUploadGrid({ memorials }: { memorials: MemorialListItem[] }): ReactNode {
  const padding = useContentPadding();
  const { orphanedUploads } = useUnsentUploads(memorials);
  if (orphanedUploads.length === 0) {
    return (
      <MessageState icon="library" title="Nothing left to save or remove">
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </MessageState>
    );
  }
  return (
    <FlashList
      data={orphanedUploads}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ fileKey }) => fileKey}
      renderItem={({ item: upload }) => (
        <View style={styles.cell}>
          <UploadTile
            upload={upload}
            fixedStatus={{ label: upload.isCaptured ? 'Only copy' : 'Not added' }}
            onPress={() => showOrphanedUploadDialog(upload, orphanedUploads)}
          />
        </View>
      )}
      ListHeaderComponent={
        <PageTitle
          overline="Not added"
          title="Still on this phone"
          description="Their memorial was deleted, or you can no longer add to it. Tap one to save or remove it."
        />
      }
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xl },
  cell: { aspectRatio: 1, padding: TILE_GAP / 2 },
});
