import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import { fillNewMemorial, openStoryStep, receiveRemoteChange } from '../../../dev/testing/editor';
import { fakeServer, fillField, pressButton } from '../../../dev/testing/render-app';
import * as textFieldModule from '../../shared/components/text-field';
import * as touchableModule from '../../shared/components/touchable';

async function saveConflictingBio() {
  const { memorial } = await openStoryStep();
  await fillField('Short biography', 'From the phone.');
  memorial.bio = 'From the tablet.';
  const fieldErrors = { bio: 'edit_conflict' };
  fakeServer.nextRefusals.set(
    'update_memorial',
    new Refusal(409, 'edit_conflict', { fieldErrors }),
  );
  await pressButton('Save');
  return memorial;
}

test('saving Basics and Story leads to the Memorial view', async () => {
  await fillNewMemorial();

  await pressButton('Next: their story');
  await fillField('Short biography', 'A teacher.');
  await pressButton('Save');

  expect(await screen.findByText('A teacher.')).toBeVisible();
});

test('blocks a passing date before the birth date', async () => {
  await fillNewMemorial({ passingYear: '1924' });

  await pressButton('Save');

  expect(await screen.findByText('The date of passing is before the birth date.')).toBeVisible();
  expect(fakeServer.memorials.items).toEqual([]);
});

test('the calendar fills the date inputs', async () => {
  await fillNewMemorial();

  await pressButton('Born, calendar');
  await fireEvent(screen.getByTestId('date-picker'), 'select', new Date(1950, 2, 1));

  expect(screen.getByLabelText('Born, month')).toHaveDisplayValue('March');
});

test('typing in the obituary re-renders only that field', async () => {
  const renderTextField = jest.spyOn(textFieldModule, 'TextField');
  const renderTouchable = jest.spyOn(touchableModule, 'Touchable');
  await openStoryStep();
  await screen.findByLabelText('Obituary');
  expect(renderTouchable).toHaveBeenCalled();
  renderTextField.mockClear();
  renderTouchable.mockClear();

  await fillField('Obituary', 'Born by the harbour.');

  const renderedLabels = renderTextField.mock.calls.map(([props]) => props.label);
  expect(new Set(renderedLabels)).toEqual(new Set(['Obituary']));
  expect(renderTouchable).not.toHaveBeenCalled();
});

test('a newer memorial updates the unedited fields only', async () => {
  const { memorial } = await openStoryStep();
  await fillField('Short biography', 'From the phone.');

  await receiveRemoteChange(memorial, { bio: 'From the tablet.', obituary: 'A newer obituary.' });

  await screen.findByDisplayValue('A newer obituary.');
  expect(screen.getByLabelText('Short biography')).toHaveDisplayValue('From the phone.');
});

test('an edited field keeps its previous value when a newer memorial arrives', async () => {
  const { memorial } = await openStoryStep();
  await fillField('Short biography', 'From the phone.');
  await receiveRemoteChange(memorial, { bio: 'From the tablet.', obituary: 'A newer obituary.' });
  await screen.findByDisplayValue('A newer obituary.');

  await pressButton('Save');

  const body = { bio: 'From the phone.', previous: { bio: '' } };
  await waitFor(() =>
    expect(fakeServer.requestLog).toContainEqual({ operationId: 'update_memorial', body }),
  );
});

test('Save explains a biography over the limit in code points', async () => {
  await openStoryStep();
  await fillField('Short biography', '\u{1F339}'.repeat(502));

  await pressButton('Save');

  expect(await screen.findByText('This is 2 characters too long.')).toBeVisible();
});

test('sends only the changed field with its previous value', async () => {
  await openStoryStep();
  await fillField('Short biography', 'A teacher.');

  await pressButton('Save');

  const body = { bio: 'A teacher.', previous: { bio: '' } };
  await waitFor(() =>
    expect(fakeServer.requestLog).toContainEqual({ operationId: 'update_memorial', body }),
  );
});

test('an undecided conflict keeps the typed text', async () => {
  await saveConflictingBio();

  await pressButton('Decide later');

  expect(await screen.findByHintText(/changed on another device/)).toHaveDisplayValue(
    'From the phone.',
  );
});

test('a conflict can be resolved with the local version', async () => {
  const memorial = await saveConflictingBio();

  await pressButton('Replace it with mine');

  await waitFor(() => expect(memorial.bio).toBe('From the phone.'));
});
