import { common } from './common';

export const registration = {
  step: 'Schritt {{stepNumber}} von {{stepCount}}',
  needHelp: 'Hilfe nötig?',
  alreadySignedIn: 'Dieses Telefon ist bereits registriert.',
  welcome: {
    title: 'Hilfe, die mit Ihnen reist',
    employer: {
      title: 'Von Ihrem Arbeitgeber',
      description: 'Nur für Beschäftigte unserer Firmenkunden',
    },
    invitation: {
      title: 'Ihre Einladung kam per E-Mail',
      description: 'Sie brauchen den QR-Code und Ihre Firmen-E-Mail',
    },
    privacy: {
      title: 'Ihr Standort gehört Ihnen',
      description: 'Geteilt nur auf Wunsch oder im Notfall',
    },
    scan: 'Einladungscode scannen',
    signIn: 'Schon registriert? Anmelden',
  },
  sessionEnd: {
    unauthorized: {
      title: 'Sie wurden abgemeldet',
      message:
        'Das geschieht, wenn Sie sich auf einem anderen Telefon anmelden oder Ihr Arbeitgeber den Zugang beendet. Dieses Telefon teilt keinen Standort mehr und erhält keine Warnungen.',
    },
    client_inactive: {
      title: 'Ihr Zugang ist beendet',
      message:
        '{{clientName}} bietet Havenline nicht mehr an. Standortfreigabe und Warnungen sind beendet.',
    },
  },
  interruptedAlert: {
    queued: {
      title: 'Ihr Alarm wurde nicht gesendet',
      message:
        'Rufen Sie jetzt die Hotline an. Der Alarm wird nur gesendet, wenn Sie sich wieder anmelden.',
    },
    open: {
      title: 'Sie hatten einen offenen Alarm',
      message:
        'Er wurde zugestellt, aber Antworten erreichen dieses Telefon nicht mehr. Rufen Sie die Hotline an, wenn Sie noch Hilfe brauchen.',
    },
  },
  interruptedTimer: {
    title: 'Sie hatten einen Check-in-Timer bis {{time}}',
    message:
      'Er kann Ihr Team noch alarmieren, und dieses Telefon kann nicht einchecken. Sagen Sie der Hotline, ob Sie in Sicherheit sind.',
  },
  invitation: { caption: 'Los geht’s', title: 'Ihre Einladung' },
  scanner: {
    title: 'Code scannen',
    explanationTitle: 'QR-Code scannen',
    explanation:
      'Die Kamera liest nur den Code Ihrer Einladung. Kein Bild wird gespeichert oder gesendet.',
    useCamera: 'Kamera verwenden',
    enterByHand: 'Code von Hand eingeben',
    torchOn: 'Licht einschalten',
    torchOff: 'Licht ausschalten',
    status: {
      scanning: 'Richten Sie die Kamera auf den QR-Code in Ihrer Einladung.',
      foreignCode:
        'Das ist kein Havenline-Code. Nutzen Sie den aus Ihrer Einladung.',
      checking: 'Einladung wird geprüft …',
    },
    deniedTitle: 'Kein Zugriff auf die Kamera',
    denied:
      'Erlauben Sie ihn in den Einstellungen oder geben Sie unten den Code aus Ihrer Einladung ein.',
    noCameraTitle: 'Keine Kamera verfügbar',
    noCamera: 'Geben Sie stattdessen den Code aus Ihrer Einladung ein.',
  },
  manual: {
    title: 'Code eingeben',
    message:
      'Er steht in Ihrer Einladung unter dem QR-Code. Auch der ganze Link funktioniert.',
    label: 'Einladungscode',
    paste: 'Einfügen',
    malformed:
      'Der Code hat 20 Buchstaben und Ziffern. Vergleichen Sie ihn mit Ihrer Einladung.',
    nothingToPaste:
      'Kopieren Sie zuerst den Code oder den Link aus Ihrer Einladung.',
  },
  problem: {
    offline: {
      title: common.error.unreachableTitle,
      message: common.error.unreachable,
    },
    unexpected: {
      title: common.error.unexpectedTitle,
      message: common.error.unexpected,
    },
    unknown: {
      title: 'Diesen Code kennen wir nicht',
      message:
        'Vergleichen Sie ihn mit Ihrer neuesten Einladung oder bitten Sie Ihren Arbeitgeber um eine neue.',
    },
    expired: {
      title: 'Diese Einladung ist abgelaufen',
      message:
        'Suchen Sie im Posteingang nach einer neueren oder bitten Sie Ihren Arbeitgeber um eine neue Einladung.',
    },
    used: {
      title: 'Diese Einladung wurde schon verwendet',
      message:
        'Bitten Sie Ihren Arbeitgeber um eine neue Einladung. Wenn Sie sich selbst damit registriert haben, melden Sie sich einfach an.',
    },
    clientInactive: {
      title: 'Der Zugang ist beendet',
      message:
        'Ihr Arbeitgeber bietet Havenline nicht mehr an. Fragen Sie dort, wer Ihnen auf Reisen hilft.',
    },
    accountConflict: {
      title: 'Diese Adresse wird schon verwendet',
      message:
        'Sie ist bei einem anderen Unternehmen registriert. Melden Sie sich an und löschen Sie dort die Registrierung, oder fragen Sie Ihren Arbeitgeber.',
    },
  },
  signIn: {
    caption: 'Willkommen zurück',
    title: 'Anmelden',
    message:
      'Wir senden einen sechsstelligen Code an Ihre registrierte Adresse. Andere Telefone werden abgemeldet.',
  },
  email: {
    invitedBy: 'Eine Einladung von',
    title: 'E-Mail bestätigen',
    message:
      'Wir senden einen sechsstelligen Code an die Adresse, an die Ihre Einladung ging.',
    label: 'Geschäftliche E-Mail',
    send: 'Code senden',
  },
  code: {
    title: 'Posteingang prüfen',
    invited: {
      message: 'Ihr Code ging an',
      help: 'Noch keine E-Mail? Sehen Sie im Spam-Ordner nach.',
    },
    signIn: {
      message: 'Falls die Adresse registriert ist, ging ein Code an',
      help: 'Noch keine E-Mail? Sehen Sie im Spam-Ordner nach oder bitten Sie Ihren Arbeitgeber um eine neue Einladung. Sie stellt Ihr Konto wieder her.',
    },
    lifetime: 'Er gilt 10\u00a0Minuten.',
    label: 'Sechsstelliger Code',
    resendIn: 'Erneut in {{time}}',
    resend: 'Neuer Code',
    resent: 'Neuer Code angefordert. Nutzen Sie die neueste E-Mail.',
    changeAddress: 'Adresse ändern',
  },
  error: {
    invalidEmail: 'Geben Sie die ganze Adresse ein, etwa name@firma.de.',
    wrongDomain:
      'Das ist keine Adresse von {{clientName}}. Nutzen Sie die, an die Ihre Einladung ging.',
    wrongAddress:
      'Die Einladung gilt für eine andere Adresse. Nutzen Sie die, an die sie gesendet wurde.',
    wrongCode: 'Der Code stimmt nicht. Prüfen Sie die neueste E-Mail.',
    expiredCode:
      'Der Code ist abgelaufen oder wurde zu oft versucht. Fordern Sie einen neuen an.',
    retryInMinutes_one:
      'Zu viele Versuche. Versuchen Sie es in einer Minute erneut.',
    retryInMinutes_other:
      'Zu viele Versuche. Warten Sie {{count}} Minuten oder bitten Sie Ihren Arbeitgeber um eine neue Einladung.',
    retryInHours:
      'Zu viele Versuche. Warten Sie {{count}} Stunden oder bitten Sie Ihren Arbeitgeber um eine neue Einladung.',
  },
  profile: {
    caption: 'Damit Hilfe Sie erreicht',
    title: 'Profil einrichten',
    editTitle: 'Profil bearbeiten',
    name: 'Vor- und Nachname',
    homeCountry: 'Heimatland',
    mobile: 'Mobilnummer',
    mobileHint: 'Im Notfall ruft das Sicherheitsteam hier an.',
    contactTitle: 'Notfallkontakt',
    contactHint: 'Wer soll angerufen werden, wenn Ihnen etwas zustößt?',
    contactName: 'Name des Kontakts',
    contactPhone: 'Telefonnummer des Kontakts',
    nameRequired: 'Geben Sie Ihren Namen ein.',
    countryRequired: 'Wählen Sie Ihr Heimatland.',
    contactRequired: 'Geben Sie den Namen Ihres Kontakts ein.',
    invalidPhone:
      'Geben Sie eine gültige Nummer ein, außerhalb Ihres Heimatlands mit Vorwahl wie +49.',
    phoneHasExtension:
      'Geben Sie eine direkt wählbare Nummer ohne Nebenstelle ein.',
    later: 'Später',
    reminder:
      'Das Sicherheitsteam kann Sie und Ihren Notfallkontakt noch nicht anrufen.',
    finish: 'Profil vervollständigen',
    saved: 'Profil gespeichert',
    queued:
      'Auf diesem Telefon gespeichert. Ihre Änderungen werden gesendet, sobald Sie online sind.',
    rejectedReminder:
      'Ihr Team hat Ihr aktuelles Profil nicht. Prüfen und speichern Sie es erneut.',
    rejected:
      'Ihre letzten Änderungen wurden nicht angenommen. Prüfen und speichern Sie sie erneut.',
  },
  permissions: {
    caption: 'Fast geschafft',
    title: 'Erreichbar bleiben',
    notifications: {
      title: 'Mitteilungen',
      explanation:
        'Erfahren Sie von Gefahren in Ihrer Nähe und von Antworten des Sicherheitsteams.',
      request: 'Mitteilungen erlauben',
      denied:
        'Mitteilungen sind aus. Warnungen sehen Sie nur in der geöffneten App.',
    },
    location: {
      title: 'Standort',
      explanation:
        'Findet die nächste Klinik und zeigt Helfern, wo Sie sind. Geteilt wird er nur im Notfall oder auf Ihren Wunsch.',
      request: 'Standort erlauben',
      denied:
        'Der Standort ist aus. Ein Alarm wird trotzdem gesendet, aber ohne Position.',
    },
    granted: 'Erlaubt',
    changeLater: 'Beides können Sie später in den Einstellungen ändern.',
    skip: 'Jetzt nicht',
    finish: 'Fertig',
  },
};
