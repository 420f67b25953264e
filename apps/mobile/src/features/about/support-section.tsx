import { spacing } from '@rosemary/tokens';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { callApi } from '../../infrastructure/api/client';
import { ListCard } from '../../shared/components/card';
import { ListRow } from '../../shared/components/list-row';
import { SectionTitle } from '../../shared/components/section-title';
import { RowsSkeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { showToast } from '../../shared/feedback/feedback';
import { ErrorNotice } from '../requests/error-notice';
import { runAction } from '../requests/run-action';

async function composeEmail(address: string): Promise<void> {
  try {
    await Linking.openURL(`mailto:${address}`);
  } catch {
    await setStringAsync(address);
    showToast('This phone has no mail app, so we copied the address');
  }
}

export function SupportSection(): ReactNode {
  return (
    <>
      <SectionTitle title="If you need help" />
      <OperatorDetails />
    </>
  );
}

function OperatorDetails(): ReactNode {
  const {
    data: operator,
    error,
    refetch,
  } = useQuery({
    queryKey: ['operator'],
    queryFn: () => callApi((api) => api.GET('/operator')),
  });
  if (!operator) {
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={1} />;
  }
  return (
    <>
      <ListCard>
        <ListRow
          label="Write to us"
          detail={operator.supportEmail}
          icon="mail"
          trailing={null}
          onPress={() => runAction(() => composeEmail(operator.supportEmail))}
        />
      </ListCard>
      <Text selectable variant="caption" color="textSecondary" isCentered style={styles.address}>
        {`${operator.name}\n${operator.address}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ address: { marginTop: spacing.sm } });
