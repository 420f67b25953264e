import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, renderApp } from '../../dev/testing/render-app';
import { confirmAction, showActionSheet, showToast } from '../shared/feedback/feedback';

beforeEach(async () => {
  jest.clearAllMocks();
  await renderApp();
  await screen.findByText('Keep theirs close.');
});

test('announces a toast again when it repeats', async () => {
  await act(() => showToast('Copied'));
  await act(() => showToast('Copied'));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledTimes(2);
});

test('a dialog takes the screen reader’s focus', async () => {
  await act(() => void confirmAction({ title: 'Resend?', confirmLabel: 'Yes' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
});

describe('the progress indicator of a menu action', () => {
  async function runActionForOneSecond(onPress) {
    await act(() => showActionSheet({ actions: [{ label: 'Resend', onPress }] }));
    await pressButton('Resend');
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  test('appears while the action is pending', async () => {
    await runActionForOneSecond(() => new Promise((resolve) => setTimeout(resolve, 5000)));

    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  test('disappears when the action settles', async () => {
    await runActionForOneSecond(() => new Promise((resolve) => setTimeout(resolve, 800)));

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('does not appear while the action waits for a confirmation', async () => {
    await runActionForOneSecond(() => confirmAction({ title: 'Resend?', confirmLabel: 'Yes' }));

    expect(screen.queryByText('One moment', { includeHiddenElements: true })).toBeNull();
  });
});
