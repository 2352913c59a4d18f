import { format } from 'date-fns/format';
import { DEFAULT_DEVICE_STATE } from '../../dev/fakes/FakeDevice';
import { METERS_PER_DEGREE } from '../../src/utils/bounds';
import { createErrorResponse } from './FakeApi';
import { renderApp } from './renderApp';
import { TestPhone } from './TestPhone';

export const NAIROBI = DEFAULT_DEVICE_STATE.position;

export function offsetNorth(distanceKm, origin = NAIROBI) {
  return {
    lat: origin.lat + (distanceKm * 1_000) / METERS_PER_DEGREE,
    lng: origin.lng,
  };
}

export function buildPlace(overrides = {}) {
  const name = overrides.name ?? 'Nairobi office';
  return {
    id: name,
    clientId: 'northwind',
    countryCode: 'KE',
    type: 'office',
    source: 'company',
    name,
    lat: -1.29,
    lng: 36.8293,
    addressText: '14 Riverside Drive',
    phone: '+44 20 7946 0123',
    notes: 'Bring your badge.',
    ...overrides,
  };
}

export function buildHospital(distanceKm, overrides = {}) {
  return buildPlace({
    name: `Hospital ${distanceKm}`,
    clientId: null,
    type: 'hospital',
    source: 'provider',
    ...offsetNorth(distanceKm),
    ...overrides,
  });
}

export function buildSquareRing({ lat, lng }, radiusDegrees) {
  return [
    [lat - radiusDegrees, lng - radiusDegrees],
    [lat - radiusDegrees, lng + radiusDegrees],
    [lat + radiusDegrees, lng + radiusDegrees],
    [lat + radiusDegrees, lng - radiusDegrees],
  ];
}

export function buildArea(overrides = {}) {
  const label = overrides.label ?? 'Market district';
  return {
    id: label,
    countryCode: 'KE',
    level: 4,
    label,
    polygon: buildSquareRing(offsetNorth(3), 0.01),
    holes: [],
    validUntil: null,
    ...overrides,
  };
}

export function buildCurrentStay(overrides = {}) {
  const today = format(Date.now(), 'yyyy-MM-dd');
  return {
    id: 'stay',
    userId: 'maya',
    countryCode: 'KE',
    city: 'Nairobi',
    accommodation: 'Acacia Court Hotel',
    startDate: today,
    endDate: '2999-01-01',
    ...NAIROBI,
    ...overrides,
  };
}

const COUNTRY_SUMMARIES = [
  {
    countryCode: 'KE',
    level: 3,
    emergencyNumbers: [{ label: 'Ambulance', number: '999' }],
  },
];

/** Renders the app, signed in. The API serves content only for `countryCodes`. */
export async function renderAppWithPlaces({
  places = [],
  areas = [],
  stays = [],
  countryCodes = ['KE'],
  deviceState = {},
} = {}) {
  const phone = new TestPhone(deviceState);
  const serveItems = (path, items) =>
    phone.api.handleRoute(`GET ${path}`, () => ({ data: { items } }));
  serveItems('/countries', COUNTRY_SUMMARIES);
  serveItems('/stays', stays);
  for (const countryCode of countryCodes) {
    const isInCountry = item => item.countryCode === countryCode;
    serveItems(`/countries/${countryCode}/places`, places.filter(isInCountry));
    serveItems(`/countries/${countryCode}/areas`, areas.filter(isInCountry));
    for (const resource of ['risk', 'advice']) {
      phone.api.handleRoute(`GET /countries/${countryCode}/${resource}`, () =>
        createErrorResponse(404, 'not_found'),
      );
    }
  }
  await phone.startApp();
  await phone.signIn();
  await renderApp(phone);
  return phone;
}
