import type { ReactNode } from 'react';

import type { Schemas } from '../../infrastructure/api/types';
import { Notice } from '../../shared/components/notice';

type EngravingNotice = Schemas['EngravingNotice'];

const DESCRIPTION_BY_KIND: Record<EngravingNotice['kind'], string> = {
  leading_space: 'starts with a space',
  trailing_space: 'ends with a space',
  doubled_space: 'has two spaces in a row',
  blank_line: 'is blank',
};

/** Points out whitespace that is kept but may be unintended. */
export function WhitespaceNotice({ notices }: { notices: EngravingNotice[] }): ReactNode {
  if (notices.length === 0) return null;
  const sentences = notices.map(({ kind, line }) => `Line ${line} ${DESCRIPTION_BY_KIND[kind]}.`);
  return <Notice message={`${sentences.join(' ')} We keep the spacing as you typed it.`} />;
}
