import { spacing } from '@rosemary/tokens';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../shared/components/card';
import { Checkbox } from '../../shared/components/checkbox';
import { FieldError } from '../../shared/components/field-error';
import { StackHeader } from '../../shared/components/headers';
import { InfoRow } from '../../shared/components/info-row';
import { Screen, ScreenFooter, ScreenScrollView } from '../../shared/components/screen';
import { SectionTitle } from '../../shared/components/section-title';
import { Text } from '../../shared/components/text';
import { showToast } from '../../shared/feedback/feedback';
import { useDiscardConfirmation } from '../../shared/feedback/use-discard-confirmation';
import { goBack } from '../../shared/navigation';
import { AccountGate } from '../accounts/account-gate';
import { formatDayAndMonth } from '../dates/partial-date';
import type { MemorialDetail } from '../memorials/memorial';
import { BannerScreenSkeleton, MemorialBanner } from '../memorials/memorial-banner';
import { MemorialQueryView } from '../memorials/memorial-query-view';
import { QueryView } from '../requests/query-view';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import { saveReminders, useReminders, type Reminders } from './reminder-queries';

export default function RemindersScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <StackHeader title="Reminders" />
      <AccountGate>{(user) => <RemindersContent memorialId={id} email={user.email} />}</AccountGate>
    </Screen>
  );
}

function RemindersContent({ memorialId, email }: { memorialId: string; email: string }): ReactNode {
  const query = useReminders(memorialId);
  return (
    <MemorialQueryView memorialId={memorialId} skeleton={<BannerScreenSkeleton />}>
      {(memorial) => (
        <QueryView query={query} skeleton={<BannerScreenSkeleton />}>
          {(reminders) => <RemindersForm memorial={memorial} reminders={reminders} email={email} />}
        </QueryView>
      )}
    </MemorialQueryView>
  );
}

interface RemindersFormProps {
  memorial: MemorialDetail;
  reminders: Reminders;
  email: string;
}

function RemindersForm({ memorial, reminders, email }: RemindersFormProps): ReactNode {
  const navigation = useNavigation();
  const form = useForm({
    values: { birthday: reminders.birthday, anniversary: reminders.anniversary },
  });
  const allowRemoval = useDiscardConfirmation(form);
  const submission = useSubmit(form, async (selection) => {
    await saveReminders(memorial.id, selection);
    allowRemoval();
    const isSubscribed = selection.birthday || selection.anniversary;
    showToast(isSubscribed ? 'We’ll email you on the day' : 'Reminders are off');
    if (navigation.isFocused()) goBack();
  });
  const options = [
    {
      name: 'birthday',
      label: 'Their birthday',
      date: memorial.birthDate,
      isAvailable: reminders.isBirthdayAvailable,
    },
    {
      name: 'anniversary',
      label: 'The day they passed away',
      date: memorial.passingDate,
      isAvailable: reminders.isAnniversaryAvailable,
    },
  ] as const;

  return (
    <>
      <ScreenScrollView>
        <MemorialBanner memorial={memorial} />
        <SectionTitle title="Days to remember" />
        <Text color="textSecondary">
          If you’d like, we’ll send you a short email on the morning of these days.
        </Text>
        <ListCard>
          {options.map(({ name, label, date, isAvailable }) =>
            isAvailable ? (
              <View key={name} style={styles.option}>
                <Controller
                  control={form.control}
                  name={name}
                  render={({ field }) => (
                    <Checkbox
                      label={label}
                      detail={`Every year on ${formatDayAndMonth(date)}`}
                      isChecked={field.value}
                      onChange={field.onChange}
                    />
                  )}
                />
                <FieldError message={form.formState.errors[name]?.message} />
              </View>
            ) : (
              <InfoRow
                key={name}
                icon="calendar"
                label={label}
                detail="We can’t remind you, because the memorial doesn’t give the exact day."
              />
            ),
          )}
        </ListCard>
        <Text variant="caption" color="textSecondary">
          {`They go only to ${email}, and you can stop them at any time.`}
        </Text>
      </ScreenScrollView>
      {options.some(({ isAvailable }) => isAvailable) && (
        <ScreenFooter>
          <SubmitButton label="Save" submission={submission} />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: spacing.md } });
