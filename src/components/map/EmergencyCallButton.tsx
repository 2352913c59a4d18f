import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { callNumber } from '../../store/thunks/handOffThunks';
import { formatServiceLabel } from '../../utils/emergencyServices';
import type { MedicalNumber } from '../../utils/medicalNumber';
import { Button } from '../common/Button';
import { CallHotlineButton } from '../emergency/CallHotlineButton';

interface EmergencyCallButtonProps {
  /** If undefined, the button calls the hotline. */
  medicalNumber: MedicalNumber | undefined;
  variant: 'danger' | 'dangerOutline';
}

export function EmergencyCallButton({
  medicalNumber,
  variant,
}: EmergencyCallButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!medicalNumber) {
    return <CallHotlineButton variant={variant} />;
  }
  const { label, number, isAmbulance } = medicalNumber;
  return (
    <Button
      label={t(
        isAmbulance
          ? 'places.hospital.callAmbulance'
          : 'places.hospital.callNumber',
        { label: formatServiceLabel(t, label), number },
      )}
      icon={isAmbulance ? 'ambulance' : 'phone'}
      variant={variant}
      onPress={() => dispatch(callNumber(number))}
    />
  );
}
