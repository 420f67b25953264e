import { spacing } from '@rosemary/tokens';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ListCardSegment } from '../../shared/components/list-card-segment';
import { ListRow } from '../../shared/components/list-row';
import { MessageState } from '../../shared/components/message-state';
import { useContentPadding } from '../../shared/components/screen';
import { SearchInput } from '../../shared/components/search-input';
import type { Country } from './address';
import { filterCountries } from './country-search';

interface CountryPickerProps {
  countries: Country[];
  selectedCode: string;
  onSelect: (code: string) => void;
}

export function CountryPicker({
  countries,
  selectedCode,
  onSelect,
}: CountryPickerProps): ReactNode {
  const [text, setText] = useState('');
  const padding = useContentPadding();
  const selectedFirst = [
    ...countries.filter(({ code }) => code === selectedCode),
    ...countries.filter(({ code }) => code !== selectedCode),
  ];
  const matches = filterCountries(selectedFirst, text);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.picker}>
      <View style={styles.search}>
        <SearchInput autoFocus label="Search countries" value={text} onChangeText={setText} />
      </View>
      {matches.length === 0 ? (
        <MessageState icon="globe" title="No country matches" message="Try its name in English." />
      ) : (
        <FlashList
          // A new list starts at the top.
          key={text}
          data={matches}
          keyExtractor={({ code }) => code}
          renderItem={({ item: { code, name }, index }) => (
            <ListCardSegment index={index} rowCount={matches.length}>
              <ListRow
                label={name}
                isSelected={code === selectedCode}
                trailing={null}
                onPress={() => onSelect(code)}
              />
            </ListCardSegment>
          )}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={padding}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  search: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
