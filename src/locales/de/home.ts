export const home = {
  greeting: {
    morning: 'Guten Morgen',
    afternoon: 'Guten Tag',
    evening: 'Guten Abend',
  },
  unknownCountry: 'Wo sind Sie?',
};
