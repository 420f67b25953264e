import { spacing } from '@rosemary/tokens';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { callApi } from '../../infrastructure/api/client';
import { describeError } from '../../infrastructure/api/error-messages';
import { ListCard } from '../../shared/components/card';
import { ListRow } from '../../shared/components/list-row';
import { Notice } from '../../shared/components/notice';
import { SectionTitle } from '../../shared/components/section-title';
import { Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { showToast } from '../../shared/feedback/feedback';
import { runAction } from '../requests/run-action';

async function composeEmail(address: string): Promise<void> {
  try {
    await Linking.openURL(`mailto:${address}`);
  } catch {
    await setStringAsync(address);
    showToast('This phone has no mail app, so we copied the address.');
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
    if (!error) return <Skeleton height={70} />;
    return (
      <Notice
        icon="error"
        message={describeError(error)}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  return (
    <>
      <ListCard>
        <ListRow
          label="Write to us"
          detail={operator.supportEmail}
          icon="mail"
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
