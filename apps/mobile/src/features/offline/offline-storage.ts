/** The rows that offline reading keeps in AsyncStorage: one for each memorial, and Home's list. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { MemorialDetail, MemorialListItem } from '../memorials/memorial';

/** Increment this when a stored type changes. Rows of other versions are deleted, never read. */
export const FORMAT_VERSION = 1;

// Android cannot read a row over 2 MB, and its 6 MB in all also hold drafts and the upload queue.
const MAX_MEMORIAL_ROW_BYTES = 1_500_000;
export const MAX_TOTAL_MEMORIAL_BYTES = 2_500_000;
const MAX_LIST_ROW_BYTES = 250_000;

const KEY_PREFIX = 'offline/';
const LIST_KEY = `${KEY_PREFIX}${FORMAT_VERSION}/list`;
const MEMORIAL_KEY_PREFIX = `${KEY_PREFIX}${FORMAT_VERSION}/memorial/`;

function isObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null;
}

const memorialRowSchema = z.object({
  memorial: z.custom<MemorialDetail>(isObject),
  /** When the server last confirmed access, in milliseconds since the epoch. */
  fetchedAt: z.number(),
  viewedAt: z.number(),
  /** Every image that may be in the image cache, including those of later gallery pages. */
  imageUrls: z.array(z.string()),
});
const listRowSchema = z.object({
  memorials: z.array(z.custom<MemorialListItem>(isObject)),
  fetchedAt: z.number(),
});

export type MemorialRow = z.infer<typeof memorialRowSchema>;
export type ListRow = z.infer<typeof listRowSchema>;
/** `byteCount` is 0 for a memorial that is too large to store. */
export type CacheEntry = MemorialRow & { byteCount: number };

function countBytes(json: string): number {
  return new TextEncoder().encode(json).length;
}

function parseRow<Row>(schema: z.ZodType<Row>, json: string | null): Row | undefined {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

/** Returns the stored size. A row that cannot be written is deleted, so no outdated copy stays. */
function writeRow(key: string, row: MemorialRow | ListRow, maxBytes: number): number {
  const json = JSON.stringify(row);
  const byteCount = countBytes(json);
  if (byteCount > maxBytes) {
    void AsyncStorage.removeItem(key);
    return 0;
  }
  void AsyncStorage.setItem(key, json).catch(() => AsyncStorage.removeItem(key));
  return byteCount;
}

export function writeMemorialRow(row: MemorialRow): CacheEntry {
  const key = MEMORIAL_KEY_PREFIX + row.memorial.id;
  return { ...row, byteCount: writeRow(key, row, MAX_MEMORIAL_ROW_BYTES) };
}

export function deleteMemorialRow(memorialId: string): Promise<void> {
  return AsyncStorage.removeItem(MEMORIAL_KEY_PREFIX + memorialId);
}

export function writeListRow(row: ListRow): void {
  writeRow(LIST_KEY, row, MAX_LIST_ROW_BYTES);
}

export async function readListRow(): Promise<ListRow | undefined> {
  return parseRow(listRowSchema, await AsyncStorage.getItem(LIST_KEY));
}

export function deleteListRow(): Promise<void> {
  return AsyncStorage.removeItem(LIST_KEY);
}

async function readMemorialRow(key: string): Promise<CacheEntry | undefined> {
  const json = key.startsWith(MEMORIAL_KEY_PREFIX) ? await AsyncStorage.getItem(key) : null;
  const row = parseRow(memorialRowSchema, json);
  if (json && row) return { ...row, byteCount: countBytes(json) };
  await AsyncStorage.removeItem(key);
  return undefined;
}

/** Reads every memorial, and deletes the rows that are corrupt or of another `FORMAT_VERSION`. */
export async function readMemorialRows(): Promise<CacheEntry[]> {
  const allKeys = await AsyncStorage.getAllKeys();
  const keys = allKeys.filter((key) => key.startsWith(KEY_PREFIX) && key !== LIST_KEY);
  const entries = await Promise.all(keys.map(readMemorialRow));
  return entries.filter((entry) => entry !== undefined);
}
