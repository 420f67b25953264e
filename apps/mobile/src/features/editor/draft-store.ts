/** Each draft has its own storage row, so no write can replace a draft that failed to load. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import { showToast } from '../../shared/feedback/feedback';

/** The unsaved fields of one form, and the saved values that their edits started from. */
export interface Draft<Values = Record<string, unknown>> {
  changes: Partial<Values>;
  previous: Partial<Values>;
  /** The `Idempotency-Key` of a creating request whose outcome is unknown. */
  idempotencyKey?: string;
}

interface DraftState {
  drafts: Record<string, Draft>;
  /** Incremented by `clearDrafts`, so that mounted forms reset. */
  clearCount: number;
}

const KEY_PREFIX = 'drafts/1/';
const fieldsSchema = z.record(z.string(), z.unknown());
const draftSchema = z.object({
  changes: fieldsSchema,
  previous: fieldsSchema,
  idempotencyKey: z.string().optional(),
});

export const useDraftStore = create<DraftState>(() => ({ drafts: {}, clearCount: 0 }));

async function listRowKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Loads the stored drafts. A corrupt or unreadable row is skipped and stays in storage. */
export async function restoreDrafts(): Promise<void> {
  const drafts: DraftState['drafts'] = {};
  await Promise.allSettled(
    (await listRowKeys()).map(async (rowKey) => {
      const json = await AsyncStorage.getItem(rowKey);
      drafts[rowKey.slice(KEY_PREFIX.length)] = draftSchema.parse(JSON.parse(json ?? ''));
    }),
  );
  useDraftStore.setState({ drafts });
}

export async function clearDrafts(): Promise<void> {
  useDraftStore.setState(({ clearCount }) => ({ drafts: {}, clearCount: clearCount + 1 }));
  await Promise.all((await listRowKeys()).map((rowKey) => AsyncStorage.removeItem(rowKey)));
}

export function getDraft<Values>(draftKey: string): Draft<Values> | undefined {
  return useDraftStore.getState().drafts[draftKey] as Draft<Values> | undefined;
}

/** Stores `draft`, or deletes the draft when it is undefined or has no changes. */
export function setDraft(draftKey: string, draft: Draft | undefined): void {
  const { [draftKey]: storedDraft, ...otherDrafts } = useDraftStore.getState().drafts;
  if (draft && Object.keys(draft.changes).length > 0) {
    useDraftStore.setState({ drafts: { ...otherDrafts, [draftKey]: draft } });
    AsyncStorage.setItem(KEY_PREFIX + draftKey, JSON.stringify(draft)).catch(() =>
      showToast('This phone can’t keep your changes, and may be full. Save before you leave.'),
    );
  } else if (storedDraft) {
    useDraftStore.setState({ drafts: otherDrafts });
    void AsyncStorage.removeItem(KEY_PREFIX + draftKey);
  }
}

/** Removes the changes that equal `savedValues`, and makes those the base of the other changes. */
export function rebaseDraft(draftKey: string, savedValues: object): void {
  const draft = getDraft<object>(draftKey);
  if (!draft) return;
  const baseValues = { ...draft.previous, ...savedValues };
  setDraft(draftKey, { ...draft, ...diffValues(draft.changes, baseValues) });
}

export function setDraftIdempotencyKey(draftKey: string, idempotencyKey: string | undefined): void {
  const draft = getDraft<object>(draftKey);
  if (draft) setDraft(draftKey, { ...draft, idempotencyKey });
}

export function isEqualValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the fields of `values` that differ from `baseValues`, from both sides. */
export function diffValues<Values extends object>(
  values: Values,
  baseValues: Values,
): Draft<Values> {
  const draft: Draft<Values> = { changes: {}, previous: {} };
  for (const name of Object.keys(values) as (keyof Values)[]) {
    if (!isEqualValue(values[name], baseValues[name])) {
      draft.changes[name] = values[name];
      draft.previous[name] = baseValues[name];
    }
  }
  return draft;
}
