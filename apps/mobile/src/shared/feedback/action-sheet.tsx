import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { motion, radii, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/button';
import { ListRow } from '../components/list-row';
import { useAndroidBack } from '../hooks/use-android-back';
import { createStyleHook } from '../theme/theme';
import { runWithProgress, useFeedbackStore, type ActionSheetRequest } from './feedback';
import { ModalTitle } from './modal-title';

const ANIMATION = { duration: motion.standard };
// More rows of full height would push Cancel off a small phone.
const MAX_FULL_HEIGHT_ROW_COUNT = 5;

function closeActionSheet(): void {
  useFeedbackStore.setState({ actionSheet: null });
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close menu"
    />
  );
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

export function ActionSheet({ title, actions }: ActionSheetRequest): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAndroidBack(true, closeActionSheet);
  return (
    <BottomSheet
      // By default, screen readers get the whole sheet as one adjustable element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      topInset={insets.top + spacing.xl}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      onClose={closeActionSheet}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          // `View` ignores `aria-modal`, and would be flattened away with its escape handler.
          accessibilityViewIsModal
          aria-label={title ?? 'Menu'}
          onAccessibilityEscape={closeActionSheet}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {title !== undefined && (
            <ModalTitle title={title} variant="heading" numberOfLines={2} style={styles.title} />
          )}
          {actions.map((action, index) => (
            <ListRow
              key={index}
              trailing={null}
              isCompact={actions.length > MAX_FULL_HEIGHT_ROW_COUNT}
              {...action}
              onPress={() => {
                closeActionSheet();
                void runWithProgress(action.onPress);
              }}
            />
          ))}
          <Button
            label="Cancel"
            variant="secondary"
            onPress={closeActionSheet}
            style={styles.cancelButton}
          />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  sheet: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    margin: spacing.md,
    borderRadius: radii.pill,
    alignSelf: 'center',
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: spacing.screen },
  title: { marginVertical: spacing.sm },
  cancelButton: { marginTop: spacing.sm },
}));
