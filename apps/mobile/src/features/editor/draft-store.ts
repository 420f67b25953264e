import { createPersistedStore } from '../../shared/persisted-store';

/** The unsaved fields of one form, and the saved values that their edits started from. */
export interface Draft<Values = Record<string, unknown>> {
  changes: Partial<Values>;
  previous: Partial<Values>;
}

export const useDraftStore = createPersistedStore<{ drafts: Record<string, Draft> }>(
  { drafts: {} },
  { name: 'drafts', version: 1 },
);

export function getDraft<Values>(draftKey: string): Draft<Values> | undefined {
  return useDraftStore.getState().drafts[draftKey] as Draft<Values> | undefined;
}

/** Stores `draft`, or deletes the draft when it is undefined or has no changes. */
export function setDraft(draftKey: string, draft: Draft | undefined): void {
  const drafts = { ...useDraftStore.getState().drafts };
  if (draft && Object.keys(draft.changes).length > 0) drafts[draftKey] = draft;
  else delete drafts[draftKey];
  useDraftStore.setState({ drafts });
}

/** Returns the fields of `values` that differ from `baseValues`, from both sides. */
export function diffValues<Values extends object>(
  values: Values,
  baseValues: Values,
): Draft<Values> {
  const draft: Draft<Values> = { changes: {}, previous: {} };
  for (const name of Object.keys(values) as (keyof Values)[]) {
    if (JSON.stringify(values[name]) !== JSON.stringify(baseValues[name])) {
      draft.changes[name] = values[name];
      draft.previous[name] = baseValues[name];
    }
  }
  return draft;
}
