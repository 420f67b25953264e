import { sizes, spacing } from '@rosemary/tokens';
import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../shared/components/button';
import { StackHeader } from '../../shared/components/headers';
import { ScreenFooter } from '../../shared/components/screen';
import { Text } from '../../shared/components/text';
import { createStyleHook } from '../../shared/theme/theme';

const MIN_PREVIEW_HEIGHT = 142;
const PREVIEW_TO_WINDOW_HEIGHT_RATIO = 0.25;
// Below this height, the header and footer would leave no room for a legible preview.
const MIN_FULL_LAYOUT_HEIGHT = 420;
// The caption has one line, and does not scroll.
const MAX_CAPTION_SCALE = 1.3;

interface DesignerLayoutProps {
  title: string;
  leadingIcon: 'back' | 'close';
  preview: ReactNode;
  caption: string;
  /** Scrolling content above `textField`. `children` follow it. */
  introduction: ReactNode;
  textField: ReactNode;
  footer: ReactNode;
}

/**
 * A pinned preview above scrolling fields. When the keyboard opens, the preview shrinks so that it
 * stays visible with `textField`. On a small phone, Done also replaces the header and footer.
 */
export function DesignerLayout(props: PropsWithChildren<DesignerLayoutProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const previewHeight = Math.max(MIN_PREVIEW_HEIGHT, windowHeight * PREVIEW_TO_WINDOW_HEIGHT_RATIO);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isShort, setIsShort] = useState(false);
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const [fieldFrame, setFieldFrame] = useState({ y: 0, height: 0 });
  // A split-screen window is short without a keyboard, and still needs its header and footer.
  const isCompact = isShort && isFieldFocused;
  const isTyping = isKeyboardVisible || isCompact;

  useEffect(() => {
    if (isTyping) scrollView.current?.scrollTo({ y: fieldFrame.y - spacing.sm, animated: false });
  }, [isTyping, fieldFrame.y]);

  const doneButton = (
    <Button
      label="Done"
      variant="text"
      onPress={() => Keyboard.dismiss()}
      style={styles.doneButton}
    />
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setIsShort(layout.height - insets.top - insets.bottom < MIN_FULL_LAYOUT_HEIGHT)
        }
        style={[styles.fill, isCompact && { paddingBottom: insets.bottom }]}
      >
        <View style={[styles.previewArea, isCompact && { paddingTop: insets.top + spacing.xs }]}>
          {!isCompact && (
            <StackHeader title={props.title} leadingIcon={props.leadingIcon}>
              {isTyping && doneButton}
            </StackHeader>
          )}
          <View style={[styles.previewRow, { height: previewHeight }]}>
            {props.preview}
            {isCompact && doneButton}
          </View>
          {!isCompact && (
            <Text
              variant="numeric"
              color="textSecondary"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CAPTION_SCALE}
              style={styles.caption}
            >
              {props.caption}
            </Text>
          )}
        </View>
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          style={[styles.fill, { minHeight: fieldFrame.height + 2 * spacing.sm }]}
          contentContainerStyle={styles.fields}
        >
          {props.introduction}
          <View
            onFocus={() => setIsFieldFocused(true)}
            onBlur={() => setIsFieldFocused(false)}
            onLayout={(event) => setFieldFrame(event.nativeEvent.layout)}
          >
            {props.textField}
          </View>
          {props.children}
        </ScrollView>
        {!isCompact && <ScreenFooter>{props.footer}</ScreenFooter>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },
  previewArea: { flexShrink: 1, paddingBottom: spacing.md, backgroundColor: colors.surfaceMuted },
  previewRow: { flexShrink: 1, paddingHorizontal: spacing.md, flexDirection: 'row' },
  caption: { paddingTop: spacing.md, paddingHorizontal: spacing.screen },
  doneButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, alignSelf: 'center' },
  fields: { padding: spacing.screen, paddingTop: spacing.lg, gap: spacing.lg },
}));
