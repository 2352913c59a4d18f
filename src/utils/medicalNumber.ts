import type { EmergencyNumber } from '../api/generatedApi';

/** Operators write the labels as free text. */
const AMBULANCE_LABEL_PATTERN = /ambulan|medic|rettung|notarzt/i;
const GENERAL_LABEL_PATTERN = /emergenc|general|all services|notruf/i;

export interface MedicalNumber extends EmergencyNumber {
  isAmbulance: boolean;
}

/** The ambulance number, else the general emergency number, else the first of `numbers`. */
export function findMedicalNumber(
  numbers: EmergencyNumber[],
): MedicalNumber | undefined {
  const ambulance = numbers.find(({ label }) =>
    AMBULANCE_LABEL_PATTERN.test(label),
  );
  const entry =
    ambulance ??
    numbers.find(({ label }) => GENERAL_LABEL_PATTERN.test(label)) ??
    numbers[0];
  return entry && { ...entry, isAmbulance: entry === ambulance };
}
