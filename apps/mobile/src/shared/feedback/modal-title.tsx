import { motion } from '@rosemary/tokens';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, type TextInstance } from 'react-native';

import { Text, type TextProps } from '../components/text';
import { forceLeftToRight } from '../formatting/text';

/** Takes the screen reader's focus, which would stay on the control that the modal has covered. */
export function ModalTitle({ title, ...props }: TextProps & { title: string }): ReactNode {
  const text = useRef<TextInstance>(null);
  useEffect(() => {
    // A view that is still transparent or off screen cannot take focus.
    const timer = setTimeout(() => {
      if (text.current) AccessibilityInfo.sendAccessibilityEvent(text.current, 'focus');
    }, motion.standard);
    return () => clearTimeout(timer);
  }, [title]);
  return (
    // On Android, a `Text` is focusable only with `accessible`.
    <Text ref={text} accessible role="heading" {...props}>
      {forceLeftToRight(title)}
    </Text>
  );
}
