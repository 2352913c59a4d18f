export const extras = {
  duration: {
    minutes: '{{minutes}} Min.',
    hours: '{{hours}} Std.',
    hoursAndMinutes: '{{hours}} Std. {{minutes}} Min.',
  },
  checkIn: {
    title: 'Check-in-Timer',
    purpose: 'Mein Team alarmieren, wenn ich mich nicht melde',
    submit: 'Einchecken',
    form: {
      prompt: 'Mein Team alarmieren, falls ich mich nicht melde bis',
      earlier: 'Früher',
      later: 'Später',
      duration: 'Zeit bis zum Check-in',
      today: 'Heute · in {{duration}}',
      tomorrow: 'Morgen · in {{duration}}',
      tooEarly: 'Wählen Sie eine spätere Uhrzeit',
      offline:
        'Sie sind offline. Ein Timer läuft erst, wenn Havenline ihn erhalten hat.',
      start: 'Timer starten',
      failed: 'Der Timer läuft nicht',
      unconfirmed: 'Der Timer ist nicht bestätigt',
      unconfirmedDetail:
        'Verlassen Sie sich nicht darauf. Falls er läuft, wird Ihr Team um {{time}} alarmiert. Prüfen Sie die Verbindung.',
    },
    note: {
      label: 'Notiz für Ihr Sicherheitsteam',
      placeholder: 'Route, Fahrer, Kennzeichen',
      hint: 'Optional. Ihr Team erhält sie nur, wenn Sie nicht einchecken.',
    },
    fact: {
      server: {
        title: 'Läuft ohne Ihr Telefon',
        detail: 'Wir alarmieren auch, wenn es aus ist oder gestohlen wird.',
      },
      reminder: {
        title: 'Erinnerung 5 Minuten vorher',
        detail: 'Mit einem Fingertipp einchecken oder verlängern.',
      },
      noReminder: {
        title: 'Keine Erinnerung',
        detail: 'Mitteilungen sind aus.',
        action: 'Erlauben',
      },
      position: {
        title: 'Mit Ihrem Standort',
        detail: 'Der Alarm enthält Ihren zuletzt geteilten Standort.',
      },
      nothingShared: {
        title: 'Noch kein Standort',
        detail:
          'Die Standortfreigabe ist an, hat aber noch nichts gesendet. Prüfen Sie sie auf der Startseite.',
      },
      noPosition: {
        title: 'Ohne Ihren Standort',
        detail:
          'Die Standortfreigabe ist aus. Sie startet erst mit einem Alarm, sofern Ihr Telefon an ist.',
      },
    },
    phase: {
      running: {
        title: 'Einchecken bis {{time}}',
        summary: 'Sonst alarmieren wir Ihr Sicherheitsteam.',
      },
      dueSoon: {
        title: 'Zeit zum Einchecken',
        summary:
          'Um {{time}} alarmieren wir Ihr Team, wenn Sie nicht einchecken oder verlängern.',
      },
      overdue: {
        title: 'Ihr Check-in ist überfällig',
        summary:
          'Er war um {{time}} fällig. Checken Sie jetzt ein, damit Ihr Team weiß, dass Sie in Sicherheit sind.',
      },
      missed: {
        title: 'Check-in verpasst',
        summary:
          'Wir haben Ihr Team alarmiert. Checken Sie jetzt ein, damit es weiß, dass Sie in Sicherheit sind.',
      },
      undelivered: {
        title: 'Check-in noch nicht zugestellt',
        summary:
          'Wir versuchen es alle 10\u00a0Sekunden. Kommt er bis {{time}} nicht an, wird Ihr Team alarmiert.',
      },
      undeliveredOverdue: {
        title: 'Check-in noch nicht zugestellt',
        summary:
          'Er war um {{time}} fällig. Ihr Team sucht Sie womöglich. Rufen Sie die Hotline an. Wir versuchen es weiter.',
      },
    },
    extend: {
      open: 'Verlängern',
      title: 'Timer verlängern',
      message: 'Ihr Check-in ist um {{time}} fällig.',
      option: '+{{duration}} · bis {{time}}',
      done: 'Verlängert bis {{time}}',
      failed: 'Weiterhin fällig um {{time}}',
    },
    delivered: {
      onTime: 'Eingecheckt. Der Timer ist beendet.',
      late: 'Verspätet eingecheckt. Ihr Team wird informiert.',
    },
    error: {
      unreachable:
        'Havenline hat es nicht bestätigt. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
      feature_disabled: 'Ihr Arbeitgeber hat den Check-in-Timer abgeschaltet.',
      timer_running: 'Es läuft bereits ein Timer.',
      timer_ended: 'Dieser Timer ist bereits beendet.',
      validation_error: 'Wählen Sie eine Uhrzeit in den nächsten 24 Stunden.',
    },
    backgroundNotice: {
      title: 'Check-in wird gesendet',
      body: 'Wir versuchen es, bis er zugestellt ist.',
    },
  },
  area: {
    inside: {
      high: 'Sie sind in einem Gebiet mit hohem Risiko',
      extreme: 'Sie sind in einem Gebiet mit extremem Risiko',
    },
    possiblyInside: {
      high: 'Sie sind womöglich in einem Gebiet mit hohem Risiko',
      extreme: 'Sie sind womöglich in einem Gebiet mit extremem Risiko',
    },
  },
  arrival: {
    title: 'Neues Land: {{country}}',
    readAdvice: 'Sicherheitslage',
  },
  selfTest: {
    title: 'Testalarm',
    badge: 'Nur ein Test · niemand wird alarmiert',
    button: 'Test',
    repeat: 'Neuer Test',
    confirmation: {
      title: 'Testalarm senden?',
      message: 'Dies ist nur ein Test. Niemand wird alarmiert.',
      confirmLabel: 'Testalarm senden',
    },
    phase: {
      idle: {
        title: 'Alarm üben',
        summary:
          'Halten Sie die Taste wie im Notfall. Der Test teilt Ihren Standort nicht.',
      },
      running: {
        title: 'Test läuft',
        summary: 'Wir prüfen, was ein echter Alarm braucht.',
      },
      passed: {
        title: 'Test bestanden',
        summary: 'Dieses Telefon ist bereit für einen echten Alarm.',
      },
      failed: {
        title_one: '{{count}} Problem',
        title_other: '{{count}} Probleme',
        summary: 'Kümmern Sie sich jetzt darum, bevor Sie Hilfe brauchen.',
      },
    },
    upcoming: {
      server: 'Havenline erreichen',
      position: 'Standort finden',
      notification: 'Mitteilung anzeigen',
      countries: 'Geladene Länder prüfen',
    },
    running: {
      server: 'Testalarm wird gesendet',
      position: 'Standort wird gesucht',
      notification: 'Mitteilung wird angezeigt',
      countries: 'Länder werden geprüft',
    },
    retry: {
      server: 'Erneut senden',
      position: 'Erneut suchen',
      notification: 'Erneut anzeigen',
      countries: 'Jetzt laden',
    },
    fix: {
      location: 'Standort erlauben',
      notifications: 'Mitteilungen erlauben',
      addStay: 'Aufenthalt hinzufügen',
    },
    outcome: {
      serverReached: {
        title: 'Havenline erreicht',
        detail: 'Der Testalarm kam in {{value}} s an',
      },
      serverUnreachable: {
        title: 'Havenline nicht erreicht',
        detail:
          'Schalten Sie mobile Daten, Roaming oder WLAN ein. Ohne Daten erreichen Sie die Hotline per Anruf oder SMS.',
      },
      serverFailed: {
        title: 'Der Test kam nicht an',
        detail:
          'Versuchen Sie es gleich erneut. Bleibt der Fehler, informieren Sie Ihr Sicherheitsteam.',
      },
      testDisabled: {
        title: 'Testalarme sind abgeschaltet',
        detail:
          'Fragen Sie Ihr Sicherheitsteam danach. Echte Alarme sind nicht betroffen.',
      },
      positionFound: {
        title: 'Standort gefunden',
        detail: 'Auf {{value}} genau',
      },
      positionDenied: {
        title: 'Standort nicht erlaubt',
        detail: 'Ein echter Alarm würde ohne Ihren Standort gesendet.',
      },
      positionServicesOff: {
        title: 'Ortungsdienste sind aus',
        detail:
          'Schalten Sie sie ein, damit ein echter Alarm Ihren Standort enthält.',
      },
      positionApproximate: {
        title: 'Nur ungefährer Standort',
        detail: 'Erlauben Sie den genauen Standort, damit Hilfe Sie findet.',
      },
      positionTimeout: {
        title: 'Standort nicht gefunden',
        detail:
          'Gehen Sie ins Freie oder an ein Fenster und schalten Sie WLAN ein.',
      },
      notificationShown: {
        title: 'Mitteilung angezeigt',
        detail: 'Kein Ton? Prüfen Sie Lautstärke und „Nicht stören“.',
      },
      notificationDenied: {
        title: 'Mitteilungen sind aus',
        detail: 'Sie würden Warnungen und Antworten Ihres Teams verpassen.',
      },
      countriesDownloaded: {
        title: 'Länder geladen',
        detail: 'Offline verfügbar: {{value}}',
      },
      countriesMissing: {
        title: 'Länder nicht geladen',
        detail:
          'Nicht verfügbar: {{value}}. Sie brauchen eine Verbindung und freien Speicher.',
      },
      noCountries: {
        title: 'Kein Land geladen',
        detail:
          'Tragen Sie Ihre Reise ein. Dann speichern wir Kliniken und Hinweise auf diesem Telefon.',
      },
    },
    notification: {
      title: 'TEST: Dies ist kein echter Alarm',
      body: 'So sieht eine kritische Warnung aus und so klingt sie. Niemand wurde alarmiert.',
    },
    realEmergency: {
      message:
        'Dieser Test ruft nie Hilfe. Halten Sie im echten Notfall die rote Taste auf der Startseite.',
    },
    alertOpen: {
      title: 'Ein echter Alarm ist offen',
      message: 'Sie können einen Testalarm senden, sobald er beendet ist.',
    },
  },
};
