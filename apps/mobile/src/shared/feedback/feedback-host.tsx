import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from './action-sheet';
import { Dialog } from './dialog';
import { DoubleTapGuard } from './double-tap-guard';
import { useFeedbackStore } from './feedback';
import { ProgressIndicator } from './progress-indicator';
import { Toast } from './toast';

/** Draws feedback over `children`. A native modal would cover it, so routes never use one. */
export function FeedbackHost({ children }: PropsWithChildren): ReactNode {
  const { toast, dialog, actionSheet, pendingActionCount } = useFeedbackStore();
  const isModalOpen = Boolean(dialog ?? actionSheet);
  return (
    <>
      <View aria-hidden={isModalOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      {pendingActionCount > 0 && !isModalOpen && <ProgressIndicator />}
      {toast && <Toast toast={toast} />}
      {actionSheet && <ActionSheet {...actionSheet} />}
      {actionSheet && <DoubleTapGuard />}
      {dialog && <Dialog dialog={dialog} />}
      {dialog && <DoubleTapGuard key={dialog.title} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
