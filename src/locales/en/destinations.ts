export const destinations = {
  availableOffline: 'Available offline',
  search: {
    label: 'Search countries',
    emptyTitle: 'No country found',
    emptyMessage: 'Check the spelling, or try another name for the country.',
  },
  picker: { placeholder: 'Choose a country' },
  list: {
    current: 'You are here',
    pinned: 'Saved and upcoming',
    all: 'All countries',
    stayFrom: 'Stay from {{date}}',
    stayUntil: 'Stay until {{date}}',
    notLoadedTitle: 'Risk levels are not on this phone yet',
  },
  saved: {
    add: 'Save country',
    remove: 'Remove from saved countries',
    added: 'Added to your saved countries',
    removed: 'Removed from your saved countries',
  },
  status: {
    availableOffline: 'Available offline · as of {{time}}',
    refreshFailed: 'Could not update · as of {{time}}',
    notDownloaded: 'Not downloaded',
  },
  notCached: {
    title: 'Not on this phone yet',
    message:
      'You need a connection to read this. Save the country, and it downloads as soon as you are online.',
  },
  levels: {
    title: 'What the levels mean',
    meaning1: 'Take normal precautions',
    meaning2: 'Stay aware of local risks',
    meaning3: 'Plan ahead and take extra care',
    meaning4: 'Travel only with a security plan',
    meaning5: 'Avoid travel',
    description1:
      'Serious crime and unrest are rare, and emergency services work well.',
    description2: 'Theft, protests or gaps in medical care affect some areas.',
    description3: 'Violent crime, unrest or health risks can affect visitors.',
    description4:
      'Violence is frequent, visitors can be targets, and help may be slow.',
    description5:
      'Conflict or lawlessness threatens life, and help may not reach you.',
  },
  numbers: {
    police: 'Police',
    ambulance: 'Ambulance',
    fire: 'Fire',
    emergency: 'Emergency services',
    call: 'Call {{name}}, {{number}}',
    none: 'We have no local emergency numbers for this country. In an emergency, call your hotline.',
  },
  assessment: {
    title: 'Assessment',
    security: 'Security',
    health: 'Health',
    transport: 'Transport',
    entry: 'Entry',
    source: 'By your assistance provider · updated {{date}}',
    emptyTitle: 'No assessment yet',
    emptyMessage:
      'This does not mean that the country is safe. Ask the hotline before you travel.',
  },
  advice: {
    title: 'Official advice',
    updated: 'Last updated {{date}}',
    latestChange: 'What changed',
    warningTitle: 'Travel warning',
    map: 'Publisher’s map',
    website: 'Publisher’s website',
    next: 'Next: {{title}}',
    noParts: 'The publisher gives no further details for this country.',
    emptyTitle: 'No official advice',
    emptyMessage:
      'We hold no current advice for this country. Check with your own foreign ministry.',
    removedTitle: 'This advice has changed',
    removedMessage:
      'The publisher has withdrawn this part. Go back to see what applies now.',
  },
  links: {
    title: 'On the ground',
    places: 'Hospitals and company places',
    placeCount_zero: 'None listed yet',
    placeCount_one: '{{count}} place',
    placeCount_other: '{{count}} places',
    areas: 'Security areas',
    addStay: 'Add a stay here',
    addStayHint: 'Get warnings for this country',
  },
};
