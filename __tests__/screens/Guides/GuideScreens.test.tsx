import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderApp } from '../../support/renderApp';

const GUIDE = {
  id: 'national-pension',
  slug: 'national-pension',
  title: 'Paying into the pension',
  topic: 'pension',
  summary: 'Who must join.',
  keywords: ['retirement'],
  bodyMarkdown: '## Who must join\n\nResidents aged\n20 to 59.',
  sourceName: 'Japan Pension Service',
  sourceUrl: 'https://pension.test/join',
  sourceDate: '2026-04-01',
  lastCheckedAt: '2027-01-06',
  updatedAt: '2027-01-06T00:00:00Z',
};

async function renderGuideList() {
  const context = await renderApp({ guides: [GUIDE] });
  await pressControl('Guides');
  await screen.findByText(GUIDE.title);
  return context;
}

test('the list opens without an account and shows the checked date', async () => {
  await renderGuideList();

  expect(screen.getByText('Checked 6 Jan 2027')).toBeOnTheScreen();
});

test('a search without matches names the query', async () => {
  await renderGuideList();

  await enterText('Search guides', 'zebra');

  expect(screen.getByText('No results for “zebra”')).toBeOnTheScreen();
});

test('a saved guide opens without a connection', async () => {
  const { server } = await renderGuideList();
  server.handlers['GET /guides'] = () => 'disconnect';

  await pressControl(/^Paying into the pension/);

  expect(screen.getByText('Residents aged 20 to 59.')).toBeOnTheScreen();
});

test('a guide shows the date of its source', async () => {
  await renderGuideList();

  await pressControl(/^Paying into the pension/);

  expect(screen.getByText('Source dated 1 Apr 2026')).toBeOnTheScreen();
});

test('the source card opens the official page', async () => {
  const { platform } = await renderGuideList();
  await pressControl(/^Paying into the pension/);

  await pressControl(/Japan Pension Service/, 'link');

  expect(platform.systemLinks.openUrl).toHaveBeenCalledWith(GUIDE.sourceUrl);
});

test('a republished guide replaces the saved one', async () => {
  const { server } = await renderGuideList();
  server.guides = [{ ...GUIDE, bodyMarkdown: 'The rules have changed.' }];

  await pressControl(/^Paying into the pension/);

  expect(await screen.findByText('The rules have changed.')).toBeOnTheScreen();
});

test('a withdrawn guide says that it is not available', async () => {
  const { server } = await renderGuideList();
  server.guides = [];

  await pressControl(/^Paying into the pension/);

  expect(
    await screen.findByText('This guide is not available'),
  ).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const { server } = await renderApp({
    guides: [GUIDE],
    handlers: { 'GET /guides': () => 'disconnect' },
  });
  await pressControl('Guides');
  await screen.findByText('Could not load the guides');
  server.handlers = {};

  await pressControl('Try again');

  expect(await screen.findByText(GUIDE.title)).toBeOnTheScreen();
});
