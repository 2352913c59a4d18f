export const messages = {
  channels: {
    critical: 'Critical warnings',
    warning: 'Warnings and reminders',
    info: 'Messages',
    silent: 'Silent messages',
  },
};
