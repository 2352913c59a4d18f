import { refreshStays } from '../../src/store/thunks/stayThunks';

export function buildStayWrite(overrides = {}) {
  return {
    countryCode: 'KE',
    city: 'Nairobi',
    accommodation: 'Acacia Court Hotel',
    startDate: '2027-01-11',
    endDate: '2027-01-19',
    lat: -1.2815,
    lng: 36.811,
    ...overrides,
  };
}

export function buildStay(overrides = {}) {
  return { id: 'stay-1', userId: 'maya', ...buildStayWrite(overrides) };
}

export function loadStays(phone, items) {
  phone.api.handleRoute('GET /stays', () => ({ data: { items } }));
  return phone.dispatchAction(refreshStays());
}

export function acceptStayWrites(phone, id = 'stay-1') {
  phone.api.handleRoute(`PUT /stays/${id}`, ({ body }) => ({
    data: buildStay({ id, ...body }),
  }));
  phone.api.handleRoute(`DELETE /stays/${id}`, () => ({ status: 204 }));
}
