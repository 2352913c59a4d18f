export const places = {
  title: 'Places',
  homeSubtitle: 'Offices, hotels and embassies',
  chooseCountry: 'Choose a country',
  directions: 'Directions',
  directionsTo: 'Directions to {{name}}',
  placeCount_zero: 'No places',
  placeCount_one: '{{count}} place',
  placeCount_other: '{{count}} places',
  areaCount_zero: 'no areas',
  areaCount_one: '{{count}} area',
  areaCount_other: '{{count}} areas',
  type: {
    hospital: 'Hospital',
    office: 'Office',
    hotel: 'Hotel',
    embassy: 'Embassy',
    other: 'Other place',
  },
  companyOffice: 'Company office',
  source: {
    provider: 'Chosen by your assistance provider',
    company: 'Chosen by your employer',
  },
  filterLabel: 'Show',
  filter: {
    all: 'All',
    company: 'Company',
    areas: 'Areas',
    hospital: 'Hospitals',
    office: 'Offices',
    hotel: 'Hotels',
    embassy: 'Embassies',
    other: 'Other',
  },
  distanceFrom: {
    position: '{{distance}} away',
    approximatePosition: 'About {{distance}} away',
    stalePosition: '{{distance}} from your last position',
    stay: '{{distance}} from your stay',
  },
  origin: {
    title: 'No current position',
    stay: 'Distances are measured from your stay in {{city}}.',
    stalePosition: 'Distances are measured from where you were {{age}}.',
    approximateTitle: 'Approximate position',
    approximatePosition:
      'Distances can be off by {{distance}}, so another place may be nearer.',
    none: 'Distances appear once your position is known.',
  },
  locate: {
    allow: 'Allow location',
    retry: 'Find my position',
    busy: 'Finding your position',
    failed: 'Your position could not be found. Try again outdoors.',
    denied: 'Allow location access to see where you are.',
  },
  noMapsApp: {
    title: 'No maps app opened',
    message: 'Copy the address and coordinates, or show them to your driver.',
  },
  sheet: { copyAddress: 'Copy address', inArea: 'In a security area' },
  area: {
    name: 'Security area',
    validUntil: 'Applies until {{time}}',
    validIndefinitely: 'Applies until further notice',
    inside: 'Inside this area',
    contains: {
      position: 'You are inside this area',
      approximatePosition: 'You may be inside this area',
      stalePosition: 'Your last position is inside this area',
      stay: 'Your stay is inside this area',
    },
  },
  stay: { name: 'Your stay', edit: 'Edit stay' },
  map: {
    list: 'List',
    locate: 'Show my position',
    position: 'Your position',
    stalePosition: 'Your last position',
    sameLocation: 'At this location',
    loading: 'Loading places and areas',
    notDownloaded: 'Not downloaded yet. Connect and try again.',
    noCountry: 'Or allow location to see what is near you',
    unavailable:
      'The map is not available on this phone. Directions still work from this list.',
  },
  legend: {
    title: 'Legend',
    cluster: 'Several places',
    areas: 'Security areas by risk level',
  },
  list: {
    search: 'Search places',
    byDistance: 'nearest first',
    byName: 'A to Z',
    noMatch: {
      title: 'Nothing found',
      message: 'Try another name, address or filter.',
      action: 'Show all places',
    },
    empty: {
      title: 'No places yet',
      message:
        'No places have been added for {{country}}. The hotline can tell you where to go.',
    },
    noCountry: {
      title: 'Where are you?',
      message:
        'Use your position to see what is near you, or choose a country above.',
    },
  },
  hospital: {
    mapLabel: 'Map with a straight line to {{name}}',
    further: 'Further away, in a straight line',
    acrossBorder: 'Across the border: {{country}}',
    borderHint: 'You may need your passport and a visa.',
    incomplete:
      'Hospitals for {{country}} are not downloaded yet. There may be a closer one.',
    callAmbulance: 'Call an ambulance · {{number}}',
    callNumber: 'Call {{number}} · {{label}}',
    noneNearby: {
      title: 'No chosen hospital nearby',
      message:
        'Your assistance provider lists none within {{distance}}. In an emergency, call now.',
    },
    notDownloaded: {
      title: 'Hospitals not downloaded',
      message:
        'The list for {{country}} is not on this phone and could not be loaded. In an emergency, call now.',
    },
    noOrigin: {
      title: 'We do not know where you are',
      message:
        'Finding a hospital needs your position or a current stay. In an emergency, call now.',
    },
  },
};
