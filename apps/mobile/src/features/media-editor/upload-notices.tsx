import type { ComponentProps, ReactNode } from 'react';

import { useIsOnline } from '../../infrastructure/connectivity';
import { Notice } from '../../shared/components/notice';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { useQuota } from '../media/media-queries';
import type { MemorialDetail } from '../memorials/memorial';
import { requeueUpload, useMemorialUploads } from '../uploads/upload-store';
import { openPlan } from './media-navigation';
import { explainQuotaBlock, formatFileCount } from './quota-messages';
import { canRetryUpload, describeFailure } from './upload-dialogs';

function AnnouncedNotice(props: ComponentProps<typeof Notice>): ReactNode {
  useAnnouncement(props.message);
  return <Notice {...props} />;
}

/** States why uploads are not advancing: no connection, the quota, or a failure. */
export function UploadNotices({ memorial }: { memorial: MemorialDetail }): ReactNode {
  const isOnline = useIsOnline();
  const uploads = useMemorialUploads(memorial.id);
  const queuedUploads = uploads.filter(({ status }) => status === 'queued');
  const blockedUploads = uploads.filter(({ status }) => status === 'blocked');
  const failedUploads = uploads.filter(({ status }) => status === 'failed');
  const retryableUploads = failedUploads.filter(canRetryUpload);
  const causes = new Set(failedUploads.map(({ failure }) => failure && describeFailure(failure)));
  const block = explainQuotaBlock(memorial, useQuota(memorial.id).data, blockedUploads);
  const retryAction = {
    label: retryableUploads.length > 1 ? 'Retry all' : 'Retry',
    onPress: () => retryableUploads.forEach(requeueUpload),
  };

  return (
    <>
      {!isOnline && queuedUploads.length > 0 && (
        <AnnouncedNotice
          tone="neutral"
          icon="offline"
          message={`${formatFileCount(queuedUploads)} will be added when you are back online.`}
        />
      )}
      {blockedUploads.length > 0 && (
        <AnnouncedNotice
          message={block.message}
          action={block.canUpgrade ? { label: 'Upgrade', onPress: openPlan } : undefined}
        />
      )}
      {failedUploads.length > 0 && (
        <AnnouncedNotice
          tone="danger"
          icon="error"
          message={[`${formatFileCount(failedUploads)} couldn’t be added.`, ...causes].join(' ')}
          action={retryableUploads.length > 0 ? retryAction : undefined}
        />
      )}
    </>
  );
}
