import { sizes, spacing } from '@rosemary/tokens';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveUrl } from '../../infrastructure/api/client';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { runAction } from '../requests/run-action';

export const LEGAL_PAGES = [
  { label: 'Terms', path: '/terms', icon: 'document' },
  { label: 'Privacy policy', path: '/privacy', icon: 'lock' },
] as const;

export function openLegalPage(path: string): Promise<void> {
  return runAction(() => openBrowserAsync(resolveUrl(path)));
}

export function LegalLinks(): ReactNode {
  return (
    <View style={styles.row}>
      {LEGAL_PAGES.map(({ label, path }) => (
        <Touchable
          key={path}
          role="link"
          style={styles.link}
          onPress={() => void openLegalPage(path)}
        >
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function SignUpTerms(): ReactNode {
  return (
    <View>
      <Text variant="caption" color="textSecondary" isCentered>
        By creating an account, you agree to our terms.
      </Text>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
