export const home = {
  greeting: {
    morning: 'Guten Morgen',
    afternoon: 'Guten Tag',
    evening: 'Guten Abend',
  },
  settings: 'Einstellungen',
  openCountry: 'Öffnet die Risikobewertung',
  source: { position: 'Laut Standort', stay: 'Laut Aufenthalt in {{city}}' },
  section: { trips: 'Ihre Reisen', support: 'Für unterwegs' },
  unknownCountry: 'Wo sind Sie?',
  noPermission: 'Sehen Sie Risikostufe und Notrufnummern.',
  noPosition: 'Ihr Telefon hat Ihr Land noch nicht erkannt.',
  useLocation: 'Orten',
  enterStay: 'Aufenthalt eintragen',
};
