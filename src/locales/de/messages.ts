export const messages = {
  channels: {
    critical: 'Kritische Warnungen',
    warning: 'Warnungen und Erinnerungen',
    info: 'Nachrichten',
    silent: 'Lautlose Nachrichten',
  },
};
