import type { ReactNode } from 'react';

import { resolveUrl } from '../../infrastructure/api/client';
import type { ArchProps } from '../../shared/components/arch';
import { Portrait } from '../../shared/components/portrait';
import type { MemorialSummary } from './memorial';

interface MemorialPortraitProps extends ArchProps {
  memorial: Pick<MemorialSummary, 'fullName' | 'photo'>;
}

export function MemorialPortrait({ memorial, ...archProps }: MemorialPortraitProps): ReactNode {
  const { fullName, photo } = memorial;
  return (
    <Portrait
      {...archProps}
      name={fullName}
      uri={photo ? resolveUrl(photo.smallUrl) : undefined}
      blurhash={photo?.placeholder}
    />
  );
}
