import Slider from '@react-native-community/slider';
import { radii, sizes, spacing } from '@rosemary/tokens';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '../../shared/components/card';
import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatDuration } from '../../shared/formatting/durations';
import { createStyleHook, useColors } from '../../shared/theme/theme';
import { seekAudio, toggleAudio, useAudioPlayback } from './audio-playback';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_SEC = 10;

interface RecordingCardProps {
  uri: string;
  title: string;
  description?: string;
  durationSec: number;
  isSeekable?: boolean;
}

/** Play, pause and seek for one recording. Its screen must call `useAudioLifecycle`. */
export function RecordingCard({
  uri,
  title,
  description,
  durationSec,
  isSeekable = true,
}: RecordingCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { status, positionSec } = useAudioPlayback(uri);
  // The slider's `value` stays at `startSec` during a drag, so that playback does not move it.
  const [drag, setDrag] = useState<{ startSec: number; currentSec: number }>();
  const isPaused = status === 'paused';
  const displayedSec =
    drag?.currentSec ?? (isPaused && positionSec === 0 ? durationSec : positionSec);

  function seekBy(offsetSec: number): void {
    seekAudio(uri, Math.min(Math.max(positionSec + offsetSec, 0), durationSec));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.controls}>
        <Touchable
          aria-label={`${isPaused ? 'Play' : 'Pause'} ${title}`}
          onPress={() => toggleAudio(uri)}
          style={styles.button}
        >
          {status === 'loading' ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name={isPaused ? 'play' : 'pause'} color="onPrimary" />
          )}
        </Touchable>
        <View style={styles.content}>
          <Text>{title}</Text>
          <View
            accessible
            role="slider"
            aria-label={`Position in ${title}`}
            aria-valuemin={0}
            aria-valuemax={Math.ceil(durationSec)}
            aria-valuenow={Math.floor(positionSec)}
            aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
            accessibilityActions={isSeekable ? ACCESSIBILITY_ACTIONS : []}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              seekBy(actionName === 'increment' ? ACCESSIBILITY_STEP_SEC : -ACCESSIBILITY_STEP_SEC)
            }
            style={styles.seekRow}
          >
            <View aria-hidden style={styles.content}>
              <Slider
                tapToSeek
                disabled={!isSeekable}
                thumbSize={16}
                value={drag?.startSec ?? positionSec}
                maximumValue={Math.max(durationSec, 1)}
                minimumTrackTintColor={colors.primary}
                maximumTrackTintColor={colors.border}
                thumbTintColor={colors.primary}
                onSlidingStart={() => setDrag({ startSec: positionSec, currentSec: positionSec })}
                onValueChange={(currentSec) =>
                  setDrag((state) => state && { ...state, currentSec })
                }
                onSlidingComplete={(targetSec) => {
                  setDrag(undefined);
                  seekAudio(uri, targetSec);
                }}
                style={styles.slider}
              />
            </View>
            <Text variant="numeric" color="textSecondary">
              {formatDuration(displayedSec)}
            </Text>
          </View>
        </View>
      </View>
      {description !== undefined && <Text color="textSecondary">{description}</Text>}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { paddingVertical: spacing.md, gap: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  content: { flex: 1 },
  // The slider keeps a full touch target without making the card taller.
  seekRow: {
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  slider: { height: sizes.touchTarget },
}));
