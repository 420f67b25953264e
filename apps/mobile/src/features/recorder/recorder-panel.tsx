import { radii, spacing } from '@rosemary/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';
import { PageTitle } from '../../shared/components/headers';
import { HeroCard } from '../../shared/components/hero-card';
import { Notice } from '../../shared/components/notice';
import { ScreenFooter, ScreenScrollView } from '../../shared/components/screen';
import { Text } from '../../shared/components/text';
import { formatDuration } from '../../shared/formatting/durations';
import { playSuccessHaptic } from '../../shared/haptics';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { createStyleHook } from '../../shared/theme/theme';
import { runAction } from '../requests/run-action';
import { FILE_ERROR_MESSAGE } from '../uploads/enqueue-files';
import {
  addRecordingDraft,
  recoverRecording,
  setActiveRecording,
} from '../uploads/recording-drafts';
import type { SourceFile } from '../uploads/upload-store';
import { MAX_RECORDING_SEC, useVoiceRecorder } from './use-voice-recorder';

const LABEL_BY_STATUS = { idle: 'Ready', recording: 'Recording', paused: 'Paused' };
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;
const WARNING_THRESHOLD_SEC = MAX_RECORDING_SEC - 60;

/** Records audio, and persists the result as a `draft` upload. */
export function RecorderPanel({ memorialId }: { memorialId: string }): ReactNode {
  const styles = useStyles();
  const [unsavedFile, setUnsavedFile] = useState<SourceFile>();
  const { status, durationSec, levels, ...recorder } = useVoiceRecorder({
    onProgress: (file) => setActiveRecording(memorialId, file),
    onFinish: saveDraft,
  });
  // A start is not announced, because the microphone would record the screen reader.
  useAnnouncement(status === 'paused' ? 'Recording paused' : undefined);
  useAnnouncement(unsavedFile && FILE_ERROR_MESSAGE);
  // A new recording would replace one that an earlier instance of this screen left behind.
  useEffect(() => void runAction(recoverRecording), []);

  function saveDraft(file: SourceFile): Promise<void> {
    return addRecordingDraft(memorialId, file).then(playSuccessHaptic, () => setUnsavedFile(file));
  }

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <PageTitle
          overline="In your own voice"
          title="Record a memory"
          description="A story, a poem, or a song they loved. You can listen back first."
        />
        {unsavedFile && (
          <Notice
            tone="danger"
            icon="error"
            message={FILE_ERROR_MESSAGE}
            action={{ label: 'Retry', onPress: () => saveDraft(unsavedFile) }}
          />
        )}
        <HeroCard style={styles.card}>
          <Text variant="overline" color="heroAccent">
            {LABEL_BY_STATUS[status]}
          </Text>
          <Text
            role="timer"
            variant="numeric"
            color="onHero"
            maxFontSizeMultiplier={1.3}
            style={styles.timer}
          >
            {formatDuration(durationSec)}
          </Text>
          <View aria-hidden style={styles.waveform}>
            {levels.map((level, index) => (
              <View
                key={index}
                style={[styles.bar, { height: Math.max(level * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT) }]}
              />
            ))}
          </View>
          <Text variant="caption" color="onHero" isCentered>
            {durationSec < WARNING_THRESHOLD_SEC
              ? `Up to ${MAX_RECORDING_SEC / 60} minutes`
              : 'Under a minute left. It will stop by itself and be kept.'}
          </Text>
        </HeroCard>
      </ScreenScrollView>
      <ScreenFooter>
        {status === 'idle' ? (
          <Button
            label="Start recording"
            icon="microphone"
            isDisabled={unsavedFile !== undefined}
            onPress={() => runAction(recorder.startRecording)}
          />
        ) : (
          <ButtonRow>
            <Button
              label={status === 'paused' ? 'Continue' : 'Pause'}
              icon={status === 'paused' ? 'microphone' : 'pause'}
              variant="secondary"
              onPress={() => runAction(async () => recorder.togglePause())}
            />
            <Button label="Finish" icon="check" onPress={() => runAction(recorder.stopRecording)} />
          </ButtonRow>
        )}
      </ScreenFooter>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { paddingBottom: spacing.xl, gap: spacing.xl },
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  timer: { fontSize: 52, lineHeight: 60 },
  waveform: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { width: MIN_BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.heroAccent },
}));
