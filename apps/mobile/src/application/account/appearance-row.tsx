import type { ReactNode } from 'react';

import { ListRow } from '../../shared/components/list-row';
import { showActionSheet } from '../../shared/feedback/feedback';
import { useAppearanceStore } from '../../shared/theme/appearance-store';

const OPTIONS = [
  { preference: 'system', label: 'Same as my phone' },
  { preference: 'light', label: 'Light' },
  { preference: 'dark', label: 'Dark' },
] as const;

export function AppearanceRow(): ReactNode {
  const currentPreference = useAppearanceStore((state) => state.preference);
  const actions = OPTIONS.map(({ preference, label }) => ({
    label,
    isSelected: preference === currentPreference,
    onPress: () => useAppearanceStore.setState({ preference }),
  }));
  return (
    <ListRow
      label="Appearance"
      detail={OPTIONS.find(({ preference }) => preference === currentPreference)?.label}
      icon="appearance"
      onPress={() => showActionSheet({ title: 'Appearance', actions })}
    />
  );
}
