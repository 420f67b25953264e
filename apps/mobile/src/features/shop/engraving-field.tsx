import { textStyles } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ApiError } from '../../infrastructure/api/api-error';
import { describeError } from '../../infrastructure/api/error-messages';
import { TextField } from '../../shared/components/text-field';
import { WhitespaceNotice } from '../plaques/whitespace-notice';
import { ErrorNotice } from '../requests/error-notice';
import { changeEngravingText, useEngravingText, type Design } from './design-draft';
import { usePlaqueLayout } from './shop-queries';

const GREEK_OR_CYRILLIC_LETTER = /[\u0370-\u052f]/;
const VISIBLE_LINE_COUNT = 3;
const VERTICAL_PADDING = 10;
const BORDER_WIDTH = 1;

function isTextRefusal(error: unknown): boolean {
  return error instanceof ApiError && 'engravingText' in error.fieldErrors;
}

export function EngravingField({ design }: { design: Design }): ReactNode {
  const text = useEngravingText(design);
  const { error } = usePlaqueLayout(design.options, text);
  const { fontScale } = useWindowDimensions();
  const { lineHeight } = textStyles.body;
  const minHeight =
    VISIBLE_LINE_COUNT * lineHeight * fontScale + 2 * (VERTICAL_PADDING + BORDER_WIDTH);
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
      style={{ minHeight, maxHeight: minHeight + lineHeight, paddingVertical: VERTICAL_PADDING }}
    />
  );
}

/** Separate from the field, whose height would otherwise change with each typed space. */
export function EngravingNotices({ design }: { design: Design }): ReactNode {
  const { layout, error, refetch } = usePlaqueLayout(design.options, useEngravingText(design));
  if (!error) return <WhitespaceNotice notices={layout?.notices ?? []} />;
  if (isTextRefusal(error)) return null;
  return <ErrorNotice summary="The preview isn’t up to date." error={error} onRetry={refetch} />;
}
