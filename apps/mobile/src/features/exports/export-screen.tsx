import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';
import { StackHeader } from '../../shared/components/headers';
import { Notice } from '../../shared/components/notice';
import { Screen, ScreenFooter, ScreenScrollView } from '../../shared/components/screen';
import { SectionTitle } from '../../shared/components/section-title';
import { Text } from '../../shared/components/text';
import { showToast } from '../../shared/feedback/feedback';
import { AccountGate } from '../accounts/account-gate';
import type { MemorialDetail } from '../memorials/memorial';
import { BannerScreenSkeleton, MemorialBanner } from '../memorials/memorial-banner';
import { MemorialQueryView } from '../memorials/memorial-query-view';
import { QueryView } from '../requests/query-view';
import { runAction } from '../requests/run-action';
import { ArchiveSummary } from './archive-summary';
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
