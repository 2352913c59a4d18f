import type { TFunction } from 'i18next';
import type { PlaceRead, PlaceType } from '../../api/generatedApi';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../common/Icon';

export const PLACE_APPEARANCES: Record<
  PlaceType,
  { icon: IconName; tone: Tone }
> = {
  hospital: { icon: 'hospital', tone: 'danger' },
  office: { icon: 'office-building', tone: 'info' },
  hotel: { icon: 'bed', tone: 'success' },
  embassy: { icon: 'flag', tone: 'neutral' },
  other: { icon: 'star', tone: 'warning' },
};

export const STAY_ICON: IconName = 'bag-suitcase';

/** "Company office" for the employer's office, else the name of the type. */
export function formatPlaceType(
  t: TFunction,
  { type, source }: PlaceRead,
): string {
  return type === 'office' && source === 'company'
    ? t('places.companyOffice')
    : t(`places.type.${type}`);
}
