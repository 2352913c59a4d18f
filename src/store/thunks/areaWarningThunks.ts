/** Warns from the last fix and the cached content. It sends no request and asks for no position. */
import type { AreaRead } from '../../api/generatedApi';
import { resolveLanguage } from '../../locales/createI18n';
import type { Position } from '../../services/LocationService';
import {
  formatAreaTitle,
  formatEmergencyNumbers,
  formatRiskLevel,
} from '../../utils/areaWarningText';
import { getCountryName } from '../../utils/countryNames';
import { updateRegionVisits } from '../../utils/regionVisits';
import { selectHasOpenAlert } from '../selectors/alertSelectors';
import {
  selectCurrentWarningAreas,
  selectWarningCountryCodes,
  selectWarningPosition,
} from '../selectors/areaWarningSelectors';
import { selectCurrentCountry } from '../selectors/countrySelectors';
import {
  areaVisitsChanged,
  arrivalDetected,
  countryVisitsChanged,
} from '../slices/areaWarningsSlice';
import { selectCountrySummary } from '../slices/countriesSlice';
import type { AppThunk } from '../types';
import { loadCountryContent } from './contentThunks';

/** The level is part of the key, so that an area that rises from 4 to 5 warns again. */
function getVisitKey(area: AreaRead): string {
  return `${area.id}:${area.level}`;
}

function notifyEnteredAreas(position: Position, now: number): AppThunk {
  return (dispatch, getState, { i18n, services }) => {
    const areas = selectCurrentWarningAreas(getState(), now);
    const { visits, enteredKeys } = updateRegionVisits(
      getState().areaWarnings.areaVisits,
      areas.map(getVisitKey),
      now,
    );
    dispatch(areaVisitsChanged(visits));
    // Overlapping areas that are entered together give one notification, for the highest level.
    const area = areas.find(entry => enteredKeys.includes(getVisitKey(entry)));
    if (area) {
      const channel = area.level === 5 ? 'critical' : 'warning';
      services.notifications.displayNotification({
        id: `area-${area.id}`,
        title: formatAreaTitle(i18n.t, area, position),
        body: `${area.label} · ${formatRiskLevel(i18n.t, area.level)}`,
        channel: selectHasOpenAlert(getState()) ? 'silent' : channel,
        target: {
          name: 'Tabs',
          params: {
            screen: 'Map',
            params: { countryCode: area.countryCode, featureId: area.id },
          },
        },
      });
    }
  };
}

function notifyArrival(countryCode: string, now: number): AppThunk {
  return (dispatch, getState, { i18n, services }) => {
    const { countryVisits } = getState().areaWarnings;
    const isFirstFix = Object.keys(countryVisits).length === 0;
    const { visits, enteredKeys } = updateRegionVisits(
      countryVisits,
      [countryCode],
      now,
    );
    dispatch(countryVisitsChanged(visits));
    if (isFirstFix || enteredKeys.length === 0) {
      return;
    }

    dispatch(arrivalDetected({ countryCode, arrivedAt: now }));
    const summary = selectCountrySummary(getState(), countryCode);
    const bodyLines = [
      formatRiskLevel(i18n.t, summary?.level ?? null),
      summary && formatEmergencyNumbers(i18n.t, summary),
    ];
    services.notifications.displayNotification({
      id: 'arrival',
      title: i18n.t('extras.arrival.title', {
        country: getCountryName(countryCode, resolveLanguage([i18n.language])),
      }),
      body: bodyLines.filter(Boolean).join('\n'),
      channel: selectHasOpenAlert(getState()) ? 'silent' : 'info',
      target: { name: 'DestinationDetail', params: { countryCode } },
    });
  };
}

export function evaluateAreaWarnings(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectWarningPosition(getState(), Date.now())) {
      return;
    }
    await Promise.all(
      selectWarningCountryCodes(getState(), Date.now()).map(countryCode =>
        dispatch(loadCountryContent(countryCode, 'areas')),
      ),
    );

    const now = Date.now();
    const position = selectWarningPosition(getState(), now);
    const country = selectCurrentCountry(getState(), now);
    if (position && country?.source === 'position') {
      dispatch(notifyArrival(country.countryCode, now));
    }
    if (position) {
      dispatch(notifyEnteredAreas(position, now));
    }
  };
}
