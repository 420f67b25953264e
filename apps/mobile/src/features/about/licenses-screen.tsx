import { spacing } from '@rosemary/tokens';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PageTitle, StackHeader } from '../../shared/components/headers';
import { ListRow } from '../../shared/components/list-row';
import { Screen, useContentPadding } from '../../shared/components/screen';
import { createStyleHook } from '../../shared/theme/theme';
import { loadLicenseNotices } from './licenses';

export default function LicensesScreen(): ReactNode {
  const styles = useStyles();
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
        renderItem={({ item: { name, license } }) => (
          <View style={styles.row}>
            <ListRow
              label={name}
              detail={license}
              onPress={() => router.navigate({ pathname: '/about/license', params: { name } })}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { paddingBottom: spacing.xl },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
}));
