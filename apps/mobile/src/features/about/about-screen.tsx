import { spacing } from '@rosemary/tokens';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '../../shared/components/card';
import { StackHeader } from '../../shared/components/headers';
import { HeroCard } from '../../shared/components/hero-card';
import { ListRow } from '../../shared/components/list-row';
import { Screen, ScreenScrollView } from '../../shared/components/screen';
import { SectionTitle } from '../../shared/components/section-title';
import { Text } from '../../shared/components/text';
import { LEGAL_PAGES, openLegalPage } from './legal-links';
import { SupportSection } from './support-section';

export default function AboutScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="About and help" />
      <ScreenScrollView>
        <HeroCard style={styles.hero}>
          <Text variant="overline" color="heroAccent">
            Version {Constants.expoConfig?.version}
          </Text>
          <Text role="heading" variant="display" color="onHero">
            Rosemary
          </Text>
          <Text color="onHero">A place to keep a life’s story.</Text>
        </HeroCard>
        <SupportSection />
        <SectionTitle title="The small print" />
        <ListCard>
          {LEGAL_PAGES.map(({ path, ...row }) => (
            <ListRow key={path} {...row} onPress={() => openLegalPage(path)} />
          ))}
          <ListRow
            label="Open-source licences"
            icon="info"
            onPress={() => router.navigate('/about/licenses')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { paddingVertical: spacing.xxl, gap: spacing.sm } });
