/** Decides which memorials stay on the phone. */
import type { MemorialDetail } from '../memorials/memorial';
import { MAX_TOTAL_MEMORIAL_BYTES, type CacheEntry } from './offline-storage';

export const MAX_ENTRY_COUNT = 20;
const PRIVATE_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

export function isExpired(
  { visibility, role }: Pick<MemorialDetail, 'visibility' | 'role'>,
  fetchedAt: number,
): boolean {
  const isRevocable = visibility === 'private' && role !== 'owner';
  return isRevocable && Date.now() - fetchedAt >= PRIVATE_RETENTION_MS;
}

/** Returns the `entries` beyond the count and size limits. They must be sorted newest first. */
export function listExcessEntries(entries: CacheEntry[]): CacheEntry[] {
  let totalBytes = 0;
  return entries.filter(({ byteCount }, index) => {
    totalBytes += byteCount;
    return index >= MAX_ENTRY_COUNT || totalBytes > MAX_TOTAL_MEMORIAL_BYTES;
  });
}
