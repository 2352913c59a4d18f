import { screen } from '@testing-library/react-native';
import {
  buildCurrentStay,
  buildHospital,
  offsetNorth,
  renderAppWithPlaces,
} from '../support/places';
import { advanceTime } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const LOCATION_BLOCKED = { permissions: { location: 'blocked' } };
const AMBULANCE_LABEL = 'Call an ambulance · 999';

async function openNearestHospital(options) {
  const phone = await renderAppWithPlaces(options);
  await pressButton('Nearest hospital');
  return phone;
}

function listTexts(pattern) {
  return screen.queryAllByText(pattern).map(text => text.props.children);
}

function listHospitalNames() {
  return listTexts(/^Hospital \d+$/);
}

test('lists the nearest hospital and the next two', async () => {
  await openNearestHospital({
    places: [40, 2, 90, 5].map(distanceKm => buildHospital(distanceKm)),
  });

  expect(listHospitalNames()).toEqual([
    'Hospital 2',
    'Hospital 5',
    'Hospital 40',
  ]);
});

test('says when the position is approximate', async () => {
  await openNearestHospital({
    places: [buildHospital(2)],
    deviceState: { isLocationPrecise: false },
  });

  expect(screen.getByText(/can be off by 2.0 km/)).toBeOnTheScreen();
});

test('counts only hospitals that the provider chose', async () => {
  await openNearestHospital({
    places: [
      buildHospital(1, { source: 'company' }),
      buildHospital(2, { type: 'embassy' }),
      buildHospital(5),
    ],
  });

  expect(listHospitalNames()).toEqual(['Hospital 5']);
});

test('flags a nearer hospital in another cached country', async () => {
  await openNearestHospital({
    places: [buildHospital(40), buildHospital(5, { countryCode: 'TZ' })],
    stays: [buildCurrentStay({ countryCode: 'TZ' })],
    countryCodes: ['KE', 'TZ'],
  });

  expect(listTexts(/^Hospital \d|^Across/)).toEqual([
    'Hospital 5',
    'Across the border: Tanzania',
    'Hospital 40',
  ]);
});

test("warns that the traveller's own country is not downloaded", async () => {
  await openNearestHospital({
    places: [buildHospital(5, { countryCode: 'TZ' })],
    stays: [buildCurrentStay({ countryCode: 'TZ' })],
    countryCodes: ['TZ'],
    deviceState: { permissions: { location: 'requestable' } },
  });

  await pressButton('Allow location');

  expect(
    screen.getByText(/Hospitals for Kenya are not downloaded/),
  ).toBeOnTheScreen();
});

test.each([
  [199, ['Hospital 199', AMBULANCE_LABEL]],
  [201, [AMBULANCE_LABEL, 'Hospital 201']],
])(
  'orders a hospital at %d km and the emergency number as %j',
  async (distanceKm, expectedOrder) => {
    await openNearestHospital({ places: [buildHospital(distanceKm)] });

    expect(listTexts(/^Hospital \d|^Call an ambulance/)).toEqual(expectedOrder);
  },
);

test('dials the local emergency number', async () => {
  const phone = await openNearestHospital({ places: [] });

  await pressButton(AMBULANCE_LABEL);

  expect(phone.device.state.lastOpenedUrl).toBe('tel:999');
});

test('without a position it measures from the stay and says so', async () => {
  await openNearestHospital({
    places: [buildHospital(2), buildHospital(40)],
    stays: [buildCurrentStay({ city: 'Thika', ...offsetNorth(39) })],
    deviceState: LOCATION_BLOCKED,
  });

  expect(listHospitalNames()).toEqual(['Hospital 40', 'Hospital 2']);
  expect(
    screen.getByText('Distances are measured from your stay in Thika.'),
  ).toBeOnTheScreen();
});

test.each([
  ['No chosen hospital nearby', { places: [] }],
  ['Hospitals not downloaded', { countryCodes: [] }],
  ['We do not know where you are', { deviceState: LOCATION_BLOCKED }],
])('shows the state "%s"', async (expectedHeading, options) => {
  await openNearestHospital(options);

  expect(
    screen.getByRole('heading', { name: expectedHeading }),
  ).toBeOnTheScreen();
});

test('stops waiting for a fix after the timeout', async () => {
  await openNearestHospital({ deviceState: { position: null } });
  expect(screen.getByText('Finding your position')).toBeOnTheScreen();

  await advanceTime(8_000);

  expect(
    screen.getByRole('heading', { name: 'We do not know where you are' }),
  ).toBeOnTheScreen();
});

test('"Try again" repeats a failed download', async () => {
  const phone = await openNearestHospital({ countryCodes: [] });
  phone.api.handleRoute('GET /countries/KE/places', () => ({
    data: { items: [buildHospital(2)] },
  }));

  await pressButton('Try again');

  expect(listHospitalNames()).toEqual(['Hospital 2']);
});
