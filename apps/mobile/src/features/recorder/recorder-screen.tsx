import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionStore } from '../../infrastructure/session/session-store';
import { StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { AccountGate } from '../accounts/account-gate';
import { useMemorialUploads } from '../uploads/upload-store';
import { RecorderPanel } from './recorder-panel';
import { RecordingReview } from './recording-review';

/** Depends on no request and no token, so neither a failure nor a 401 can unmount a recording. */
export default function RecorderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const hasDataOwner = useSessionStore(({ dataOwnerId }) => dataOwnerId !== null);
  const draft = useMemorialUploads(id).find(({ status }) => status === 'draft');
  const content = draft ? <RecordingReview draft={draft} /> : <RecorderPanel memorialId={id} />;
  return (
    <Screen>
      <StackHeader title="New recording" leadingIcon="close" />
      {hasDataOwner ? content : <AccountGate>{() => content}</AccountGate>}
    </Screen>
  );
}
