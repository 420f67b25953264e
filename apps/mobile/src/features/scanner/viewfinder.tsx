import { fixedColors, radii, spacing } from '@rosemary/tokens';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsInForeground } from '../../infrastructure/connectivity';
import { getServices } from '../../infrastructure/services';
import { Button } from '../../shared/components/button';
import { IconButton } from '../../shared/components/icon-button';
import { Screen } from '../../shared/components/screen';
import { Text } from '../../shared/components/text';
import { playSuccessHaptic } from '../../shared/haptics';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { goBack } from '../../shared/navigation';
import { createStyleHook } from '../../shared/theme/theme';
import { parseMemorialLink } from '../memorials/memorial-link';

export const FOREIGN_CODE_MESSAGE = 'Not a memorial code';
const FOREIGN_CODE_MESSAGE_DURATION_MS = 3000;
// The hint sits between the frame and the button, and cannot scroll.
const MAX_HINT_SCALE = 1.4;

/** Opens the first memorial code that is scanned. The camera reports a code many times a second. */
function useScanHandler(): { handleScan: (content: string) => void; isForeignCode: boolean } {
  const [isForeignCode, setIsForeignCode] = useState(false);
  const hasOpenedMemorial = useRef(false);
  const messageTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(messageTimer.current), []);

  function handleScan(content: string): void {
    if (hasOpenedMemorial.current) return;
    const slug = parseMemorialLink(content);
    if (slug) {
      hasOpenedMemorial.current = true;
      playSuccessHaptic();
      router.replace(`/m/${slug}`);
      return;
    }
    setIsForeignCode(true);
    clearTimeout(messageTimer.current);
    messageTimer.current = setTimeout(
      () => setIsForeignCode(false),
      FOREIGN_CODE_MESSAGE_DURATION_MS,
    );
  }

  return { handleScan, isForeignCode };
}

export function Viewfinder({ onError }: { onError: () => void }): ReactNode {
  const styles = useStyles();
  const { View: CameraView } = getServices().qrCamera;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { handleScan, isForeignCode } = useScanHandler();
  useAnnouncement(isForeignCode ? FOREIGN_CODE_MESSAGE : undefined);

  const frameSize = Math.min(width * 0.62, height * 0.34);
  // The shadow's spread dims everything outside the frame.
  const boxShadow = `0 0 0 ${height}px ${fixedColors.scrim}`;
  return (
    <Screen hasDarkTop>
      <View style={styles.viewfinder}>
        {isFocused && isInForeground && (
          <CameraView isTorchOn={isTorchOn} onScan={handleScan} onError={onError} />
        )}
        <View style={[styles.upperArea, { paddingTop: insets.top + spacing.sm }]}>
          <View style={styles.bar}>
            <IconButton variant="hero" icon="close" label="Close" onPress={goBack} />
            <Text role="heading" variant="heading" color="onHero" isCentered style={styles.title}>
              Scan a plaque
            </Text>
            <IconButton
              variant={isTorchOn ? 'heroSelected' : 'hero'}
              icon="torch"
              label="Torch"
              role="switch"
              aria-checked={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </View>
        <View style={[styles.frame, { width: frameSize, height: frameSize, boxShadow }]} />
        <View style={[styles.lowerArea, { paddingBottom: insets.bottom + spacing.md }]}>
          <View style={styles.hint}>
            {isForeignCode && (
              <Text
                role="alert"
                variant="title"
                color="heroAccent"
                isCentered
                maxFontSizeMultiplier={MAX_HINT_SCALE}
              >
                {FOREIGN_CODE_MESSAGE}
              </Text>
            )}
            <Text color="onHero" isCentered maxFontSizeMultiplier={MAX_HINT_SCALE}>
              {isForeignCode
                ? 'Try the code on a Rosemary plaque'
                : 'Hold the code inside the frame'}
            </Text>
          </View>
          <Button
            label="Enter the code instead"
            icon="keyboard"
            variant="hero"
            onPress={() => router.replace('/enter-code')}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  viewfinder: { flex: 1, backgroundColor: fixedColors.mediaBackground, overflow: 'hidden' },
  upperArea: { flex: 4, zIndex: 1, paddingHorizontal: spacing.lg },
  bar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  frame: {
    alignSelf: 'center',
    borderWidth: 2,
    borderColor: colors.onHero,
    borderRadius: radii.hero,
  },
  lowerArea: { flex: 6, zIndex: 1, paddingHorizontal: spacing.screen },
  hint: { flex: 1, justifyContent: 'center', gap: spacing.xs },
}));
