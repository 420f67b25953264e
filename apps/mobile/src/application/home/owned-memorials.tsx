import { fixedColors, spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { openWithVerifiedUser } from '../../features/accounts/auth-navigation';
import { PendingCountBadge } from '../../features/comments/pending-count';
import { formatLifeYears, type MemorialListItem } from '../../features/memorials/memorial';
import { MemorialPortrait } from '../../features/memorials/memorial-portrait';
import { MemorialRow } from '../../features/memorials/memorial-row';
import { Arch } from '../../shared/components/arch';
import { Badge } from '../../shared/components/badge';
import { Button } from '../../shared/components/button';
import { ListCard } from '../../shared/components/card';
import { HeroCard } from '../../shared/components/hero-card';
import { Sprig } from '../../shared/components/sprig';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatCount } from '../../shared/formatting/text';

// With less width beside the portrait, the name goes below it instead of breaking inside a word.
const MIN_NAME_WIDTH = 150;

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

function FirstMemorialCard(): ReactNode {
  return (
    <HeroCard hasWatermark={false}>
      <View style={styles.invitation}>
        <Arch width={120} isFramed backgroundColor={fixedColors.heroOverlay}>
          <Sprig height={96} color="heroAccent" />
        </Arch>
        <Text
          role="heading"
          variant="title"
          color="onHero"
          isCentered
          style={styles.invitationTitle}
        >
          Create your first memorial
        </Text>
        <Text color="onHero" isCentered>
          {'Start with a name and two dates.\nThe rest can wait until you’re ready.'}
        </Text>
      </View>
      <Button label="Begin" variant="hero" onPress={() => openWithVerifiedUser('/memorials/new')} />
    </HeroCard>
  );
}

function FeaturedMemorialCard({ memorial }: { memorial: MemorialListItem }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const openMemorial = (): void => router.navigate(`/memorials/${memorial.id}`);
  return (
    <HeroCard>
      <Touchable onPress={openMemorial} style={styles.summary}>
        <MemorialPortrait memorial={memorial} width={96} isFramed />
        <View style={[styles.summaryText, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <Text variant="title" color="onHero" numberOfLines={3} style={styles.name}>
            {memorial.fullName}
          </Text>
          <Text variant="numeric" color="onHero">
            {formatLifeYears(memorial)}
          </Text>
          <Text variant="caption" color="onHero" style={styles.status}>
            {memorial.visibility === 'public' ? 'Public' : 'Private'}
            {memorial.photoCount > 0 && ` · ${formatCount(memorial.photoCount, 'photo')}`}
          </Text>
        </View>
      </Touchable>
      {memorial.pendingCommentCount ? (
        <Button
          label={`${formatCount(memorial.pendingCommentCount, 'tribute')} to review`}
          variant="hero"
          onPress={() => router.navigate(`/memorials/${memorial.id}/moderation`)}
        />
      ) : (
        <Button label="Open memorial" variant="hero" onPress={openMemorial} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  invitation: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    alignItems: 'center',
    gap: spacing.sm,
  },
  invitationTitle: { marginTop: spacing.lg, maxWidth: 260, fontSize: 28, lineHeight: 32 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  summaryText: { flexGrow: 1, flexShrink: 1 },
  name: { fontSize: 28, lineHeight: 32 },
  status: { marginTop: spacing.sm },
});
