import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTestPlatform } from '../../support/createTestPlatform';
import { createDocument } from '../../support/fixtures';
import { openDocument } from '../../support/openDocument';
import { enterText, pressControl } from '../../support/renderApp';

async function openForm(...parameters: Parameters<typeof openDocument>) {
  const context = await openDocument(...parameters);
  await pressControl('Edit');
  return context;
}

test('an invalid amount shows its error and disables Save', async () => {
  await openForm();

  await enterText('Amount', '12,a00');

  expect(
    screen.getByText(
      'The amount must be a whole number of yen, from 0 to 99,999,999.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a saved amount appears in the headline, marked as edited', async () => {
  await openForm();
  await enterText('Amount', '１２，０００');

  await pressControl('Save');

  expect(
    screen.getByRole('heading', { name: /^Pay ¥12,000/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('You edited this amount')).toBeOnTheScreen();
});

test('saves the date from the platform picker', async () => {
  const platform = { ...createTestPlatform(), DatePicker: jest.fn(() => null) };
  const { waitForSentEdit } = await openForm({}, { platform });
  await pressControl('Deadline date: Mon 1 Feb 2027');
  await act(async () =>
    platform.DatePicker.mock.lastCall[0].onConfirm('2027-03-01'),
  );

  await pressControl('Save');

  expect(await waitForSentEdit()).toEqual({
    deadline: '2027-03-01',
    isVerified: true,
  });
});

test('saving unchanged values confirms a low-confidence document', async () => {
  const { waitForSentEdit } = await openDocument({ confidence: 0.4 });
  await pressControl('Check date and amount');

  await pressControl('Save');

  expect(await waitForSentEdit()).toEqual({ isVerified: true });
  expect(screen.queryByText('Please verify: low confidence')).toBeNull();
});

test('does not undo what another phone changed while the form was open', async () => {
  const { server, setOnline, waitForSentEdit } = await openForm();
  await enterText('Note', 'Ask the landlord');
  await setOnline(false);
  server.documents = [createDocument({ amountYen: 5000 })];
  await setOnline(true);
  await screen.findAllByText('¥5,000', { includeHiddenElements: true });

  await pressControl('Save');

  expect(await waitForSentEdit()).toEqual({
    note: 'Ask the landlord',
    isVerified: true,
  });
});

test('Cancel leaves an unchanged form at once', async () => {
  await openForm();

  await pressControl('Cancel');

  expect(screen.getByText('Mark done')).toBeOnTheScreen();
});

describe('with typed text', () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  let context;

  beforeEach(async () => {
    addBackListener.mockClear();
    context = await openForm();
    await enterText('Note', 'Ask the landlord');
  });

  test('Keep editing keeps the text', async () => {
    await pressControl('Cancel');

    await pressControl('Keep editing');

    expect(
      await screen.findByDisplayValue('Ask the landlord'),
    ).toBeOnTheScreen();
  });

  test('Discard leaves without sending anything', async () => {
    await pressControl('Cancel');

    await pressControl('Discard');

    expect(await screen.findByText('Mark done')).toBeOnTheScreen();
    expect(context.getSentEdits()).toEqual([]);
  });

  test("Android's back button asks first", async () => {
    const listeners = addBackListener.mock.calls.map(
      ([, listener]) => listener,
    );

    await act(async () => listeners.findLast(listener => listener()));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the iOS back swipe asks first', async () => {
    const [nativeScreen] = screen.UNSAFE_getAllByProps({
      preventNativeDismiss: true,
    });

    await fireEventAsync(nativeScreen, 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
