import type { ReactNode } from 'react';

import { ListCard } from '../../shared/components/card';
import { InfoRow } from '../../shared/components/info-row';
import { formatFileSize } from '../../shared/formatting/file-size';
import { formatCount } from '../../shared/formatting/text';
import type { MemorialDetail } from '../memorials/memorial';

/** Lists the non-zero counts, such as "2 photos, 1 video"; `undefined` if there are none. */
function formatCounts(countByNoun: Record<string, number>): string | undefined {
  const counts = Object.entries(countByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return counts.length > 0 ? counts.join(', ') : undefined;
}

export function ArchiveSummary({
  memorial,
  bytes,
}: {
  memorial: MemorialDetail;
  bytes: number;
}): ReactNode {
  const { mediaCounts, timelineEvents, commentCount, photo } = memorial;
  const mediaSummary = formatCounts({
    portrait: photo ? 1 : 0,
    photo: mediaCounts.photo,
    video: mediaCounts.video,
    recording: mediaCounts.audio,
  });
  const textSummary = formatCounts({
    'timeline event': timelineEvents.length,
    tribute: commentCount,
  });
  return (
    <ListCard>
      <InfoRow icon="document" label="Their story, word for word" detail={textSummary} />
      {mediaSummary !== undefined && (
        <InfoRow icon="library" label="Every original, at full quality" detail={mediaSummary} />
      )}
      <InfoRow icon="qrCode" label="The QR code" />
      <InfoRow
        icon="download"
        label={`One ZIP file of ${formatFileSize(bytes)}`}
        detail="Unpack it, then open index.html. It needs no internet connection."
      />
    </ListCard>
  );
}
