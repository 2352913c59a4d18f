import { act, screen } from '@testing-library/react-native';
import { selectStays } from '../../src/store/selectors/staySelectors';
import { updateDevice } from '../support/tracking';
import { renderApp } from '../support/renderApp';
import { buildStay, loadStays } from '../support/stays';
import { startSignedInPhone } from '../support/TestPhone';
import { enterText, pressButton, pressElement } from '../support/userActions';

const DATE_ORDER_ERROR = 'The end date must be on or after the start date.';

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone();
});

async function openStays(stays) {
  await loadStays(phone, stays);
  await renderApp(phone);
  await pressButton(/Stays/);
}

async function selectStartDate(name) {
  await pressButton(/^Start date/);
  await pressElement(screen.getByRole('radio', { name }));
  await pressButton('Done');
}

describe('Home', () => {
  it.each([
    ['2027-01-11', '2027-01-19', '11 – 19 Jan · day 3 of 9'],
    ['2027-01-14', '2027-01-14', '14 Jan · tomorrow'],
    ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb · in 17 days'],
    ['2026-12-31', '2027-01-13', '31 Dec 2026 – 13 Jan 2027 · day 14 of 14'],
  ])(
    'describes a stay from %s to %s as "%s"',
    async (startDate, endDate, expectedText) => {
      await loadStays(phone, [
        buildStay({ startDate, endDate }),
        buildStay({
          id: 'stay-2',
          startDate: '2027-06-01',
          endDate: '2027-06-02',
        }),
      ]);

      await renderApp(phone);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

it('shows an error, not an empty list, when stays never loaded', async () => {
  await renderApp(phone);

  await pressButton(/Stays/);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

describe('the stay form', () => {
  it('names each missing field', async () => {
    await openStays([]);
    await pressButton('Add a stay');

    await pressButton('Save stay');

    for (const message of [
      'Choose a country.',
      'Enter a city.',
      'Choose a start date.',
      'Choose an end date.',
    ]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
  });

  it('validates the end date again when the start date changes', async () => {
    await openStays([buildStay()]);
    await pressButton(/Nairobi, Kenya/);

    await selectStartDate('20 January 2027');
    expect(screen.getByText(DATE_ORDER_ERROR)).toBeOnTheScreen();
    await selectStartDate('19 January 2027');

    expect(screen.queryByText(DATE_ORDER_ERROR)).toBeNull();
  });

  it('asks before discarding typed text', async () => {
    await openStays([]);
    await pressButton('Add a stay');
    await enterText('City', 'Kisumu');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('says that an offline deletion is pending', async () => {
    await openStays([buildStay()]);
    await act(() => updateDevice(phone, { isAirplaneMode: true }));
    await pressButton(/Nairobi, Kenya/);
    await pressButton('Delete stay');

    await pressButton('Delete');

    expect(
      screen.getByText(/still sees the stay you deleted/),
    ).toBeOnTheScreen();
  });

  it('keeps the stay when its deletion is cancelled', async () => {
    await openStays([buildStay()]);
    await pressButton(/Nairobi, Kenya/);
    await pressButton('Delete stay');

    await pressButton('Cancel');

    expect(selectStays(phone.state)).toHaveLength(1);
  });
});
