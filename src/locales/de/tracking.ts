export const tracking = {
  title: 'Standort teilen',
  backgroundNotice: 'Ihr Sicherheitsteam kann sehen, wo Sie sind.',
  status: {
    sharing: 'Standort wird geteilt',
    locating: 'Keine aktuelle Position',
    waiting: 'Noch nicht gesendet',
    foregroundOnly: 'Nur bei offener App',
    approximate: 'Nur ungefähr',
    noPermission: 'Keine Berechtigung',
    servicesOff: 'Ortung ist aus',
  },
  summary: {
    off: 'Aus, außer bei einem Alarm',
    offUnsent:
      'Aus. Ihr Team sieht frühere Positionen, bis Sie wieder online sind.',
    offAfterAlert: 'Wieder aus, da Ihr Alarm beendet ist',
    emergency: 'An, solange Ihr Alarm offen ist',
    neverShared: 'Noch nichts geteilt',
    lastShared: 'Zuletzt geteilt: {{age}}',
    waiting_one: '{{count}} Position noch nicht gesendet',
    waiting_other: '{{count}} Positionen noch nicht gesendet',
  },
  problem: {
    servicesOff: {
      message:
        'Die Ortung ist auf diesem Telefon ausgeschaltet. Es wird nichts geteilt.',
      action: 'Ortung einschalten',
    },
    noPermission: {
      message:
        'Havenline darf Ihren Standort nicht verwenden. Es wird nichts geteilt.',
      action: 'Zugriff erlauben',
    },
    foregroundOnly: {
      message:
        'Ihr Standort wird nur geteilt, solange die App geöffnet ist. Danach sieht Ihr Team nicht mehr, wo Sie sind.',
      action: 'Immer erlauben',
    },
    approximate: {
      message:
        'Ihr Team sieht nur eine ungefähre Position, die mehrere Kilometer abweichen kann.',
      action: 'Genauen Standort nutzen',
    },
  },
  consent: {
    title: 'Standort teilen?',
    readers: {
      title: 'Wer ihn sieht',
      detail:
        'Das Sicherheitsteam von {{company}} und das Assistance-Team, nur solange Sie teilen. In den Einstellungen sehen Sie jeden Abruf.',
    },
    frequency: {
      title: 'Was geteilt wird',
      detail:
        'Ihre Position alle 15 Minuten oder 500 Meter, auch bei geschlossener App.',
    },
    retention: {
      title: '30 Tage gespeichert',
      detail: 'Danach wird sie gelöscht, auf Wunsch auch früher.',
    },
    confirm: 'Teilen starten',
    decline: 'Jetzt nicht',
  },
};
