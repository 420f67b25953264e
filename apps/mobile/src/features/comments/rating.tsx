import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../shared/components/text';
import { formatCount } from '../../shared/formatting/text';
import { useColors } from '../../shared/theme/theme';
import type { MemorialDetail } from '../memorials/memorial';

export const RATING_VALUES = [1, 2, 3, 4, 5];
const STAR_PATH = 'M12 2l2.7 7 7.5.4-5.8 4.7 1.9 7.3-6.3-4.1-6.3 4.1 1.9-7.3-5.8-4.7 7.5-.4z';

interface StarProps {
  size: number;
  isFilled: boolean;
}

export function Star({ size, isFilled }: StarProps): ReactNode {
  const tint = useColors().accentText;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={isFilled ? tint : 'none'}
        stroke={tint}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function RatingStars({ rating }: { rating: number }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated this page ${rating} out of 5`}
      style={styles.stars}
    >
      {RATING_VALUES.map((value) => (
        <Star key={value} size={16} isFilled={value <= rating} />
      ))}
    </View>
  );
}

/** The line under the dates in the hero. It is absent until an approved comment has a rating. */
export function AverageRating({ memorial }: { memorial: MemorialDetail }): ReactNode {
  if (memorial.ratingCount === 0) return null;
  const average = memorial.ratingAvg.toLocaleString(undefined, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const attribution = `page rated by ${formatCount(memorial.ratingCount, 'visitor')}`;
  return (
    <Text
      aria-label={`${average} out of 5, ${attribution}`}
      variant="caption"
      color="onHero"
      isCentered
      style={styles.average}
    >
      <Text variant="caption" color="heroAccent">
        ★
      </Text>{' '}
      {average} · {attribution}
    </Text>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 1 },
  average: { marginTop: spacing.xs },
});
