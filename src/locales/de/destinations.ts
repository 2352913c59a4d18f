export const destinations = {
  availableOffline: 'Offline verfügbar',
  search: {
    label: 'Länder suchen',
    emptyTitle: 'Kein Land gefunden',
    emptyMessage:
      'Prüfen Sie die Schreibweise oder versuchen Sie einen anderen Namen.',
  },
  picker: { placeholder: 'Land wählen' },
  list: {
    current: 'Sie sind hier',
    pinned: 'Gespeichert und geplant',
    all: 'Alle Länder',
    stayFrom: 'Reise ab {{date}}',
    stayUntil: 'Reise bis {{date}}',
    notLoadedTitle: 'Die Risikostufen fehlen noch',
  },
  saved: {
    add: 'Land speichern',
    remove: 'Aus gespeicherten Ländern entfernen',
    added: 'Land gespeichert',
    removed: 'Land nicht mehr gespeichert',
  },
  status: {
    availableOffline: 'Offline verfügbar · Stand: {{time}}',
    refreshFailed: 'Nicht aktualisiert · Stand: {{time}}',
    notDownloaded: 'Nicht heruntergeladen',
  },
  notCached: {
    title: 'Noch nicht geladen',
    message:
      'Dafür brauchen Sie eine Verbindung. Speichern Sie das Land, dann wird es geladen, sobald Sie online sind.',
  },
  levels: {
    title: 'Die Risikostufen',
    meaning1: 'Übliche Vorsicht genügt',
    meaning2: 'Auf örtliche Risiken achten',
    meaning3: 'Gut planen und vorsichtig sein',
    meaning4: 'Nur mit Sicherheitsplan reisen',
    meaning5: 'Reisen vermeiden',
    description1:
      'Schwere Kriminalität und Unruhen sind selten, die Rettungsdienste arbeiten zuverlässig.',
    description2:
      'Diebstahl, Proteste oder Lücken in der ärztlichen Versorgung betreffen einzelne Gebiete.',
    description3:
      'Gewalt, Unruhen oder Gesundheitsrisiken können Reisende treffen.',
    description4:
      'Gewalt ist häufig, Reisende können zum Ziel werden, und Hilfe kann lange dauern.',
    description5:
      'Konflikte oder Gesetzlosigkeit bedrohen das Leben, und Hilfe erreicht Sie womöglich nicht.',
  },
  numbers: {
    police: 'Polizei',
    ambulance: 'Rettung',
    fire: 'Feuerwehr',
    emergency: 'Notruf',
    call: '{{name}} anrufen, {{number}}',
    none: 'Für dieses Land liegen uns keine Notrufnummern vor. Rufen Sie im Notfall Ihre Hotline an.',
  },
  assessment: {
    title: 'Bewertung',
    security: 'Sicherheit',
    health: 'Gesundheit',
    transport: 'Verkehr',
    entry: 'Einreise',
    source: 'Von Ihrem Assistance-Dienst · aktualisiert am {{date}}',
    emptyTitle: 'Noch keine Bewertung',
    emptyMessage:
      'Das bedeutet nicht, dass das Land sicher ist. Fragen Sie vor der Reise bei der Hotline nach.',
  },
  advice: {
    title: 'Amtliche Hinweise',
    updated: 'Aktualisiert am {{date}}',
    latestChange: 'Letzte Änderung',
    warningTitle: 'Reisewarnung',
    map: 'Karte des Herausgebers',
    website: 'Website des Herausgebers',
    next: 'Weiter: {{title}}',
    noParts: 'Der Herausgeber macht zu diesem Land keine weiteren Angaben.',
    emptyTitle: 'Keine amtlichen Hinweise',
    emptyMessage:
      'Für dieses Land liegen uns keine aktuellen Hinweise vor. Fragen Sie Ihr Außenministerium.',
    removedTitle: 'Die Hinweise wurden geändert',
    removedMessage:
      'Der Herausgeber hat diesen Teil zurückgezogen. Gehen Sie zurück zum aktuellen Stand.',
  },
  links: {
    title: 'Vor Ort',
    places: 'Kliniken und Firmenstandorte',
    placeCount_zero: 'Noch keine Einträge',
    placeCount_one: '{{count}} Ort',
    placeCount_other: '{{count}} Orte',
    areas: 'Risikogebiete',
    addStay: 'Aufenthalt hier planen',
    addStayHint: 'Warnungen für dieses Land erhalten',
  },
};
