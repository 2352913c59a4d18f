import { selectContentEntry } from '../../src/store/selectors/contentSelectors';
import { refreshCountryContent } from '../../src/store/thunks/contentThunks';
import { receivePosition } from '../../src/store/thunks/positionThunks';

export const RISK_ROUTE = 'GET /countries/KE/risk';
export const OVERSIZED_AREAS = { items: [{ label: '𝔸東'.repeat(600_000) }] };

export function getRiskCopy(phone) {
  return selectContentEntry(phone.state, 'KE', 'risk')?.copy;
}

export function refreshRisk(phone) {
  return phone.dispatchAction(refreshCountryContent('KE', 'risk'));
}

export function restartOffline(phone) {
  phone.api.handlers.clear();
  return phone.restartApp();
}

export function listContentKeys(phone) {
  return [...phone.storage.entries.keys()].filter(key =>
    key.startsWith('content:'),
  );
}

export function receiveKenyaPosition() {
  return receivePosition({
    lat: -1.29,
    lng: 36.82,
    accuracyM: 10,
    recordedAt: Date.now(),
  });
}
