import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../components/button';
import { IconButton } from '../components/icon-button';
import { ListRow } from '../components/list-row';
import { confirmAction, useFeedbackStore } from './feedback';

async function deleteAfterConfirmation() {
  await confirmAction({ title: 'Delete?', confirmLabel: 'Yes' });
  await new Promise(jest.fn());
}

describe.each([Button, IconButton, ListRow])('%p', (Control) => {
  beforeEach(async () => {
    await render(<Control label="Delete" icon="delete" onPress={deleteAfterConfirmation} />);
    await fireEvent.press(screen.getByRole('button'));
  });

  test('shows no progress behind its dialog', () => {
    expect(screen.getByRole('button')).not.toBeBusy();
  });

  test('shows progress after the confirmation', async () => {
    await act(() => useFeedbackStore.getState().dialog.close(0));

    expect(screen.getByRole('button')).toBeBusy();
  });
});
