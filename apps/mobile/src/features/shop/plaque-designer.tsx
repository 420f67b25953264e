import { spacing } from '@rosemary/tokens';
import { router, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCreateOnce, type CreateOnce } from '../../infrastructure/api/use-create-once';
import { useCurrentUser, type User } from '../../infrastructure/session/session-store';
import { Button, type ButtonProps } from '../../shared/components/button';
import { Notice } from '../../shared/components/notice';
import { Text } from '../../shared/components/text';
import { playSuccessHaptic } from '../../shared/haptics';
import { DraftNotice } from '../editor/draft-notice';
import { PrivateMemorialNotice } from '../plaques/private-memorial-notice';
import { runAction } from '../requests/run-action';
import { ArtworkPicker } from './artwork-picker';
import {
  changeDesign,
  getDesignDraft,
  getEngravingText,
  setDesignDraft,
  useDesign,
  type DesignSource,
  type SubmittedDesign,
} from './design-draft';
import { DesignerLayout } from './designer-layout';
import { EngravingField, EngravingNotices } from './engraving-field';
import { FontPicker } from './font-picker';
import { LivePreview } from './live-preview';
import { MemorialPicker } from './memorial-picker';
import { formatProductPrice, formatProductSize } from './product';
import { ProductFacts } from './product-facts';

interface PlaqueDesignerProps extends DesignSource {
  submitLabel: string;
  saveDesign: (values: SubmittedDesign, createOnce: CreateOnce) => Promise<void>;
  onSaved: () => void;
}

/** Returns the button that leads to what `user` still needs before ordering. */
function getPrerequisiteButton(user: User | null): ButtonProps {
  if (!user) return { label: 'Sign in to order', onPress: () => router.navigate('/sign-in') };
  if (!user.emailVerified) {
    return { label: 'Confirm your email', onPress: () => router.navigate('/verify-email') };
  }
  return { label: 'Create a memorial', onPress: () => router.navigate('/memorials/new') };
}

export function PlaqueDesigner({
  submitLabel,
  saveDesign,
  onSaved,
  ...source
}: PlaqueDesignerProps): ReactNode {
  const user = useCurrentUser();
  const navigation = useNavigation();
  const design = useDesign(source);
  const { draftKey, product, memorial } = design;
  const isEditing = source.savedValues !== undefined;
  const [isRestored, setIsRestored] = useState(
    isEditing
      ? getDesignDraft(draftKey) !== undefined
      : getEngravingText(design) !== design.defaultText,
  );
  const { createOnce, clearPendingKey } = useCreateOnce(
    getDesignDraft(draftKey)?.idempotencyKey,
    (idempotencyKey) => changeDesign(design, { idempotencyKey }),
  );

  function discardDraft(): void {
    clearPendingKey();
    setDesignDraft(draftKey, undefined);
    setIsRestored(false);
  }

  async function submitDesign(memorialId: string): Promise<void> {
    const values = { ...design.options, memorialId, engravingText: getEngravingText(design) };
    await saveDesign(values, createOnce);
    playSuccessHaptic();
    // The user can leave the screen while a slow request is running.
    if (navigation.isFocused()) onSaved();
    discardDraft();
  }

  const button =
    user?.emailVerified && memorial
      ? { label: submitLabel, onPress: () => runAction(() => submitDesign(memorial.id)) }
      : getPrerequisiteButton(user);
  return (
    <DesignerLayout
      title={product.name}
      leadingIcon={isEditing ? 'close' : 'back'}
      preview={<LivePreview design={design} />}
      caption={`${formatProductSize(product)} · ${memorial ? `for ${memorial.fullName}` : 'sample code'}`}
      introduction={
        <>
          {isRestored && <DraftNotice onDiscard={discardDraft} />}
          <MemorialPicker design={design} memorials={source.memorials} />
          {!memorial && (
            <Notice
              tone="primary"
              icon="qrCode"
              message={`The code opens a memorial. We’ll keep your design while you ${user ? 'create one' : 'sign in'}.`}
            />
          )}
        </>
      }
      textField={<EngravingField design={design} />}
      footer={
        <View style={styles.footer}>
          <Text variant="display" style={styles.price}>
            {formatProductPrice(product)}
          </Text>
          <Button {...button} style={styles.button} />
        </View>
      }
    >
      <EngravingNotices design={design} />
      <FontPicker design={design} />
      <ArtworkPicker design={design} />
      {memorial && <PrivateMemorialNotice memorial={memorial} />}
      <ProductFacts product={product} />
    </DesignerLayout>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  price: { paddingTop: spacing.xs, fontSize: 24, lineHeight: 28 },
  button: { flexGrow: 1 },
});
