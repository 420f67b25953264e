import { sizes, spacing } from '@rosemary/tokens';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputInstance } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';

type SearchInputProps = InputProps & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchInput({ label, ...props }: SearchInputProps): ReactNode {
  const input = useRef<TextInputInstance>(null);

  function clearText(): void {
    props.onChangeText('');
    input.current?.focus();
  }

  return (
    <View style={styles.frame}>
      <Input
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      <View style={styles.icon}>
        <Icon name="search" size={22} color="textSecondary" />
      </View>
      {props.value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          label="Clear"
          onPress={clearText}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingStart: sizes.touchTarget, paddingEnd: sizes.control },
  icon: { position: 'absolute', start: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', end: spacing.xs },
});
