import { fixedColors, motion } from '@rosemary/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/theme';
import { Arch, type ArchProps } from './arch';
import { getInitialBackground, Initial } from './initial';
import { Sprig } from './sprig';

interface PortraitProps extends ArchProps {
  name: string;
  uri?: string;
  blurhash?: string | null;
}

/**
 * An arched photo beside the name, so screen readers skip it. Its fallback is the initial, or with
 * `isFramed` the sprig, as on the memorial's web page.
 */
export function Portrait({ name, uri, blurhash, ...archProps }: PortraitProps): ReactNode {
  const colors = useColors();
  const { width, isFramed } = archProps;
  return (
    <Arch {...archProps} backgroundColor={isFramed ? colors.hero : getInitialBackground(name)}>
      {isFramed ? (
        <View style={[StyleSheet.absoluteFill, styles.sprig]}>
          <Sprig height={width * 0.7} color="heroAccent" />
        </View>
      ) : (
        <Initial name={name} fontSize={width * 0.45} />
      )}
      {uri !== undefined && (
        <Image
          accessible={false}
          accessibilityLabel=""
          source={{ uri }}
          placeholder={blurhash ? { blurhash } : undefined}
          recyclingKey={uri}
          cachePolicy="memory-disk"
          transition={motion.fast}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Arch>
  );
}

const styles = StyleSheet.create({
  sprig: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.heroOverlay,
  },
});
