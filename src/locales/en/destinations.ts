export const destinations = {
  availableOffline: 'Available offline',
  search: {
    label: 'Search countries',
    emptyTitle: 'No country found',
    emptyMessage: 'Check the spelling, or try another name for the country.',
  },
  picker: { placeholder: 'Choose a country' },
};
