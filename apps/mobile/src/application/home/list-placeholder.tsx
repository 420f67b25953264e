import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeError } from '../../infrastructure/api/error-messages';
import { Button } from '../../shared/components/button';
import { HeroCard } from '../../shared/components/hero-card';
import { Text } from '../../shared/components/text';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { FeaturedMemorialSkeleton } from './featured-memorial-card';

const ERROR_TITLE = 'Your memorials didn’t load';

/** The loading or error state of the user's own memorials, above Recently viewed. */
export function ListPlaceholder({ query }: { query: UseQueryResult }): ReactNode {
  useAnnouncement(query.error ? ERROR_TITLE : undefined);
  if (!query.error) {
    return (
      <View accessible role="progressbar" aria-label="Loading">
        <FeaturedMemorialSkeleton />
      </View>
    );
  }
  return (
    <HeroCard>
      <Text role="heading" variant="title" color="onHero">
        {ERROR_TITLE}
      </Text>
      <Text color="onHero">{describeError(query.error)}</Text>
      <Button label="Retry" icon="retry" variant="hero" onPress={() => query.refetch()} />
    </HeroCard>
  );
}
