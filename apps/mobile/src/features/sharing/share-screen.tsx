import { sizes, spacing } from '@rosemary/tokens';
import { setStringAsync } from 'expo-clipboard';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { Share, StyleSheet, type ViewInstance } from 'react-native';

import { getServices } from '../../infrastructure/services';
import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';
import { Card } from '../../shared/components/card';
import { StackHeader } from '../../shared/components/headers';
import { heroCorners } from '../../shared/components/hero-card';
import { IconButton } from '../../shared/components/icon-button';
import { Notice } from '../../shared/components/notice';
import { Screen, ScreenFooter, ScreenScrollView } from '../../shared/components/screen';
import { PortraitSkeleton, Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { showActionSheet, showToast } from '../../shared/feedback/feedback';
import { playSuccessHaptic } from '../../shared/haptics';
import { obtainPermission } from '../../shared/permissions';
import type { MemorialDetail } from '../memorials/memorial';
import { buildMemorialLink } from '../memorials/memorial-link';
import { MemorialQueryView } from '../memorials/memorial-query-view';
import { runAction } from '../requests/run-action';
import { PrintCardButton } from './print-card-button';
import { QrCard } from './qr-card';

export default function ShareScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const skeleton = (
    <>
      <Card style={[heroCorners, styles.skeletonCard]}>
        <PortraitSkeleton width={72} />
        <Skeleton width={140} height={28} />
        <Skeleton width={200} height={200} />
        <Skeleton width={130} height={16} />
      </Card>
      <Skeleton height={sizes.control} />
    </>
  );
  return (
    <Screen>
      <StackHeader title="Share QR" leadingIcon="close" />
      <MemorialQueryView memorialId={id} skeleton={skeleton}>
        {(memorial) => <ShareContent memorial={memorial} />}
      </MemorialQueryView>
    </Screen>
  );
}

function ShareContent({ memorial }: { memorial: MemorialDetail }): ReactNode {
  const { fileSharing } = getServices();
  const card = useRef<ViewInstance>(null);
  const link = buildMemorialLink(memorial.qrSlug);

  async function copyLink(): Promise<void> {
    await setStringAsync(link);
    showToast('Link copied');
  }

  async function shareImage(): Promise<void> {
    if (!card.current) return;
    await fileSharing.shareFile(await fileSharing.captureView(card.current), 'image/png');
  }

  async function saveImage(): Promise<void> {
    const isGranted = await obtainPermission(fileSharing.requestSavePermission, {
      title: 'Rosemary can’t add to your photos',
      message: 'Allow it in Settings, or use Share to send the image to yourself.',
    });
    if (!isGranted || !card.current) return;
    await fileSharing.saveImage(await fileSharing.captureView(card.current));
    playSuccessHaptic();
    showToast('Saved to your photos');
  }

  function showShareOptions(): void {
    const message = `In loving memory of ${memorial.fullName}\n${link}`;
    showActionSheet({
      title: 'Share',
      actions: [
        {
          label: 'Send the link',
          detail: 'For messages and email',
          icon: 'share',
          onPress: () => runAction(() => Share.share({ message })),
        },
        {
          label: 'Send the QR image',
          detail: 'For printing',
          icon: 'qrCode',
          onPress: () => runAction(shareImage),
        },
      ],
    });
  }

  return (
    <>
      <ScreenScrollView>
        {memorial.visibility === 'private' && (
          <Notice
            icon="lock"
            message="Sharing this code gives no access. The memorial is private, so only invited people can open it."
          />
        )}
        <QrCard ref={card} memorial={memorial} />
        <Card style={styles.linkCard}>
          <Text selectable variant="caption" style={styles.link}>
            {link.replace('https://', '')}
          </Text>
          <IconButton
            variant="plain"
            icon="copy"
            label="Copy link"
            onPress={() => runAction(copyLink)}
          />
        </Card>
        <PrintCardButton memorialId={memorial.id} />
      </ScreenScrollView>
      <ScreenFooter>
        <ButtonRow>
          <Button
            label="Save image"
            icon="download"
            variant="secondary"
            onPress={() => runAction(saveImage)}
          />
          <Button label="Share" icon="share" onPress={showShareOptions} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  skeletonCard: { paddingVertical: spacing.xxl, alignItems: 'center', gap: spacing.xxl },
  linkCard: {
    paddingVertical: spacing.xs,
    paddingEnd: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  link: { flex: 1 },
});
