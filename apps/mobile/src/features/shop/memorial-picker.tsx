import { radii, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';

import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { showActionSheet, showToast } from '../../shared/feedback/feedback';
import { createStyleHook } from '../../shared/theme/theme';
import { formatLifeYears, type MemorialSummary } from '../memorials/memorial';
import { MemorialPortrait } from '../memorials/memorial-portrait';
import { changeDesign, getDesignDraft, type Design } from './design-draft';

/** Replaces the text too, so that one person's name is not engraved beside another's code. */
function selectMemorial(design: Design, memorial: MemorialSummary): void {
  if (memorial.id === design.memorial?.id) return;
  const previousText = getDesignDraft(design.draftKey)?.engravingText;
  changeDesign(design, { memorialId: memorial.id, engravingText: undefined });
  if (previousText === undefined) return;
  showToast('The engraving now has their name', {
    label: 'Undo',
    onPress: () => changeDesign(design, { engravingText: previousText }),
  });
}

interface MemorialPickerProps {
  design: Design;
  memorials: MemorialSummary[];
}

/** Shows nothing unless there is more than one memorial to choose from. */
export function MemorialPicker({ design, memorials }: MemorialPickerProps): ReactNode {
  const styles = useStyles();
  if (!design.memorial || memorials.length < 2) return null;

  const actions = memorials.map((memorial) => ({
    label: memorial.fullName,
    detail: formatLifeYears(memorial),
    isSelected: memorial === design.memorial,
    onPress: () => selectMemorial(design, memorial),
  }));
  return (
    <Touchable
      aria-label={`Change the memorial, ${design.memorial.fullName}`}
      onPress={() => showActionSheet({ title: 'Who is this plaque for?', actions })}
      style={styles.row}
    >
      <MemorialPortrait memorial={design.memorial} width={28} />
      <Text variant="heading" numberOfLines={2} style={styles.name}>
        {design.memorial.fullName}
      </Text>
      <Text variant="bodyStrong" color="primary">
        Change
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flex: 1, minWidth: 0, paddingTop: spacing.xs },
}));
