export const home = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  settings: 'Settings',
  openCountry: 'Opens the risk assessment',
  source: {
    position: 'From your location',
    stay: 'From your stay in {{city}}',
  },
  section: { trips: 'Your trips', support: 'Travel support' },
  unknownCountry: 'Where are you?',
  noPermission: 'See your local risk level and emergency numbers.',
  noPosition: 'Your phone has not found your country yet.',
  useLocation: 'Use my location',
  enterStay: 'Enter a stay',
};
