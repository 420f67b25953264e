import '@shopify/flash-list/jestSetup';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import {
  fakeServer,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '../../../dev/testing/render-app';

const TITLES = ['Born', 'Married', 'Retired'];

async function openTimelineStep(titles = TITLES) {
  const user = fakeServer.accounts.createUser();
  const memorial = fakeServer.memorials.createMemorial({ ownerId: user.id });
  for (const title of titles) fakeServer.timeline.createEvent(memorial.id, { title });
  await renderApp({ initialUrl: `/memorials/${memorial.id}/edit?step=timeline`, user });
  return memorial;
}

async function openTimelineTab(eventFields = []) {
  const memorial = fakeServer.memorials.createMemorial();
  for (const fields of eventFields) fakeServer.timeline.createEvent(memorial.id, fields);
  await renderApp({ initialUrl: `/memorials/${memorial.id}` });
  await fireEvent.press(await screen.findByRole('tab', { name: 'Timeline' }));
}

async function fillNewEvent(title, year) {
  await pressButton('Add an event');
  await fillField('Title', title);
  await fillField('Date, year', year);
}

async function saveConflictingTitle() {
  const memorial = await openTimelineStep(['Married']);
  await pressButton('Edit Married');
  await fillField('Title', 'Married Samuel');
  memorial.timelineEvents[0].title = 'Wedding day';
  const refusal = new Refusal(409, 'edit_conflict', { fieldErrors: { title: 'edit_conflict' } });
  fakeServer.nextRefusals.set('update_timeline_event', refusal);
  await pressButton('Save event');
  await screen.findByText('The title was changed on another device');
  return memorial;
}

function listStoredTitles(memorial) {
  return memorial.timelineEvents.map(({ title }) => title);
}

test('the tab shows a date only to its precision', async () => {
  await openTimelineTab([{ date: '1956-01-01', datePrecision: 'year', approximate: true }]);

  expect(await screen.findByText('c. 1956')).toBeOnTheScreen();
});

test('the tab mounts only part of a long timeline', async () => {
  await openTimelineTab(Array.from({ length: 500 }, () => ({ title: 'Birthday' })));

  expect((await screen.findAllByText('Birthday')).length).toBeLessThan(50);
});

test('the empty tab offers a visitor no editing', async () => {
  await openTimelineTab();

  expect(await screen.findByText('No life events yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add an event' })).toBeNull();
});

test('adds an event with an approximate year', async () => {
  const memorial = await openTimelineStep([]);
  await fillNewEvent('Left for college', '1956');
  await fireEvent.press(screen.getByRole('checkbox'));

  await pressButton('Save event');

  await screen.findByRole('button', { name: 'Edit Left for college' });
  expect(memorial.timelineEvents).toMatchObject([
    { date: '1956-01-01', datePrecision: 'year', approximate: true },
  ]);
});

test.each([
  ['1937', /before they were born/],
  ['2025', /after they passed away/],
])('warns about the year %s and still saves it', async (year, expectedWarning) => {
  const memorial = await openTimelineStep([]);
  await fillNewEvent('A gathering', year);
  expect(screen.getByText(expectedWarning)).toBeVisible();

  await pressButton('Save event');

  await waitFor(() => expect(listStoredTitles(memorial)).toEqual(['A gathering']));
});

test('the year of birth gets no warning', async () => {
  await openTimelineStep([]);

  await fillNewEvent('Born', '1938');

  expect(screen.queryByText(/You can still save it/)).toBeNull();
});

test('an unsaved event survives a restart', async () => {
  const memorial = await openTimelineStep([]);
  await fillNewEvent('Left for college', '1956');

  await restartApp(`/memorials/${memorial.id}/edit?step=timeline`);
  await pressButton('Finish your unsaved event');

  expect(await screen.findByDisplayValue('Left for college')).toBeVisible();
});

test('a full timeline names its limit', async () => {
  await openTimelineStep([]);
  await fillNewEvent('Left for college', '1956');
  const refusal = new Refusal(409, 'timeline_full', { details: { limit: 500 } });
  fakeServer.nextRefusals.set('create_timeline_event', refusal);

  await pressButton('Save event');

  expect(await screen.findByText(/up to 500 events/)).toBeVisible();
});

test('saves consecutive moves in order', async () => {
  const memorial = await openTimelineStep();

  await pressButton('Move Retired up');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Move Retired down' })).toBeEnabled(),
  );
  await pressButton('Move Retired up');

  await waitFor(() => expect(listStoredTitles(memorial)).toEqual(['Retired', 'Born', 'Married']));
});

test('undoes a move that fails', async () => {
  await openTimelineStep();
  await screen.findByText('Born');
  fakeServer.switches.offline = true;

  await pressButton('Move Born down');

  await screen.findByText(/This needs a connection/);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Move Born up' })).toBeDisabled());
});

test('deletes an event after confirmation', async () => {
  const memorial = await openTimelineStep();

  await pressButton('Delete Married');
  await pressButton('Delete event');

  await screen.findByText('Event deleted');
  expect(listStoredTitles(memorial)).toEqual(['Born', 'Retired']);
});

test('an undecided conflict keeps the typed text', async () => {
  await saveConflictingTitle();

  await pressButton('Decide later');

  await screen.findByText(/Your version is still here/);
  expect(screen.getByDisplayValue('Married Samuel')).toBeVisible();
});

test('a conflict can be resolved with the typed text', async () => {
  const memorial = await saveConflictingTitle();

  await pressButton('Replace it with mine');

  await waitFor(() => expect(listStoredTitles(memorial)).toEqual(['Married Samuel']));
});

test('an event that another device deleted during the edit can be saved again', async () => {
  const memorial = await openTimelineStep(['Married']);
  await pressButton('Edit Married');
  await fillField('Title', 'Married Samuel');
  memorial.timelineEvents = [];
  await pressButton('Save event');
  await screen.findByText(/deleted on another device/);

  await pressButton('Save event');

  await waitFor(() => expect(listStoredTitles(memorial)).toEqual(['Married Samuel']));
});

test('the draft of an event that another device deleted can be reopened', async () => {
  const memorial = await openTimelineStep(['Married']);
  await pressButton('Edit Married');
  await fillField('Title', 'Married Samuel');
  memorial.timelineEvents = [];
  await restartApp(`/memorials/${memorial.id}/edit?step=timeline`);

  await pressButton('See your changes');

  expect(await screen.findByDisplayValue('Married Samuel')).toBeVisible();
});
