import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from './action-sheet';
import { Dialog } from './dialog';
import { useFeedbackStore } from './feedback';
import { Toast } from './toast';

/** Draws feedback over `children`. A native modal would cover it, so routes never use one. */
export function FeedbackHost({ children }: PropsWithChildren): ReactNode {
  const { toast, dialog, actionSheet } = useFeedbackStore();
  return (
    <>
      <View aria-hidden={Boolean(dialog ?? actionSheet)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {toast && <Toast toast={toast} />}
      {actionSheet && <ActionSheet {...actionSheet} />}
      {dialog && <Dialog dialog={dialog} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
