import { radii, sizes, spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '../../shared/components/button';
import { TabHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Screen } from '../../shared/components/screen';
import { SearchInput } from '../../shared/components/search-input';
import { countCharacters } from '../../shared/formatting/text';
import { SearchMessage } from './search-message';
import { SearchResults } from './search-results';
import { parseYear, YearField } from './year-field';

const MAX_NAME_LENGTH = 120;
const EMPTY_YEARS = { birth: '', death: '' };

export default function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  // Null while the year fields are hidden.
  const [years, setYears] = useState<typeof EMPTY_YEARS | null>(null);
  const { birth, death } = years ?? EMPTY_YEARS;
  const criteria = { name: text.trim(), birthYear: parseYear(birth), deathYear: parseYear(death) };

  function renderContent(): ReactNode {
    if (criteria.name === '') return <IdleState />;
    if (countCharacters(criteria.name) > MAX_NAME_LENGTH) {
      return (
        <SearchMessage
          title="That is too long for a name"
          message="A first name and a surname are enough."
        />
      );
    }
    return <SearchResults criteria={criteria} onClearYears={() => setYears(null)} />;
  }

  return (
    <Screen>
      <TabHeader overline="Public memorials" title="Search">
        <Button
          label="Years"
          accessibilityLabel={years ? 'Clear the years' : 'Filter by years'}
          icon={years ? 'close' : 'calendar'}
          variant={years ? 'primary' : 'secondary'}
          onPress={() => setYears(years ? null : EMPTY_YEARS)}
          style={styles.yearsButton}
        />
      </TabHeader>
      <View style={styles.fields}>
        <SearchInput label="Their name" value={text} onChangeText={setText} />
        {years && (
          <View style={styles.years}>
            <YearField
              label="Born in"
              value={birth}
              onChangeText={(value) => setYears({ birth: value, death })}
            />
            <YearField
              label="Passed in"
              value={death}
              onChangeText={(value) => setYears({ birth, death: value })}
            />
          </View>
        )}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {renderContent()}
      </KeyboardAvoidingView>
    </Screen>
  );
}

function IdleState(): ReactNode {
  return (
    <MessageState
      title="Who are you looking for?"
      message="Part of a name is enough, and the spelling needn’t be perfect."
    >
      <Button
        label="Enter a plaque’s code"
        icon="keyboard"
        variant="text"
        onPress={() => router.navigate('/enter-code')}
      />
    </MessageState>
  );
}

const styles = StyleSheet.create({
  yearsButton: { minHeight: sizes.touchTarget, paddingHorizontal: 14, borderRadius: radii.pill },
  fields: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm, gap: spacing.md },
  years: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1 },
});
