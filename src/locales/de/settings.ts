export const settings = {
  title: 'Einstellungen',
  editProfile: 'Profil bearbeiten',
  section: {
    reachability: 'Sind Sie erreichbar?',
    data: 'Ihre Daten',
    app: 'App',
  },
  on: 'An',
  change: 'Ändern',
  language: 'Sprache',
  appearance: 'Darstellung',
  system: 'System',
  light: 'Hell',
  dark: 'Dunkel',
  notifications: {
    title: 'Mitteilungen',
    granted: 'Kritische Warnungen mit Ton',
    denied: 'Aus. Sie könnten Warnungen verpassen.',
  },
  location: {
    title: 'Standort',
    granted: 'Genau, immer erlaubt',
    servicesOff: 'Auf diesem Telefon ausgeschaltet',
    noPermission: 'Nicht erlaubt. Hilfe findet Sie womöglich nicht.',
    foregroundOnly: 'Nur bei geöffneter App',
    approximate: 'Nur ungefähre Position',
  },
  selfTest: { title: 'Testalarm senden', subtitle: 'Niemand wird alarmiert' },
  history: {
    title: 'Standortverlauf',
    subtitle: 'Wird nach 30 Tagen gelöscht',
    summary_one: '{{count}} Position · nach 30 Tagen gelöscht',
    summary_other: '{{count}} Positionen · nach 30 Tagen gelöscht',
    day: 'Tag',
    map: 'Karte Ihrer Positionen an diesem Tag',
    positions: 'Positionen',
    distance: 'Strecke',
    period: 'Zeit',
    nearCity: 'Bei {{city}}',
    duringAlert: 'Während eines Alarms',
    clusterSize: '{{count}} Positionen',
    retention: 'Jede Position wird nach 30 Tagen gelöscht.',
    emptyTitle: 'Keine Positionen gespeichert',
    empty:
      'Solange „Standort teilen“ auf der Startseite an ist, erscheinen Ihre Positionen hier, Tag für Tag.',
    deletion: {
      action: 'Verlauf löschen',
      title: 'Verlauf löschen?',
      message:
        'Ihre Positionen aller Tage werden endgültig gelöscht. Solange Sie teilen, kommen neue hinzu.',
      failed:
        'Ihr Verlauf ist noch nicht gelöscht. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
      done: 'Verlauf gelöscht',
      unavailableTitle: 'Nicht während eines Alarms',
      unavailable:
        'Ihr Team braucht diese Positionen vielleicht, um Sie zu finden. Sie können sie löschen, sobald der Alarm beendet ist.',
    },
  },
  accessLog: {
    title: 'Standortabrufe',
    subtitle: 'Alle Abrufe der letzten 30 Tage',
    neverViewed: 'Niemand in den letzten 30 Tagen',
    lastViewed: 'Zuletzt am {{time}}',
    lastViewedToday: 'Zuletzt heute, {{time}}',
    introduction:
      'Alle, denen Ihre Position in den letzten 30 Tagen angezeigt wurde.',
    emptyTitle: 'Niemand hat nachgesehen',
    empty:
      'Sieht das Sicherheits- oder Assistance-Team Ihre Position, steht das 30 Tage lang hier.',
    reads_one: '{{time}}',
    reads_other: '{{time}} · {{count}}-mal',
    role: {
      officer: 'Sicherheitsteam',
      operator: 'Assistance-Team',
      webhook: 'Alarmsystem Ihres Unternehmens',
    },
    context: {
      alert: 'Sah Ihre Position im Alarm',
      webhook: 'Erhielt Ihre Position mit dem Alarm',
      traveller_list: 'Sah Ihre letzte Position',
      history: 'Öffnete Ihren Standortverlauf',
      warning: 'Nutzte Ihre Position für eine Warnung',
    },
  },
  about: {
    title: 'Über Havenline',
    version: 'Version {{version}}',
    credits: 'Daten und Grafiken',
    credit: {
      cities: 'Namen und Lage von Städten, für diese App gekürzt · CC BY 4.0',
      outlines: 'Globus und Länderumrisse · gemeinfrei',
      borders: 'Das Land zu einer Position · ISC-Lizenz',
      flags: 'Flaggen · MIT-Lizenz',
      icons: 'Von Pictogrammers · Apache-2.0-Lizenz',
    },
    translation: 'Der deutsche Text wurde von einem KI-Modell übersetzt.',
  },
  unregister: {
    action: 'Abmelden und Konto löschen',
    title: 'Konto löschen?',
    message:
      'Warnungen und Alarme sind dann nicht mehr möglich. Für eine Rückkehr brauchen Sie eine neue Einladung.',
    deleted: {
      title: 'Endgültig gelöscht werden',
      positions: 'Alle Ihre Positionen',
      account: 'Profil, Aufenthalte und Nachrichten',
      phone: 'App-Daten auf dem Telefon',
      alerts: 'Von beendeten Alarmen bleiben nur Zeiten und Status.',
    },
    openAlertTitle: 'Ihr Alarm ist noch offen',
    openAlert:
      'Ihr Team wird informiert und kann Sie weder orten noch Ihnen schreiben. Der Alarm mit Position und Nachrichten, Ihr Profil und Ihre Aufenthalte werden erst nach seinem Abschluss gelöscht.',
    confirm: 'Endgültig löschen',
    done: 'Ihre Registrierung ist beendet.',
    sessionEnded: 'Es wurde nichts gelöscht, da Sie bereits abgemeldet waren.',
    alertNotSentTitle: 'Ihr Alarm wurde nicht gesendet',
    alertNotSent:
      'Dieses Telefon ist nicht mehr registriert. Rufen Sie die Hotline an.',
    failure: {
      unreachable: {
        title: 'Noch wurde nichts gelöscht',
        message:
          'Havenline ist nicht erreichbar, Sie sind also noch registriert. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
      },
      alertUndelivered: {
        title: 'Noch wurde nichts gelöscht',
        message:
          'Ihr Alarm hat Ihr Team noch nicht erreicht, wir senden ihn weiter. Nach der Zustellung können Sie Ihr Konto löschen.',
      },
      signedInElsewhere: {
        title: 'Es wurde nichts gelöscht',
        message:
          'Sie sind auf einem anderen Telefon angemeldet. Löschen Sie Ihr Konto dort. Dieses Telefon wird abgemeldet, sobald Ihr Alarm beendet ist.',
      },
      unconfirmed: {
        title: 'Noch nicht bestätigt',
        message:
          'Die Löschung Ihrer Daten wurde nicht bestätigt. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
      },
    },
  },
};
