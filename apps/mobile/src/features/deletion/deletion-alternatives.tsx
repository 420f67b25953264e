/** The rows that both deletion screens offer before the user confirms. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '../../shared/components/list-row';

export function ExportRow({ memorialId }: { memorialId: string }): ReactNode {
  return (
    <ListRow
      label="Download a copy"
      icon="download"
      onPress={() => router.navigate(`/memorials/${memorialId}/export`)}
    />
  );
}

export function TransferRow({ memorialId }: { memorialId: string }): ReactNode {
  return (
    <ListRow
      label="Hand it over instead"
      detail="Once they accept, it stays online"
      icon="ownership"
      onPress={() => router.navigate(`/memorials/${memorialId}/ownership`)}
    />
  );
}
