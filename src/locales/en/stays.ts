export const stays = {
  title: 'Stays',
  add: 'Add a stay',
  offline: 'You can still make changes. We send them once you are connected.',
  pendingDeletion_one:
    'Your team still sees the stay you deleted until you are connected.',
  pendingDeletion_other:
    'Your team still sees the {{count}} stays you deleted until you are connected.',
  dayOfStay: 'day {{day}} of {{dayCount}}',
  startsIn_one: 'tomorrow',
  startsIn_other: 'in {{count}} days',
  period: { now: 'Now', upcoming: 'Upcoming', past: 'Past' },
  empty: {
    title: 'Where are you going?',
    message:
      'Add a stay to get warnings for that country and keep its safety information offline.',
  },
  status: {
    pending: 'Waiting to be sent',
    saveRejected: 'Not saved. Tap to review.',
    deleteRejected: 'Not deleted. Tap to review.',
  },
  home: {
    current: 'Current stay',
    next: 'Next stay',
    upcoming_one: '{{count}} upcoming trip',
    upcoming_other: '{{count}} upcoming trips',
    addNext: 'Add your next trip',
    rejected: 'A change was not saved',
  },
  form: {
    addTitle: 'New stay',
    editTitle: 'Edit stay',
    country: 'Country',
    city: 'City',
    cityPlaceholder: 'City, town or site',
    citySuggestions: 'Suggested cities',
    cityWithPin: 'Shown as a pin on your map.',
    cityWithoutPin: 'Not in our city list. You can save it without a map pin.',
    cityCredit: 'City data: GeoNames, CC BY 4.0',
    startDate: 'Start date',
    endDate: 'End date',
    datePlaceholder: 'Choose',
    duration_one: '{{count}} day',
    duration_other: '{{count}} days',
    accommodation: 'Accommodation (optional)',
    accommodationPlaceholder: 'Hotel or residence',
    accommodationHint: 'Helps your security team find you in an emergency.',
    safetyInformation: 'Safety information',
    save: 'Save stay',
  },
  validation: {
    country: 'Choose a country.',
    city: 'Enter a city.',
    startDate: 'Choose a start date.',
    endDate: 'Choose an end date.',
    dateOrder: 'The end date must be on or after the start date.',
  },
  rejection: {
    save: {
      title: 'This change was not saved',
      message:
        'Your security team cannot see it. Check the details and save again.',
      discard: 'Discard this change',
    },
    delete: {
      title: 'This stay was not deleted',
      message:
        'Your security team can still see it. Delete it again or keep it.',
      discard: 'Keep this stay',
    },
    limitReached:
      'You have too many stays. Delete a past one, then save this one again.',
  },
  deletion: { action: 'Delete stay', title: 'Delete this stay?' },
  datePicker: { confirm: 'Done' },
  format: { dayOfMonth: 'd' },
};
