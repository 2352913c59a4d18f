export const messages = {
  warnings: 'Warnungen',
  conversations: 'Unterhaltungen',
  latest: 'Neueste Nachrichten',
  seeAll: 'Alle',
  seeAllLabel: 'Alle Nachrichten anzeigen',
  compose: 'Ihrem Team schreiben',
  teamName: 'Sicherheitsteam {{clientName}}',
  alertThreadTitle: 'Ihr Alarm',
  ownPreview: 'Sie: {{text}}',
  unread: 'Ungelesen',
  unreadTab: 'Nachrichten, {{count}} ungelesen',
  awaitingAnswer: 'Ihr Team wartet auf Ihre Antwort',
  allClearText: 'Diese Warnung ist aufgehoben.',
  expired: 'Abgelaufen',
  expiredNotice: 'Diese Warnung ist abgelaufen.',
  tag: {
    critical: 'Kritisch',
    warning: 'Warnung',
    info: 'Info',
    allClear: 'Entwarnung',
    reminder: 'Kritische Erinnerung',
  },
  empty: {
    title: 'Noch keine Nachrichten',
    message: 'Warnungen und Antworten Ihres Sicherheitsteams erscheinen hier.',
  },
  emptyThread: {
    title: 'Wie können wir helfen?',
    conversation:
      'Fragen Sie Ihr Sicherheitsteam zu Ihrer Reise. Wenn es dringend ist, rufen Sie die Hotline an.',
    alert:
      'Schreiben Sie Ihrem Team, was passiert. Antworten bleiben lautlos, außer sie sind kritisch.',
  },
  notificationsOff: {
    title: 'Mitteilungen sind aus',
    message: 'Bei geschlossener App hören Sie keine Warnung.',
    action: 'Mitteilungen erlauben',
  },
  composer: { label: 'Nachricht schreiben', send: 'Senden' },
  reply: {
    safe: 'In Sicherheit',
    needsHelp: 'Brauche Hilfe',
    alertNote: 'Antwort „Brauche Hilfe“ auf: {{title}}',
    alertStaysOpen: 'Ihr Alarm bleibt offen, bis Ihr Team ihn beendet.',
  },
  delivery: {
    sending: 'Wird gesendet',
    waiting: 'Wartet auf Verbindung',
    delivered: 'Zugestellt',
    failed: 'Nicht gesendet',
  },
  discard: {
    title: 'Nachricht löschen?',
    message: 'Ihr Team hat sie nicht erhalten.',
  },
  popUp: { caption: 'Kritische Warnung', open: 'Unterhaltung öffnen' },
  backgroundNotice: {
    title: 'Bereit für Warnungen',
    body: 'Havenline bleibt aktiv, damit Ihr Sicherheitsteam Sie erreicht.',
  },
  channels: {
    critical: 'Kritische Warnungen',
    warning: 'Warnungen und Erinnerungen',
    info: 'Nachrichten',
    silent: 'Lautlose Nachrichten',
  },
};
