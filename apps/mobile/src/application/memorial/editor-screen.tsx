import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { AccountGate } from '../../features/accounts/account-gate';
import { BasicsStep } from '../../features/editor/basics-step';
import { EditorGate } from '../../features/editor/editor-gate';
import type { EditorStepProps, StepDestination } from '../../features/editor/editor-step';
import { StepIndicator } from '../../features/editor/step-indicator';
import { StoryStep } from '../../features/editor/story-step';
import { MediaStep } from '../../features/media-editor/media-step';
import { useMemorial } from '../../features/memorials/memorial-queries';
import { TimelineStep } from '../../features/timeline/timeline-step';
import { PageTitle, StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { FieldSkeleton, PortraitSkeleton, TitleSkeleton } from '../../shared/components/skeleton';
import { useAndroidBack } from '../../shared/hooks/use-android-back';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { goBack } from '../../shared/navigation';

interface EditorStep {
  key: string;
  title: string;
  /** The label of the button that leads to this step. */
  entryLabel?: string;
  Content: ComponentType<EditorStepProps>;
}

const BASICS_STEP: EditorStep = { key: 'basics', title: 'The basics', Content: BasicsStep };
const STEPS: EditorStep[] = [
  BASICS_STEP,
  { key: 'story', title: 'Their story', entryLabel: 'Next: their story', Content: StoryStep },
  { key: 'timeline', title: 'Their timeline', entryLabel: 'Next: timeline', Content: TimelineStep },
  { key: 'media', title: 'Photos and voices', entryLabel: 'Next: photos', Content: MediaStep },
];
const STEP_TITLES = STEPS.map(({ title }) => title);

/** `id` is absent for a new memorial. `isNew` means that no Memorial view lies under the editor. */
type EditorParams = { id?: string; step?: string; isNew?: string };

export default function EditorScreen(): ReactNode {
  const { id, step: stepKey, isNew } = useLocalSearchParams<EditorParams>();
  const navigation = useNavigation();
  const step = (id && STEPS.find(({ key }) => key === stepKey)) || BASICS_STEP;
  const stepIndex = STEPS.indexOf(step);
  const nextStep = STEPS[stepIndex + 1];
  const position = `Step ${stepIndex + 1} of ${STEPS.length}`;
  useAnnouncement(`${position}, ${step.title}`);

  function leaveStep(destination: StepDestination, memorialId: string): void {
    // The user can close the editor while a slow save is running.
    if (!navigation.isFocused()) return;
    const path = `/memorials/${memorialId}`;
    if (destination === 'memorial') {
      if (id && !isNew) goBack();
      else router.replace(path);
    } else if (id) {
      selectStep(stepIndex + 1);
    } else {
      router.replace(`${path}/edit?isNew=true&step=${nextStep?.key}`);
    }
  }

  const stepProps = {
    heading: <PageTitle overline={position} title={step.title} />,
    nextLabel: nextStep?.entryLabel,
    leaveStep,
  };
  if (id) return <ExistingMemorialEditor memorialId={id} step={step} stepProps={stepProps} />;
  return (
    <Screen>
      <StackHeader title="New memorial" leadingIcon="close" />
      <StepIndicator titles={STEP_TITLES} currentIndex={0} />
      <AccountGate>{() => <BasicsStep memorial={undefined} {...stepProps} />}</AccountGate>
    </Screen>
  );
}

function selectStep(index: number): void {
  router.setParams({ step: STEPS[index]?.key });
}

interface ExistingMemorialEditorProps {
  memorialId: string;
  step: EditorStep;
  stepProps: Omit<EditorStepProps, 'memorial'>;
}

function ExistingMemorialEditor({
  memorialId,
  step,
  stepProps,
}: ExistingMemorialEditorProps): ReactNode {
  const stepIndex = STEPS.indexOf(step);
  const hasPreviousStep = stepIndex > 0;
  const selectPreviousStep = (): void => selectStep(stepIndex - 1);
  useAndroidBack(hasPreviousStep, selectPreviousStep);

  const skeleton = (
    <>
      <TitleSkeleton />
      {step === BASICS_STEP && <PortraitSkeleton width={64} />}
      <FieldSkeleton />
      <FieldSkeleton />
      <FieldSkeleton />
    </>
  );
  return (
    <Screen>
      <StackHeader
        title={useMemorial(memorialId).data?.fullName}
        leadingIcon={hasPreviousStep ? 'back' : 'close'}
        onLeadingPress={hasPreviousStep ? selectPreviousStep : goBack}
      />
      <StepIndicator titles={STEP_TITLES} currentIndex={stepIndex} onSelect={selectStep} />
      <EditorGate memorialId={memorialId} skeleton={skeleton}>
        {(memorial) => <step.Content key={memorial.id} memorial={memorial} {...stepProps} />}
      </EditorGate>
    </Screen>
  );
}
