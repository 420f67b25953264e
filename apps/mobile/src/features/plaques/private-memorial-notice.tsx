import type { ReactNode } from 'react';

import { queryClient } from '../../infrastructure/api/query-client';
import { Notice } from '../../shared/components/notice';
import { confirmAction, showToast } from '../../shared/feedback/feedback';
import { saveMemorialFields } from '../editor/save-memorial-fields';
import type { MemorialSummary } from '../memorials/memorial';
import { useMemorialList } from '../memorials/memorial-queries';
import { runAction } from '../requests/run-action';

async function makeMemorialPublic({ id, fullName }: MemorialSummary): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Make this memorial public?',
    message: `Anyone will be able to find and read the memorial for ${fullName}. You can make it private again at any time.`,
    confirmLabel: 'Make public',
  });
  if (!isConfirmed) return;
  await saveMemorialFields(id, { visibility: 'public' }, { visibility: 'private' });
  await queryClient.invalidateQueries({ queryKey: ['cart'] });
  showToast('The memorial is now public');
}

/** Says what a plaque's visitors will see if `memorial` is private, and otherwise nothing. */
export function PrivateMemorialNotice({ memorial }: { memorial: MemorialSummary }): ReactNode {
  const role = useMemorialList().data?.find(({ id }) => id === memorial.id)?.role;
  if (memorial.visibility !== 'private') return null;
  const action = {
    label: 'Make public',
    onPress: () => runAction(() => makeMemorialPublic(memorial)),
  };
  return (
    <Notice
      icon="lock"
      message={`Visitors who scan the plaque for ${memorial.fullName} will see “This memorial is private”, unless they were invited.`}
      action={role === 'owner' ? action : undefined}
    />
  );
}
