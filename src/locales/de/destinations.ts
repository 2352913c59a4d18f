export const destinations = {
  availableOffline: 'Offline verfügbar',
  search: {
    label: 'Länder suchen',
    emptyTitle: 'Kein Land gefunden',
    emptyMessage:
      'Prüfen Sie die Schreibweise oder versuchen Sie einen anderen Namen.',
  },
  picker: { placeholder: 'Land auswählen' },
};
