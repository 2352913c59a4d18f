export const messages = {
  warnings: 'Warnings',
  conversations: 'Conversations',
  latest: 'Latest messages',
  seeAll: 'See all',
  seeAllLabel: 'See all messages',
  compose: 'Write to your security team',
  teamName: '{{clientName}} Security',
  alertThreadTitle: 'Your emergency alert',
  ownPreview: 'You: {{text}}',
  unread: 'Unread',
  unreadTab: 'Messages, {{count}} unread',
  awaitingAnswer: 'Your team is waiting for your answer',
  allClearText: 'This warning has ended.',
  expired: 'Expired',
  expiredNotice: 'This warning has expired.',
  tag: {
    critical: 'Critical',
    warning: 'Warning',
    info: 'Info',
    allClear: 'All clear',
    reminder: 'Critical reminder',
  },
  empty: {
    title: 'No messages yet',
    message: 'Warnings and replies from your security team appear here.',
  },
  emptyThread: {
    title: 'How can we help?',
    conversation:
      'Ask your security team about your trip. If it is urgent, call the hotline.',
    alert:
      'Tell your team what is happening. Their replies make no sound unless they are critical.',
  },
  notificationsOff: {
    title: 'Notifications are off',
    message: 'You will not hear a warning while the app is closed.',
    action: 'Allow notifications',
  },
  composer: { label: 'Write a message', send: 'Send' },
  reply: {
    safe: 'I’m safe',
    needsHelp: 'I need help',
    alertNote: 'Answered “I need help” to: {{title}}',
    alertStaysOpen: 'Your alert stays open until an officer closes it.',
  },
  delivery: {
    sending: 'Sending',
    waiting: 'Waiting for a connection',
    delivered: 'Delivered',
    failed: 'Not sent',
  },
  discard: {
    title: 'Delete this message?',
    message: 'Your team has not received it.',
  },
  popUp: { caption: 'Critical warning', open: 'Open conversation' },
  backgroundNotice: {
    title: 'Ready for warnings',
    body: 'Havenline stays on so that your security team can reach you.',
  },
  channels: {
    critical: 'Critical warnings',
    warning: 'Warnings and reminders',
    info: 'Messages',
    silent: 'Silent messages',
  },
};
