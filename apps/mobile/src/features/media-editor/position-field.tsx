import type { ReactNode } from 'react';

import { Field } from '../../shared/components/field';
import type { IconName } from '../../shared/components/icon-symbols';
import { Text } from '../../shared/components/text';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import type { MediaItem } from '../media/media-item';
import { useMoveMediaItem } from '../media/media-queries';
import { runAction } from '../requests/run-action';
import { ToolButton, ToolRow } from './tool-button';

interface PositionFieldProps {
  item: MediaItem;
  section: MediaItem[];
}

/** Reordering without dragging. Each move is saved at once. */
export function PositionField({ item, section }: PositionFieldProps): ReactNode {
  const moveItem = useMoveMediaItem(item.memorialId);
  const index = section.indexOf(item);
  const lastIndex = section.length - 1;
  const position = `${index + 1} of ${section.length}`;
  useAnnouncement(position);
  const moves: { label: string; icon: IconName; targetIndex: number }[] = [
    { label: 'First', icon: 'first', targetIndex: 0 },
    { label: 'Earlier', icon: 'previous', targetIndex: Math.max(index - 1, 0) },
    { label: 'Later', icon: 'next', targetIndex: Math.min(index + 1, lastIndex) },
    { label: 'Last', icon: 'last', targetIndex: lastIndex },
  ];
  const positionText = (
    <Text variant="numeric" color="textSecondary">
      {position}
    </Text>
  );
  return (
    <Field label="Place in the gallery" labelAccessory={positionText}>
      <ToolRow>
        {moves.map(({ label, icon, targetIndex }) => (
          <ToolButton
            key={label}
            label={label}
            accessibilityLabel={`Move ${label.toLowerCase()}`}
            icon={icon}
            isDisabled={targetIndex === index}
            onPress={() => void runAction(() => moveItem(item, targetIndex))}
          />
        ))}
      </ToolRow>
    </Field>
  );
}
