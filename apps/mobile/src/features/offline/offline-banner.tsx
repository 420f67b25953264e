import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../infrastructure/connectivity';
import { Notice } from '../../shared/components/notice';
import { createStyleHook } from '../../shared/theme/theme';

export function OfflineNotice(): ReactNode {
  const cause = useIsOnline() ? 'We can’t reach Rosemary.' : 'You’re offline.';
  return (
    <Notice
      icon="offline"
      message={`${cause} You can keep reading, but changes need a connection.`}
    />
  );
}

/** `OfflineNotice` from one edge of the screen to the other. */
export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <OfflineNotice />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: { paddingHorizontal: spacing.sm, backgroundColor: colors.accentMuted },
}));
