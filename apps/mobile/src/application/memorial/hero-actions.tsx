import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { MemorialDetail } from '../../features/memorials/memorial';
import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';

export function HeroActions({ memorial }: { memorial: MemorialDetail }): ReactNode {
  return (
    <ButtonRow>
      <Button
        label="Share QR"
        icon="qrCode"
        variant="heroOutline"
        onPress={() => router.navigate(`/memorials/${memorial.id}/share`)}
      />
      <Button
        label="Order plaque"
        variant="hero"
        onPress={() => router.navigate(`/memorials/${memorial.id}/plaques`)}
      />
    </ButtonRow>
  );
}
