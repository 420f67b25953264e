import { radii, sizes, spacing, textStyles } from '@rosemary/tokens';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { createStyleHook, useActiveColorScheme, useColors } from '../theme/theme';

export type InputProps = TextInputProps & { ref?: Ref<TextInputInstance>; isInvalid?: boolean };

/** The bare text box. `TextField` adds its label and error. */
export function Input({ isInvalid, style, onFocus, onBlur, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      keyboardAppearance={useActiveColorScheme()}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    minHeight: sizes.control,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: textStyles.body.fontSize,
  },
  multiline: { minHeight: 120, lineHeight: textStyles.body.lineHeight, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger, outlineWidth: 1 },
}));
