import { useMemo } from 'react';
import { useAppSelector } from '../store/hooks';
import {
  selectCurrentCountry,
  selectPinnedCountryCodes,
  selectUnfinishedStays,
} from '../store/selectors/countrySelectors';
import type { StayRead } from '../api/generatedApi';
import { useCurrentTime } from './useCurrentTime';

type GroupName = 'current' | 'pinned' | 'all';

interface TitleItem {
  groupName: GroupName;
}

interface CountryItem {
  countryCode: string;
  index: number;
  rowCount: number;
  /** The traveller's current or next stay in the country. */
  stay?: Pick<StayRead, 'startDate' | 'endDate'>;
}

export type DestinationItem = TitleItem | CountryItem;

/** The titles and rows of the Destinations list. Search results have no groups. */
export function useDestinationItems(
  countryCodes: string[],
  isFiltered: boolean,
): DestinationItem[] {
  const now = useCurrentTime();
  const currentCode = useAppSelector(
    state => selectCurrentCountry(state, now)?.countryCode,
  );
  const pinnedCodes = useAppSelector(state =>
    selectPinnedCountryCodes(state, now),
  );
  const stays = useAppSelector(state => selectUnfinishedStays(state, now));

  return useMemo(() => {
    function createRows(codes: string[]): CountryItem[] {
      return codes.map((countryCode, index) => ({
        countryCode,
        index,
        rowCount: codes.length,
        stay: stays.find(stay => stay.countryCode === countryCode),
      }));
    }

    function createGroup(
      groupName: GroupName,
      codes: string[],
    ): DestinationItem[] {
      return codes.length > 0 ? [{ groupName }, ...createRows(codes)] : [];
    }

    return isFiltered
      ? createRows(countryCodes)
      : [
          ...createGroup('current', currentCode ? [currentCode] : []),
          ...createGroup(
            'pinned',
            pinnedCodes.filter(code => code !== currentCode),
          ),
          ...createGroup('all', countryCodes),
        ];
  }, [countryCodes, isFiltered, currentCode, pinnedCodes, stays]);
}
