import { describeErrorCode, getMediaNoun } from '../../infrastructure/api/error-messages';
import { formatCount } from '../../shared/formatting/text';
import { MEDIA_KINDS, type MediaKind, type Quota } from '../media/media-item';
import type { MemorialDetail } from '../memorials/memorial';

/** Returns "3 photos", or "3 files" for mixed kinds. */
export function formatFileCount(files: { kind: MediaKind }[]): string {
  const kinds = [...new Set(files.map(({ kind }) => kind))];
  return formatCount(files.length, kinds.length === 1 ? getMediaNoun(kinds[0]) : 'file');
}

/** Explains why `blockedFiles` are not sent. Only the owner's plan can raise the quota. */
export function explainQuotaBlock(
  { role }: MemorialDetail,
  quota: Quota | undefined,
  blockedFiles: { kind: MediaKind }[],
): { message: string; canUpgrade: boolean } {
  const outcome = `We’ll keep ${formatFileCount(blockedFiles)} on this phone until there is room.`;
  if (!quota) return { message: outcome, canUpgrade: false };

  const exceededKind = MEDIA_KINDS.find((kind) => quota[kind].used > quota[kind].limit);
  const kinds = exceededKind ? [exceededKind] : [...new Set(blockedFiles.map(({ kind }) => kind))];
  const causes = kinds.map((kind) => {
    const { used, limit } = quota[kind];
    return describeErrorCode('quota_exceeded', { kind, used, limit });
  });
  const fitsPlus =
    !quota.plusEnabled && blockedFiles.some(({ kind }) => quota[kind].used < quota[kind].plusLimit);
  const sentences = [...causes, outcome];
  if (fitsPlus && role !== 'owner') sentences.push('Its owner can add room with Plus.');
  return { message: sentences.join(' '), canUpgrade: fitsPlus && role === 'owner' };
}
