import { fontFamilies, radii, spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';
import { Screen } from '../../shared/components/screen';
import { Sprig, SprigWatermark } from '../../shared/components/sprig';
import { Text } from '../../shared/components/text';
import { createStyleHook } from '../../shared/theme/theme';

const MAX_HEADLINE_SIZE = 46;
const HEADLINE_SIZE_PER_WIDTH = 0.116;

export default function WelcomeScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const fontSize = Math.min(MAX_HEADLINE_SIZE, width * HEADLINE_SIZE_PER_WIDTH);
  const headlineSize = { fontSize, lineHeight: fontSize * 1.12 };
  return (
    <Screen hasDarkTop>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <SprigWatermark height={480} rotation={-21} style={styles.watermark} />
          <View style={styles.wordmark}>
            <Sprig height={34} color="heroAccent" />
            <Text variant="title" color="onHero" style={styles.name}>
              Rosemary
            </Text>
          </View>
          <Text role="heading" variant="display" color="onHero" style={headlineSize}>
            {'Every life\nhas a story.\n'}
            <Text variant="display" color="heroAccent" style={[headlineSize, styles.italic]}>
              Keep theirs close.
            </Text>
          </Text>
        </View>
        <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.md }]}>
          <Text color="textSecondary" style={styles.summary}>
            Gather their photos, voice and story in one place, and link it to an engraved plaque.
          </Text>
          <Button label="Create an account" onPress={() => router.navigate('/sign-up')} />
          <Button label="Sign in" variant="secondary" onPress={() => router.navigate('/sign-in')} />
          <ButtonRow>
            <Button
              label="Scan a plaque"
              icon="scan"
              variant="text"
              onPress={() => router.navigate('/scan')}
              style={styles.textButton}
            />
            <Button
              label="Search"
              icon="search"
              variant="text"
              onPress={() => router.navigate('/search')}
              style={styles.textButton}
            />
          </ButtonRow>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  statusBarBackground: { backgroundColor: colors.hero },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
    justifyContent: 'space-between',
    gap: spacing.xl,
    borderBottomLeftRadius: radii.hero * 2,
    borderBottomRightRadius: radii.small,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  watermark: { top: -12, right: -70 },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { marginTop: spacing.sm },
  italic: { fontFamily: fontFamilies.serifItalic },
  actions: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xxl, gap: spacing.md },
  textButton: { paddingHorizontal: spacing.xs },
  summary: { marginBottom: spacing.lg, fontSize: 17, lineHeight: 25 },
}));
