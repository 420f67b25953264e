import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ApiError } from '../../infrastructure/api/api-error';
import { describeError } from '../../infrastructure/api/error-messages';
import { Notice } from '../../shared/components/notice';
import { TextField } from '../../shared/components/text-field';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { WhitespaceNotice } from '../plaques/whitespace-notice';
import { changeEngravingText, useEngravingText, type Design } from './design-draft';
import { usePlaqueLayout } from './shop-queries';

const GREEK_OR_CYRILLIC_LETTER = /[\u0370-\u052f]/;

function isTextRefusal(error: unknown): boolean {
  return error instanceof ApiError && 'engravingText' in error.fieldErrors;
}

export function EngravingField({ design }: { design: Design }): ReactNode {
  const text = useEngravingText(design);
  const { error } = usePlaqueLayout(design.options, text);
  // React Native has no prop for iOS's smart quotes and dashes. The Latin-only keyboard omits them.
  const keyboardType = GREEK_OR_CYRILLIC_LETTER.test(design.defaultText)
    ? 'default'
    : 'ascii-capable';
  return (
    <TextField
      label="Engraving"
      value={text}
      onChangeText={(newText) => changeEngravingText(design, newText)}
      error={isTextRefusal(error) ? describeError(error) : undefined}
      characterLimit={design.product.maxEngravingChars}
      multiline
      keyboardType={keyboardType}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      style={styles.input}
    />
  );
}

/** Separate from the field, whose height would otherwise change with each typed space. */
export function EngravingNotices({ design }: { design: Design }): ReactNode {
  const { layout, error, refetch } = usePlaqueLayout(design.options, useEngravingText(design));
  const failureMessage =
    error && !isTextRefusal(error)
      ? `The preview isn’t up to date. ${describeError(error)}`
      : undefined;
  useAnnouncement(failureMessage);
  if (failureMessage) {
    return <Notice message={failureMessage} action={{ label: 'Retry', onPress: refetch }} />;
  }
  return !error && <WhitespaceNotice notices={layout?.notices ?? []} />;
}

const styles = StyleSheet.create({
  input: { minHeight: 88, maxHeight: 110, paddingVertical: 10 },
});
