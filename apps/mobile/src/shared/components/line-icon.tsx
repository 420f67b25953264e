import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconProps } from './icon';

/** An icon centred on the first line of the text beside it, whose unscaled line height is `size`. */
export function LineIcon(props: IconProps & { size: number }): ReactNode {
  const height = props.size * useWindowDimensions().fontScale;
  return (
    <View style={{ height, justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
  );
}
