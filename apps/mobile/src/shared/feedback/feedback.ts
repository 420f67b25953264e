/** The one channel for toasts, dialogs and action sheets. `FeedbackHost` displays them. */
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { ButtonProps } from '../components/button';
import type { ListRowProps } from '../components/list-row';

export interface ToastRequest {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  /** Users' own text, shown in a box under the message. */
  quotation?: string;
  choices: { label: string; value: Value; variant?: ButtonProps['variant'] }[];
  cancelLabel?: string;
}

export interface OpenDialog extends DialogRequest<unknown> {
  close: (choiceIndex?: number) => void;
}

export interface ActionSheetRequest {
  title?: string;
  actions: ListRowProps[];
}

interface FeedbackState {
  toast: ToastRequest | null;
  dialog: OpenDialog | null;
  actionSheet: ActionSheetRequest | null;
  pendingActionCount: number;
}

export const useFeedbackStore = create<FeedbackState>(() => ({
  toast: null,
  dialog: null,
  actionSheet: null,
  pendingActionCount: 0,
}));

function changePendingActionCount(difference: number): void {
  useFeedbackStore.setState((state) => ({
    pendingActionCount: state.pendingActionCount + difference,
  }));
}

/** Shows progress until `action` settles, on behalf of a control that has left the screen. */
export async function runWithProgress(action: () => unknown): Promise<void> {
  changePendingActionCount(1);
  try {
    await action();
  } finally {
    changePendingActionCount(-1);
  }
}

export function showToast(message: string, action?: ToastRequest['action']): void {
  useFeedbackStore.setState({ toast: { message, action } });
}

export function showActionSheet(actionSheet: ActionSheetRequest): void {
  Keyboard.dismiss();
  useFeedbackStore.setState({ actionSheet });
}

/** Resolves to the chosen value, or to `undefined` when the dialog is cancelled or replaced. */
export function showDialog<const Value>(request: DialogRequest<Value>): Promise<Value | undefined> {
  Keyboard.dismiss();
  useFeedbackStore.getState().dialog?.close();
  return new Promise((resolve) => {
    function close(choiceIndex?: number): void {
      useFeedbackStore.setState({ dialog: null });
      resolve(choiceIndex === undefined ? undefined : request.choices[choiceIndex]?.value);
    }
    useFeedbackStore.setState({ dialog: { ...request, close } });
  });
}

interface ConfirmationRequest extends Omit<DialogRequest<true>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  confirmLabel,
  isDestructive,
  ...request
}: ConfirmationRequest): Promise<boolean> {
  const variant = isDestructive ? 'danger' : 'primary';
  return Boolean(
    await showDialog({ ...request, choices: [{ label: confirmLabel, value: true, variant }] }),
  );
}
