import { spacing } from '@rosemary/tokens';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../shared/components/card';
import { StackHeader } from '../../shared/components/headers';
import { Screen, ScreenScrollView } from '../../shared/components/screen';
import { Text } from '../../shared/components/text';
import { loadLicenseNotices } from './licenses';

export default function LicenseScreen(): ReactNode {
  const { name } = useLocalSearchParams<{ name: string }>();
  const notice = loadLicenseNotices().find((candidate) => candidate.name === name);
  if (!notice) return <Redirect href="/about/licenses" />;
  return (
    <Screen>
      <StackHeader title="Licence" />
      <ScreenScrollView>
        <Card style={styles.card}>
          <Text variant="overline" color="primary">
            {notice.license}
          </Text>
          <Text role="heading" variant="title">
            {notice.name}
          </Text>
          {notice.paragraphs.map((paragraph, index) => (
            <Text key={index} selectable variant="caption" color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
