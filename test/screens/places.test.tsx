import { screen } from '@testing-library/react-native';
import {
  buildArea,
  buildHospital,
  buildPlace,
  buildSquareRing,
  renderAppWithPlaces,
} from '../support/places';
import { enterText, pressButton, pressText } from '../support/userActions';

const OFFICE = buildPlace();
const CLINIC = buildHospital(5, {
  name: 'Clínica São José',
  addressText: 'Hill Road',
});

async function openPlaces(options) {
  const phone = await renderAppWithPlaces(options);
  await pressText('Places');
  return phone;
}

async function openPlaceSheet(place, options = {}) {
  const phone = await openPlaces({ places: [place], ...options });
  await pressText(place.name);
  return phone;
}

function listRowNames() {
  return screen
    .queryAllByLabelText(/^Directions to /)
    .map(button =>
      button.props.accessibilityLabel.replace('Directions to ', ''),
    );
}

describe('the list', () => {
  test('is sorted by distance', async () => {
    await openPlaces({ places: [buildHospital(40), OFFICE, buildHospital(5)] });

    expect(listRowNames()).toEqual([
      'Nairobi office',
      'Hospital 5',
      'Hospital 40',
    ]);
  });

  test.each([
    ['JOSE clinica', CLINIC],
    ['riverside', OFFICE],
    ['hospital', CLINIC],
  ])('finds one place for "%s"', async (query, expectedPlace) => {
    await openPlaces({ places: [OFFICE, CLINIC] });

    await enterText('Search places', query);

    expect(listRowNames()).toEqual([expectedPlace.name]);
  });

  test('says that a country has no places', async () => {
    await openPlaces({ places: [] });

    expect(
      screen.getByRole('heading', { name: 'No places yet' }),
    ).toBeOnTheScreen();
  });

  test('reports a failed download', async () => {
    await openPlaces({ countryCodes: [] });

    expect(
      screen.getByRole('heading', { name: 'No connection' }),
    ).toBeOnTheScreen();
  });
});

describe('the Place Sheet', () => {
  test('copies the address', async () => {
    const phone = await openPlaceSheet(OFFICE);

    await pressButton('Copy address');

    expect(phone.device.state.clipboardText).toBe('14 Riverside Drive');
  });

  test('copies the coordinates of a place without an address', async () => {
    const phone = await openPlaceSheet(buildPlace({ addressText: '' }));

    await pressButton('Copy address');

    expect(phone.device.state.clipboardText).toBe('-1.29000, 36.82930');
  });

  test('dials the phone number', async () => {
    const phone = await openPlaceSheet(OFFICE);

    await pressButton('Call');

    expect(phone.device.state.lastOpenedUrl).toBe('tel:+442079460123');
  });

  test('has no Call button without a phone number', async () => {
    await openPlaceSheet(buildPlace({ phone: null }));

    expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  });

  test('names the security area that contains the place', async () => {
    await openPlaceSheet(OFFICE, {
      areas: [buildArea({ polygon: buildSquareRing(OFFICE, 0.001) })],
    });

    expect(
      screen.getByText('Market district · Risk level 4 of 5, High'),
    ).toBeOnTheScreen();
  });

  test('offers the address and coordinates to copy if no maps app opens', async () => {
    const phone = await openPlaceSheet(OFFICE, {
      deviceState: { canOpenLinks: false },
    });

    await pressButton('Directions');
    await pressButton('Copy');

    expect(phone.device.state.clipboardText).toBe(
      'Nairobi office\n14 Riverside Drive\n-1.29000, 36.82930',
    );
  });
});
