import { sizes, spacing } from '@rosemary/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countCharacters } from '../formatting/text';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';
import { Text } from './text';

export type TextFieldProps = InputProps &
  Omit<FieldProps, 'labelAccessory'> & {
    /** Shows a counter. Unlike `maxLength`, it never cuts pasted text. */
    characterLimit?: number;
    isPassword?: boolean;
  };

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  isPassword = false,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = characterLimit !== undefined && (
    <CharacterCounter count={countCharacters(inputProps.value ?? '')} limit={characterLimit} />
  );
  return (
    <Field label={label} hint={hint} error={error} labelAccessory={counter}>
      <View style={styles.inputFrame}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          isInvalid={Boolean(error)}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          style={[isPassword && styles.passwordInput, style]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'hide' : 'show'}
            label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </Field>
  );
}

function CharacterCounter({ count, limit }: { count: number; limit: number }): ReactNode {
  return (
    <Text variant="numeric" color={count > limit ? 'danger' : 'textSecondary'}>
      {count.toLocaleString()} / {limit.toLocaleString()}
    </Text>
  );
}

const styles = StyleSheet.create({
  inputFrame: { justifyContent: 'center' },
  passwordInput: { paddingEnd: sizes.control },
  revealButton: { position: 'absolute', end: spacing.xs },
});
