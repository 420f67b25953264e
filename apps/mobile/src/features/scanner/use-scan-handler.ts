import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { playSuccessHaptic } from '../../shared/haptics';
import { parseMemorialLink } from '../memorials/memorial-link';

export const FOREIGN_CODE_MESSAGE = 'Not a memorial code';
const FOREIGN_CODE_MESSAGE_DURATION_MS = 3000;

/** Opens the first memorial code that is scanned. The camera reports a code many times a second. */
export function useScanHandler(): {
  handleScan: (content: string) => void;
  isForeignCode: boolean;
} {
  const [isForeignCode, setIsForeignCode] = useState(false);
  const hasOpenedMemorial = useRef(false);
  const messageTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(messageTimer.current), []);

  function handleScan(content: string): void {
    if (hasOpenedMemorial.current) return;
    const slug = parseMemorialLink(content);
    if (slug) {
      hasOpenedMemorial.current = true;
      playSuccessHaptic();
      router.replace(`/m/${slug}`);
      return;
    }
    setIsForeignCode(true);
    clearTimeout(messageTimer.current);
    messageTimer.current = setTimeout(
      () => setIsForeignCode(false),
      FOREIGN_CODE_MESSAGE_DURATION_MS,
    );
  }

  return { handleScan, isForeignCode };
}
