import { fixedColors, radii, spacing } from '@rosemary/tokens';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsInForeground } from '../../infrastructure/connectivity';
import { getServices } from '../../infrastructure/services';
import { Button } from '../../shared/components/button';
import { IconButton } from '../../shared/components/icon-button';
import { Screen } from '../../shared/components/screen';
import { Text } from '../../shared/components/text';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { goBack } from '../../shared/navigation';
import { FrameScrim } from './frame-scrim';
import { FOREIGN_CODE_MESSAGE, useScanHandler } from './use-scan-handler';

// The title and the hint surround the frame, and cannot scroll.
const MAX_TEXT_SCALE = 1.4;

export function Viewfinder({ onError }: { onError: () => void }): ReactNode {
  const { View: CameraView } = getServices().qrCamera;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const { handleScan, isForeignCode } = useScanHandler();
  useAnnouncement(isForeignCode ? FOREIGN_CODE_MESSAGE : undefined);

  const frameSize = Math.min(width * 0.62, height * 0.34);
  return (
    <Screen hasDarkTop>
      <View style={styles.viewfinder}>
        {isFocused && isInForeground && (
          <CameraView isTorchOn={isTorchOn} onScan={handleScan} onError={onError} />
        )}
        {frame && <FrameScrim frame={frame} cornerRadius={radii.hero} />}
        <View style={[styles.upperArea, { paddingTop: insets.top + spacing.sm }]}>
          <View style={styles.bar}>
            <IconButton variant="hero" icon="close" label="Close" onPress={goBack} />
            <Text
              role="heading"
              variant="heading"
              color="onHero"
              isCentered
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={styles.title}
            >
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
        <View
          onLayout={(event) => setFrame(event.nativeEvent.layout)}
          style={[styles.frame, { width: frameSize, height: frameSize }]}
        />
        <View style={[styles.lowerArea, { paddingBottom: insets.bottom + spacing.md }]}>
          <View style={styles.hint}>
            {isForeignCode && (
              <Text
                role="alert"
                variant="title"
                color="heroAccent"
                isCentered
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
              >
                {FOREIGN_CODE_MESSAGE}
              </Text>
            )}
            <Text color="onHero" isCentered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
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

const styles = StyleSheet.create({
  viewfinder: { flex: 1, backgroundColor: fixedColors.mediaBackground, overflow: 'hidden' },
  upperArea: { flex: 4, paddingHorizontal: spacing.lg },
  bar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  frame: { alignSelf: 'center' },
  lowerArea: { flex: 6, paddingHorizontal: spacing.screen },
  hint: { flex: 1, justifyContent: 'center', gap: spacing.xs },
});
