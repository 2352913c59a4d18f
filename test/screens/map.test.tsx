import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { RISK_COLORS } from '../../src/theme/riskLevels';
import { isPointInBounds } from '../../src/utils/bounds';
import { formatIsoTime, MINUTE_MS } from '../../src/utils/time';
import {
  buildArea,
  buildCurrentStay,
  buildHospital,
  buildPlace,
  NAIROBI,
  offsetNorth,
  renderAppWithPlaces,
} from '../support/places';
import { advanceTime } from '../support/renderApp';
import {
  pressButton,
  pressElement,
  updateDevice,
} from '../support/userActions';

async function openMap(options) {
  const phone = await renderAppWithPlaces(options);
  await pressElement(screen.getByLabelText('Map'));
  return phone;
}

function listMarkerLabels() {
  return screen
    .queryAllByTestId('map-marker')
    .map(marker => marker.props.accessibilityLabel);
}

function isPointInFrame(point) {
  return isPointInBounds(point, screen.getByTestId('map').props.frame);
}

test('shows the places, the stay and the position', async () => {
  await openMap({ places: [buildPlace()], stays: [buildCurrentStay()] });

  expect(listMarkerLabels()).toEqual([
    'Nairobi office, Company office',
    'Acacia Court Hotel, Your stay',
    'Your position',
  ]);
});

test('opens framed on what is near', async () => {
  const places = [buildHospital(2), buildHospital(5), buildHospital(40)];

  await openMap({ places });

  expect([NAIROBI, ...places].map(isPointInFrame)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('a filter moves to its nearest match if none is in view', async () => {
  const hospital = buildHospital(40);
  await openMap({ places: [buildPlace(), hospital] });

  await pressElement(screen.getByRole('radio', { name: 'Hospitals' }));

  expect(isPointInFrame(hospital)).toBe(true);
  expect(listMarkerLabels()).toEqual([
    'Hospital 40, Hospital',
    'Your position',
  ]);
});

test('a malformed area does not stop the others from being drawn', async () => {
  await openMap({
    areas: [
      buildArea({ label: 'Malformed', level: 2, polygon: [[1], null, []] }),
      buildArea(),
    ],
  });

  expect(screen.getByTestId('map-polygon')).toHaveProp(
    'strokeColor',
    RISK_COLORS[4].fill,
  );
});

test('an area disappears at its expiry while offline', async () => {
  const phone = await openMap({
    areas: [buildArea({ validUntil: formatIsoTime(Date.now() + MINUTE_MS) })],
  });
  await updateDevice(phone, { isAirplaneMode: true });
  expect(screen.getByTestId('map-polygon')).toBeOnTheScreen();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.queryByTestId('map-polygon')).toBeNull();
});

test('a press on overlapping areas opens the one with the highest level', async () => {
  await openMap({
    areas: [buildArea({ label: 'County', level: 2 }), buildArea()],
  });

  fireEvent(screen.getByTestId('map'), 'mapPress', offsetNorth(3));
  await advanceTime();

  expect(
    screen.getByRole('heading', { name: 'Market district' }),
  ).toBeOnTheScreen();
});

test('2,000 places in view are drawn as fewer than 100 markers', async () => {
  const places = Array.from({ length: 2_000 }, (_value, index) =>
    buildPlace({
      name: `Place ${index}`,
      lat: -4 + (index % 50) * 0.16,
      lng: 35 + Math.floor(index / 50) * 0.15,
    }),
  );

  await openMap({
    places,
    stays: [buildCurrentStay({ lat: null, lng: null })],
    deviceState: { position: null },
  });

  const placeCounts = listMarkerLabels().map(
    label => Number.parseInt(label, 10) || 1,
  );
  expect(placeCounts.length).toBeLessThan(100);
  expect(placeCounts.reduce((sum, count) => sum + count)).toBe(2_000);
});

test('places in one building open as a list', async () => {
  await openMap({
    places: [buildPlace(), buildPlace({ name: 'Consulate', type: 'embassy' })],
  });

  await pressElement(screen.getByLabelText('2 places'));

  expect(
    screen.getByRole('button', { name: 'Directions to Consulate' }),
  ).toBeOnTheScreen();
});

test('the locate button requests the permission and shows the position', async () => {
  await openMap({ deviceState: { permissions: { location: 'requestable' } } });

  await pressButton('Show my position');

  expect(listMarkerLabels()).toEqual(['Your position']);
});

test('the locate button reports a fix that times out', async () => {
  await openMap({ deviceState: { position: null } });

  await pressButton('Show my position');
  await advanceTime(8_000);

  expect(
    screen.getByText(/Your position could not be found/),
  ).toBeOnTheScreen();
});

test('without a Maps key the tab shows the list and mounts no map', async () => {
  await openMap({ places: [buildPlace()], deviceState: { hasMapsKey: false } });

  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByText('Nairobi office')).toBeOnTheScreen();
});

test('the Android back button closes a sheet before it leaves the map', async () => {
  await openMap({ places: [buildPlace()] });
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressElement(screen.getByLabelText('Nairobi office, Company office'));
  const [, handleBackPress] = addListener.mock.lastCall;
  platform.restore();

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Directions')).toBeNull();
});
