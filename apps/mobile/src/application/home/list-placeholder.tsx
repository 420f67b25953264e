import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeError } from '../../infrastructure/api/error-messages';
import { Button } from '../../shared/components/button';
import { HeroCard } from '../../shared/components/hero-card';
import { Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';

/** The loading or error state of the user's own memorials, above Recently viewed. */
export function ListPlaceholder({ query }: { query: UseQueryResult }): ReactNode {
  if (!query.error) {
    return (
      <View accessible role="progressbar" aria-label="Loading">
        <Skeleton height={234} />
      </View>
    );
  }
  return (
    <HeroCard>
      <Text role="heading" variant="title" color="onHero">
        Your memorials didn’t load
      </Text>
      <Text color="onHero">{describeError(query.error)}</Text>
      <Button label="Retry" icon="retry" variant="hero" onPress={() => query.refetch()} />
    </HeroCard>
  );
}
