import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { getServices } from '../../infrastructure/services';
import { Button } from '../../shared/components/button';
import { StackHeader } from '../../shared/components/headers';
import { MessageState, type MessageStateProps } from '../../shared/components/message-state';
import { Screen } from '../../shared/components/screen';
import { runAction } from '../requests/run-action';
import { Viewfinder } from './viewfinder';

export default function ScannerScreen(): ReactNode {
  const { qrCamera } = getServices();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  // Refetched on return to the foreground, which is how a change in Settings arrives.
  const { data: permission, ...permissionQuery } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => qrCamera.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    await qrCamera.requestPermission();
    await permissionQuery.refetch();
  }

  if (permissionQuery.isPending) return <Screen />;
  if (!permission || hasCameraFailed) {
    return (
      <CameraMessage title="The camera didn’t start" message="Another app may be using it.">
        <Button
          label="Retry"
          icon="retry"
          onPress={() => permissionQuery.refetch().then(() => setHasCameraFailed(false))}
        />
      </CameraMessage>
    );
  }
  if (permission.granted) return <Viewfinder onError={() => setHasCameraFailed(true)} />;
  if (permission.canAskAgain) {
    return (
      <CameraMessage
        title="Scan with your camera"
        message="It reads the code on a plaque or card. No picture is kept."
      >
        <Button label="Continue" onPress={() => runAction(requestPermission)} />
      </CameraMessage>
    );
  }
  return (
    <CameraMessage
      title="The camera is turned off"
      message="To scan, open Settings and allow Camera for Rosemary. You can also type the code."
    >
      <Button label="Open Settings" onPress={() => runAction(() => Linking.openSettings())} />
    </CameraMessage>
  );
}

function CameraMessage({ children, ...props }: PropsWithChildren<MessageStateProps>): ReactNode {
  return (
    <Screen>
      <StackHeader title="Scan a plaque" leadingIcon="close" />
      <MessageState icon="scan" {...props}>
        {children}
        <Button
          label="Enter the code instead"
          icon="keyboard"
          variant="secondary"
          onPress={() => router.replace('/enter-code')}
        />
      </MessageState>
    </Screen>
  );
}
