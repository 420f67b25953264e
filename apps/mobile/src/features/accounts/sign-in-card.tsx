import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';
import { HeroCard } from '../../shared/components/hero-card';
import { Text } from '../../shared/components/text';

export function SignInCard(): ReactNode {
  return (
    <HeroCard>
      <Text role="heading" variant="title" color="onHero">
        Keep their story close
      </Text>
      <Text color="onHero">With an account you can create a memorial and write tributes.</Text>
      <ButtonRow>
        <Button label="Sign in" variant="heroOutline" onPress={() => router.navigate('/sign-in')} />
        <Button
          label="Create an account"
          variant="hero"
          onPress={() => router.navigate('/sign-up')}
        />
      </ButtonRow>
    </HeroCard>
  );
}
