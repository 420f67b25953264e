import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';
import { ListCard } from '../../shared/components/card';
import { StackHeader } from '../../shared/components/headers';
import { InfoRow } from '../../shared/components/info-row';
import { Notice } from '../../shared/components/notice';
import { Screen, ScreenFooter, ScreenScrollView } from '../../shared/components/screen';
import { SectionTitle } from '../../shared/components/section-title';
import { Text } from '../../shared/components/text';
import { showToast } from '../../shared/feedback/feedback';
import { formatFileSize } from '../../shared/formatting/file-size';
import { formatCount } from '../../shared/formatting/text';
import { AccountGate } from '../accounts/account-gate';
import type { MemorialDetail } from '../memorials/memorial';
import { BannerScreenSkeleton, MemorialBanner } from '../memorials/memorial-banner';
import { MemorialQueryView } from '../memorials/memorial-query-view';
import { QueryView } from '../requests/query-view';
import { runAction } from '../requests/run-action';
import { downloadExport, mailExportLink, useExportSize } from './export-queries';

const LARGE_ARCHIVE_BYTES = 200_000_000;

export default function ExportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <StackHeader title="Download a copy" />
      <AccountGate>
        {(user) => (
          <MemorialQueryView memorialId={id} skeleton={<BannerScreenSkeleton />}>
            {(memorial) => <ExportContent memorial={memorial} email={user.email} />}
          </MemorialQueryView>
        )}
      </AccountGate>
    </Screen>
  );
}

function ExportContent({
  memorial,
  email,
}: {
  memorial: MemorialDetail;
  email: string;
}): ReactNode {
  const sizeQuery = useExportSize(memorial.id);

  async function sendLink(): Promise<void> {
    await mailExportLink(memorial.id);
    showToast(`The link is on its way to ${email}. It lasts 7 days.`);
  }

  return (
    <QueryView query={sizeQuery} skeleton={<BannerScreenSkeleton />}>
      {({ bytes }) => (
        <>
          <ScreenScrollView>
            <MemorialBanner memorial={memorial} />
            <SectionTitle title="Yours to keep" />
            <Text color="textSecondary">
              The whole memorial, to open on any computer without Rosemary.
            </Text>
            {bytes >= LARGE_ARCHIVE_BYTES && (
              <Notice message="This is a large file. Use Wi-Fi, or email yourself the link and open it on a computer." />
            )}
            <ArchiveSummary memorial={memorial} bytes={bytes} />
          </ScreenScrollView>
          <ScreenFooter>
            <ButtonRow>
              <Button
                label="Email a link"
                variant="secondary"
                onPress={() => runAction(sendLink)}
              />
              <Button
                label="Download"
                icon="download"
                onPress={() => runAction(() => downloadExport(memorial.id))}
              />
            </ButtonRow>
          </ScreenFooter>
        </>
      )}
    </QueryView>
  );
}

/** Lists the non-zero counts, such as "2 photos, 1 video"; `undefined` if there are none. */
function formatCounts(countByNoun: Record<string, number>): string | undefined {
  const counts = Object.entries(countByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return counts.length > 0 ? counts.join(', ') : undefined;
}

function ArchiveSummary({
  memorial,
  bytes,
}: {
  memorial: MemorialDetail;
  bytes: number;
}): ReactNode {
  const { mediaCounts, timelineEvents, commentCount, photo } = memorial;
  const mediaSummary = formatCounts({
    portrait: photo ? 1 : 0,
    photo: mediaCounts.photo,
    video: mediaCounts.video,
    recording: mediaCounts.audio,
  });
  const textSummary = formatCounts({
    'timeline event': timelineEvents.length,
    tribute: commentCount,
  });
  return (
    <ListCard>
      <InfoRow icon="document" label="Their story, word for word" detail={textSummary} />
      {mediaSummary !== undefined && (
        <InfoRow icon="library" label="Every original, at full quality" detail={mediaSummary} />
      )}
      <InfoRow icon="qrCode" label="The QR code" />
      <InfoRow
        icon="download"
        label={`One ZIP file of ${formatFileSize(bytes)}`}
        detail="Unpack it, then open index.html. It needs no internet connection."
      />
    </ListCard>
  );
}
