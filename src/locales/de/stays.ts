export const stays = {
  title: 'Aufenthalte',
  add: 'Aufenthalt hinzufügen',
  offline:
    'Änderungen sind weiter möglich. Wir senden sie, sobald Sie verbunden sind.',
  pendingDeletion_one:
    'Ihr Team sieht den gelöschten Aufenthalt noch, bis Sie verbunden sind.',
  pendingDeletion_other:
    'Ihr Team sieht die {{count}} gelöschten Aufenthalte noch, bis Sie verbunden sind.',
  dayOfStay: 'Tag {{day}} von {{dayCount}}',
  startsIn_one: 'morgen',
  startsIn_other: 'in {{count}} Tagen',
  period: { now: 'Jetzt', upcoming: 'Geplant', past: 'Vergangen' },
  empty: {
    title: 'Wohin reisen Sie?',
    message:
      'Mit einem Aufenthalt erhalten Sie Warnungen für das Land und können seine Sicherheitshinweise offline lesen.',
  },
  status: {
    pending: 'Noch nicht gesendet',
    saveRejected: 'Nicht gespeichert. Bitte prüfen.',
    deleteRejected: 'Nicht gelöscht. Bitte prüfen.',
  },
  home: {
    current: 'Aktueller Aufenthalt',
    next: 'Nächster Aufenthalt',
    upcoming_one: '{{count}} geplante Reise',
    upcoming_other: '{{count}} geplante Reisen',
    addNext: 'Nächste Reise eintragen',
    rejected: 'Eine Änderung wurde nicht gespeichert',
  },
  form: {
    addTitle: 'Neuer Aufenthalt',
    editTitle: 'Aufenthalt bearbeiten',
    country: 'Land',
    city: 'Stadt',
    cityPlaceholder: 'Stadt oder Einsatzort',
    citySuggestions: 'Vorgeschlagene Städte',
    cityWithPin: 'Wird auf Ihrer Karte markiert.',
    cityWithoutPin:
      'Nicht in unserer Städteliste. Sie können ohne Kartenmarkierung speichern.',
    cityCredit: 'Städtedaten: GeoNames, CC BY 4.0',
    startDate: 'Anreise',
    endDate: 'Abreise',
    datePlaceholder: 'Auswählen',
    duration_one: '{{count}} Tag',
    duration_other: '{{count}} Tage',
    accommodation: 'Unterkunft (optional)',
    accommodationPlaceholder: 'Hotel oder Wohnung',
    accommodationHint:
      'So findet Ihr Sicherheitsteam Sie im Notfall schneller.',
    safetyInformation: 'Sicherheit',
    save: 'Aufenthalt speichern',
  },
  validation: {
    country: 'Wählen Sie ein Land.',
    city: 'Geben Sie eine Stadt ein.',
    startDate: 'Wählen Sie den Anreisetag.',
    endDate: 'Wählen Sie den Abreisetag.',
    dateOrder: 'Die Abreise darf nicht vor der Anreise liegen.',
  },
  rejection: {
    save: {
      title: 'Änderung nicht gespeichert',
      message:
        'Ihr Sicherheitsteam sieht sie nicht. Prüfen Sie die Angaben und speichern Sie erneut.',
      discard: 'Änderung verwerfen',
    },
    delete: {
      title: 'Aufenthalt nicht gelöscht',
      message:
        'Ihr Sicherheitsteam sieht ihn weiterhin. Löschen Sie ihn erneut oder behalten Sie ihn.',
      discard: 'Aufenthalt behalten',
    },
    limitReached:
      'Sie haben zu viele Aufenthalte. Löschen Sie einen vergangenen und speichern Sie dann erneut.',
  },
  deletion: { action: 'Aufenthalt löschen', title: 'Aufenthalt löschen?' },
  datePicker: { confirm: 'Fertig' },
  format: { dayOfMonth: 'd.' },
};
