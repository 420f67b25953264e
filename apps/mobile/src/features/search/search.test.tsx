import { fireEvent, screen } from '@testing-library/react-native';

import { fakeServer, fillField, pressButton, renderApp } from '../../../dev/testing/render-app';

beforeEach(async () => {
  fakeServer.memorials.createMemorial({ bio: 'She kept bees.' });
  await renderApp();
  await pressButton('Search');
});

test('a signed-out visitor opens a result', async () => {
  await fillField('Their name', 'ada');

  await fireEvent.press(await screen.findByText('Ada Quill'));

  expect(await screen.findByText('She kept bees.')).toBeVisible();
});

test('says when nothing matches', async () => {
  await fillField('Their name', 'Zebedee');

  expect(await screen.findByText('No memorials match')).toBeVisible();
});

test('an incomplete year does not filter', async () => {
  await pressButton('Filter by years');
  await fillField('Born in', '19');

  await fillField('Their name', 'ada');

  expect(await screen.findByText('Ada Quill')).toBeVisible();
});

test.each(['1901', '١٩٠١'])('offers to drop the year %s, which matches nothing', async (year) => {
  await pressButton('Filter by years');
  await fillField('Born in', year);
  await fillField('Their name', 'ada');

  await pressButton('Search all years');

  expect(await screen.findByText('Ada Quill')).toBeVisible();
});

test('a new search after clearing does not show the earlier results', async () => {
  await fillField('Their name', 'ada');
  await screen.findByText('Ada Quill');
  await pressButton('Clear');

  await fillField('Their name', 'sam');

  expect(screen.queryByText('Ada Quill')).toBeNull();
});

test('a failed search can be retried', async () => {
  fakeServer.switches.offline = true;
  await fillField('Their name', 'ada');
  await screen.findByText('No connection', {}, { timeout: 5000 });
  fakeServer.switches.offline = false;

  await pressButton('Retry');

  expect(await screen.findByText('Ada Quill')).toBeVisible();
});
