import { spacing } from '@rosemary/tokens';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../infrastructure/connectivity';
import { Icon } from '../../shared/components/icon';
import { Notice } from '../../shared/components/notice';
import { Text } from '../../shared/components/text';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { createStyleHook } from '../../shared/theme/theme';

// The banner does not scroll, so it must leave most of the screen to the content.
const MAX_BANNER_TEXT_SCALE = 1.4;

export function useOfflineMessage(): string {
  const cause = useIsOnline() ? 'We can’t connect.' : 'You’re offline.';
  return `${cause} You can keep reading, but changes need a connection.`;
}

export function OfflineNotice(): ReactNode {
  const message = useOfflineMessage();
  useAnnouncement(useIsFocused() ? message : undefined);
  return <Notice icon="offline" message={message} />;
}

/** Spans the screen. It remounts with each tab, so its screen makes the announcement. */
export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon name="offline" size={20} color="accentText" />
      <Text
        variant="caption"
        color="accentText"
        maxFontSizeMultiplier={MAX_BANNER_TEXT_SCALE}
        style={styles.message}
      >
        {useOfflineMessage()}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.accentMuted,
  },
  message: { flex: 1 },
}));
