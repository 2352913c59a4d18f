export const places = {
  title: 'Orte',
  homeSubtitle: 'Büros, Hotels und Botschaften',
  chooseCountry: 'Land wählen',
  directions: 'Route',
  directionsTo: 'Route zu {{name}}',
  placeCount_zero: 'Keine Orte',
  placeCount_one: '{{count}} Ort',
  placeCount_other: '{{count}} Orte',
  areaCount_zero: 'keine Gebiete',
  areaCount_one: '{{count}} Gebiet',
  areaCount_other: '{{count}} Gebiete',
  type: {
    hospital: 'Klinik',
    office: 'Büro',
    hotel: 'Hotel',
    embassy: 'Botschaft',
    other: 'Anderer Ort',
  },
  companyOffice: 'Firmenbüro',
  source: {
    provider: 'Vom Assistance-Dienst empfohlen',
    company: 'Vom Arbeitgeber empfohlen',
  },
  filterLabel: 'Anzeigen',
  filter: {
    all: 'Alle',
    company: 'Firma',
    areas: 'Gebiete',
    hospital: 'Kliniken',
    office: 'Büros',
    hotel: 'Hotels',
    embassy: 'Botschaften',
    other: 'Andere',
  },
  distanceFrom: {
    position: '{{distance}} entfernt',
    approximatePosition: 'Etwa {{distance}} entfernt',
    stalePosition: '{{distance}} vom letzten Standort',
    stay: '{{distance}} vom Aufenthaltsort',
  },
  origin: {
    title: 'Kein aktueller Standort',
    stay: 'Entfernungen gelten ab Ihrem Aufenthalt in {{city}}.',
    stalePosition: 'Entfernungen gelten ab Ihrem letzten Standort ({{age}}).',
    approximateTitle: 'Ungefährer Standort',
    approximatePosition:
      'Entfernungen können um {{distance}} abweichen. Ein anderer Ort kann näher sein.',
    none: 'Entfernungen erscheinen, sobald Ihr Standort bekannt ist.',
  },
  locate: {
    allow: 'Standort erlauben',
    retry: 'Standort suchen',
    busy: 'Standort wird gesucht',
    failed: 'Ihr Standort wurde nicht gefunden. Versuchen Sie es im Freien.',
    denied: 'Erlauben Sie den Standortzugriff, um zu sehen, wo Sie sind.',
  },
  noMapsApp: {
    title: 'Keine Karten-App geöffnet',
    message:
      'Kopieren Sie Adresse und Koordinaten oder zeigen Sie sie im Taxi vor.',
  },
  sheet: { copyAddress: 'Adresse kopieren', inArea: 'In einem Risikogebiet' },
  area: {
    name: 'Risikogebiet',
    validUntil: 'Gilt bis {{time}}',
    validIndefinitely: 'Gilt bis auf Weiteres',
    inside: 'Innerhalb des Gebiets',
    contains: {
      position: 'Sie sind in diesem Gebiet',
      approximatePosition: 'Sie sind möglicherweise in diesem Gebiet',
      stalePosition: 'Ihr letzter Standort liegt in diesem Gebiet',
      stay: 'Ihr Aufenthalt liegt in diesem Gebiet',
    },
  },
  stay: { name: 'Aufenthalt', edit: 'Aufenthalt bearbeiten' },
  map: {
    list: 'Liste',
    locate: 'Meinen Standort zeigen',
    position: 'Ihr Standort',
    stalePosition: 'Ihr letzter Standort',
    sameLocation: 'An dieser Stelle',
    loading: 'Wird geladen',
    notDownloaded: 'Noch nicht geladen. Versuchen Sie es online erneut.',
    noCountry: 'Oder Standort erlauben, um die Umgebung zu sehen',
    unavailable:
      'Die Karte ist auf diesem Telefon nicht verfügbar. Routen öffnen Sie über diese Liste.',
  },
  legend: {
    title: 'Legende',
    cluster: 'Anzahl Orte',
    areas: 'Gebiete nach Risikostufe',
  },
  list: {
    search: 'Orte suchen',
    byDistance: 'nach Entfernung',
    byName: 'A bis Z',
    noMatch: {
      title: 'Nichts gefunden',
      message: 'Ändern Sie den Suchbegriff oder den Filter.',
      action: 'Alle Orte zeigen',
    },
    empty: {
      title: 'Noch keine Orte',
      message:
        '{{country}}: Es sind keine Orte hinterlegt. Die Hotline hilft Ihnen weiter.',
    },
    noCountry: {
      title: 'Wo sind Sie?',
      message:
        'Nutzen Sie Ihren Standort, um Orte in der Nähe zu sehen, oder wählen Sie oben ein Land.',
    },
  },
  hospital: {
    mapLabel: 'Karte mit Luftlinie zu {{name}}',
    further: 'Weiter entfernt, in Luftlinie',
    acrossBorder: 'Jenseits der Grenze: {{country}}',
    borderHint: 'Sie brauchen eventuell Pass und Visum.',
    incomplete:
      '{{country}}: Die Kliniken sind noch nicht geladen. Es kann eine nähere geben.',
    callAmbulance: 'Rettungsdienst rufen · {{number}}',
    callNumber: '{{number}} anrufen · {{label}}',
    noneNearby: {
      title: 'Keine empfohlene Klinik in der Nähe',
      message:
        'Ihr Assistance-Dienst nennt keine im Umkreis von {{distance}}. Rufen Sie im Notfall sofort an.',
    },
    notDownloaded: {
      title: 'Kliniken nicht geladen',
      message:
        '{{country}}: Die Liste ist nicht auf diesem Telefon und ließ sich nicht laden. Rufen Sie im Notfall sofort an.',
    },
    noOrigin: {
      title: 'Ihr Standort ist unbekannt',
      message:
        'Die Suche braucht Ihren Standort oder einen aktuellen Aufenthalt. Rufen Sie im Notfall sofort an.',
    },
  },
};
