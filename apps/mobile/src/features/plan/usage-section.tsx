import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../infrastructure/api/types';
import { Card } from '../../shared/components/card';
import { Notice } from '../../shared/components/notice';
import { SectionTitle } from '../../shared/components/section-title';
import { RowsSkeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { QuotaMeter } from '../media/quota-meter';
import { MemorialPortrait } from '../memorials/memorial-portrait';
import { ErrorNotice } from '../requests/error-notice';
import { useUsage } from './plan-queries';

export function UsageSection(): ReactNode {
  return (
    <>
      <SectionTitle title="What you’re using" />
      <UsageList />
    </>
  );
}

function UsageList(): ReactNode {
  const { data: items, error, refetch } = useUsage();
  if (items?.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="library"
        message="Once you create a memorial, you’ll see here how much room it has left."
      />
    );
  }
  if (items) return items.map((item) => <UsageCard key={item.memorial.id} {...item} />);
  if (!error) return <RowsSkeleton rowCount={2} hasPortraits />;
  return <ErrorNotice error={error} onRetry={refetch} />;
}

function UsageCard({ memorial, quota }: Schemas['MemorialUsage']): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <MemorialPortrait memorial={memorial} width={32} />
        <Text variant="heading" style={styles.name}>
          {memorial.fullName}
        </Text>
      </View>
      <QuotaMeter quota={quota} />
      {quota.isOverLimit && (
        <Notice message="Everything here stays. To add more, upgrade or bring this memorial within the free allowance." />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
});
