import { findMedicalNumber } from '../../src/utils/medicalNumber';

test.each([
  [['Police', 'Emergency', 'Fire and ambulance'], 'Fire and ambulance', true],
  [['Tourist police', 'General emergency'], 'General emergency', false],
  [['Police', 'Fire'], 'Police', false],
])('selects from %j the number of %s', (labels, expectedLabel, isAmbulance) => {
  const numbers = labels.map(label => ({ label, number: '1' }));

  expect(findMedicalNumber(numbers)).toMatchObject({
    label: expectedLabel,
    isAmbulance,
  });
});
