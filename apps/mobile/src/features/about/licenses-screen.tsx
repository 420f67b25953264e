import { spacing } from '@rosemary/tokens';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageTitle, StackHeader } from '../../shared/components/headers';
import { ListCardSegment } from '../../shared/components/list-card-segment';
import { ListRow } from '../../shared/components/list-row';
import { Screen, useContentPadding } from '../../shared/components/screen';
import { loadLicenseNotices } from './licenses';

export default function LicensesScreen(): ReactNode {
  const padding = useContentPadding();
  const [notices] = useState(loadLicenseNotices);
  return (
    <Screen>
      <StackHeader />
      <FlashList
        data={notices}
        keyExtractor={({ name }) => name}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle
              overline="With thanks"
              title="Licences"
              description="Rosemary is made with these typefaces and open-source libraries."
            />
          </View>
        }
        renderItem={({ item: { name, license }, index }) => (
          <ListCardSegment index={index} rowCount={notices.length}>
            <ListRow
              label={name}
              detail={license}
              onPress={() => router.navigate({ pathname: '/about/license', params: { name } })}
            />
          </ListCardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.xl } });
