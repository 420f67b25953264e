import type { ReactNode } from 'react';

import { describeError } from '../../infrastructure/api/error-messages';
import { Notice } from '../../shared/components/notice';
import { useAnnouncement } from '../../shared/hooks/use-announcement';

interface ErrorNoticeProps {
  error: unknown;
  /** A sentence that names what failed. It precedes the cause. */
  summary?: string;
  onRetry: () => unknown;
}

/** Shows and announces the failed request of one part of a screen. */
export function ErrorNotice({ error, summary, onRetry }: ErrorNoticeProps): ReactNode {
  const message = summary ? `${summary} ${describeError(error)}` : describeError(error);
  useAnnouncement(message);
  return <Notice icon="error" message={message} action={{ label: 'Retry', onPress: onRetry }} />;
}
