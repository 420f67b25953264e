import { fixedColors } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function getInitialBackground(name: string): string {
  const backgrounds = fixedColors.initialBackgrounds;
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return backgrounds[codeSum % backgrounds.length] ?? backgrounds[0];
}

export function Initial({ name, fontSize }: { name: string; fontSize: number }): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      variant="title"
      color="onHero"
      // Newsreader's capitals sit above the centre of the line.
      style={{ fontSize, lineHeight: fontSize * 1.2, marginTop: fontSize * 0.2 }}
    >
      {Array.from(name.trim())[0]?.toUpperCase()}
    </Text>
  );
}

/** The round mark of a living person. Memorials use `Portrait`. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: getInitialBackground(name),
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Initial name={name} fontSize={size / 2} />
    </View>
  );
}
