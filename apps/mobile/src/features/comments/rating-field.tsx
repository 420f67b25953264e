import { sizes } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { Field } from '../../shared/components/field';
import { Touchable } from '../../shared/components/touchable';
import { RATING_VALUES, Star } from './rating';

const FIELD_LABEL = 'Rate this page (optional)';

interface RatingFieldProps {
  rating: number | null;
  onChange: (rating: number | null) => void;
}

export function RatingField({ rating, onChange }: RatingFieldProps): ReactNode {
  return (
    <Field label={FIELD_LABEL} hint="How well does this page tell their story?">
      <View style={styles.row}>
        <View role="radiogroup" aria-label={FIELD_LABEL} style={styles.stars}>
          {RATING_VALUES.map((value) => (
            <Touchable
              key={value}
              role="radio"
              aria-label={`${value} out of 5`}
              aria-checked={value === rating}
              onPress={() => onChange(value)}
              style={styles.star}
            >
              <Star size={32} isFilled={value <= (rating ?? 0)} />
            </Touchable>
          ))}
        </View>
        {rating !== null && (
          <Button
            label="Clear"
            accessibilityLabel="Clear rating"
            variant="text"
            onPress={() => onChange(null)}
            style={styles.clearButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stars: { flexDirection: 'row', marginStart: -6 },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  clearButton: { minHeight: sizes.touchTarget, paddingHorizontal: 6 },
});
