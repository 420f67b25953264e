import { zodResolver } from '@hookform/resolvers/zod';
import { fontFamilies } from '@rosemary/tokens';
import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { hasErrorCode } from '../../infrastructure/api/api-error';
import { describeError } from '../../infrastructure/api/error-messages';
import { queryClient } from '../../infrastructure/api/query-client';
import { Button } from '../../shared/components/button';
import { FormLayout } from '../../shared/components/form-layout';
import { FormTextField } from '../../shared/components/form-text-field';
import { PageTitle, StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { parseTypedCode } from '../memorials/memorial-link';
import { createSlugQueryOptions } from '../memorials/memorial-queries';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import { FOREIGN_CODE_MESSAGE } from './use-scan-handler';

// The whole code fits the field on a small phone.
const MAX_CODE_SCALE = 1.3;

const schema = z.object({
  slug: z
    .string()
    .transform((text) => parseTypedCode(text) ?? '')
    .refine(Boolean, `${FOREIGN_CODE_MESSAGE}. A code has 10 letters and numbers.`),
});

export default function EnterCodeScreen(): ReactNode {
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { slug: '' } });
  // The lookup happens here, so that a mistyped code stays on screen to be corrected.
  const submission = useSubmit(form, async ({ slug }) => {
    try {
      await queryClient.query(createSlugQueryOptions(slug));
    } catch (error) {
      if (hasErrorCode(error, 'memorial_not_found')) {
        form.setError('slug', { message: `${describeError(error)}. Please check it.` });
        return;
      }
      if (!hasErrorCode(error, 'memorial_private', 'memorial_removed')) throw error;
    }
    if (navigation.isFocused()) router.replace(`/m/${slug}`);
  });

  return (
    <Screen>
      <StackHeader leadingIcon="close" />
      <FormLayout footer={<SubmitButton label="Open memorial" submission={submission} />}>
        <PageTitle
          overline="From a plaque"
          title="Enter the code"
          description="It is written under the QR code. A pasted link works too."
        />
        <FormTextField
          control={form.control}
          name="slug"
          label="Memorial code"
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          maxFontSizeMultiplier={MAX_CODE_SCALE}
          enterKeyHint="go"
          onSubmitEditing={submission.submit}
          style={styles.code}
        />
        <Button
          label="Scan instead"
          icon="scan"
          variant="text"
          onPress={() => router.replace('/scan')}
        />
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fontFamilies.mono, fontSize: 24, letterSpacing: 3, textAlign: 'center' },
});
