import { motion } from '@rosemary/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Arch, type ArchProps } from './arch';
import { getInitialBackground, Initial } from './initial';

interface PortraitProps extends ArchProps {
  name: string;
  uri?: string;
  blurhash?: string | null;
}

/** An arched photo beside the name, so screen readers skip it. The initial is its fallback. */
export function Portrait({ name, uri, blurhash, ...archProps }: PortraitProps): ReactNode {
  return (
    <Arch {...archProps} backgroundColor={getInitialBackground(name)}>
      <Initial name={name} fontSize={archProps.width * 0.45} />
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
