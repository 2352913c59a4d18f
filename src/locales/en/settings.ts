export const settings = {
  title: 'Settings',
  editProfile: 'Edit profile',
  section: { reachability: 'Can we reach you?', data: 'Your data', app: 'App' },
  on: 'On',
  change: 'Change',
  language: 'Language',
  appearance: 'Appearance',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  notifications: {
    title: 'Notifications',
    granted: 'Critical warnings play a sound',
    denied: 'Off. You could miss a warning.',
  },
  location: {
    title: 'Location',
    granted: 'Precise, allowed all the time',
    servicesOff: 'Switched off on this phone',
    noPermission: 'Not allowed. Help may not find you.',
    foregroundOnly: 'Only while the app is open',
    approximate: 'Only an approximate position',
  },
  selfTest: { title: 'Send a test alert', subtitle: 'Nobody is alerted' },
  history: {
    title: 'Tracking history',
    subtitle: 'Deleted after 30 days',
    summary_one: '{{count}} position · deleted after 30 days',
    summary_other: '{{count}} positions · deleted after 30 days',
    day: 'Day',
    map: 'Map of your positions on this day',
    positions: 'Positions',
    distance: 'Distance',
    period: 'Time',
    nearCity: 'Near {{city}}',
    duringAlert: 'During an alert',
    clusterSize: '{{count}} positions',
    retention: 'Each position is deleted after 30 days.',
    emptyTitle: 'No positions stored',
    empty:
      'While “Share my location” on Home is on, your positions appear here, day by day.',
    deletion: {
      action: 'Delete history',
      title: 'Delete your history?',
      message:
        'Your positions from all days are deleted for good. If sharing is on, new ones are still recorded.',
      failed:
        'Your history is not deleted yet. Check your connection and try again.',
      done: 'History deleted',
      unavailableTitle: 'Not during an alert',
      unavailable:
        'Your team may need these positions to find you. You can delete them once your alert is closed.',
    },
  },
  accessLog: {
    title: 'Who saw my location',
    subtitle: 'Every view of the last 30 days',
    neverViewed: 'Nobody in the last 30 days',
    lastViewed: 'Last viewed {{time}}',
    lastViewedToday: 'Last viewed today, {{time}}',
    introduction: 'Everyone who was shown your position in the last 30 days.',
    emptyTitle: 'Nobody has looked',
    empty:
      'Whenever a safety officer or the assistance team sees your position, it is listed here for 30 days.',
    reads_one: '{{time}}',
    reads_other: '{{time}} · {{count}} times',
    role: {
      officer: 'Safety officer',
      operator: 'Assistance team',
      webhook: 'Your company’s alert system',
    },
    context: {
      alert: 'Saw your position in your alert',
      webhook: 'Received your position with your alert',
      traveller_list: 'Saw your latest position',
      history: 'Opened your tracking history',
      warning: 'Used your position to send a warning',
    },
  },
  about: {
    title: 'About Havenline',
    version: 'Version {{version}}',
    credits: 'Data and artwork',
    credit: {
      cities: 'City names and positions, shortened for this app · CC BY 4.0',
      outlines: 'Globe and country outlines · public domain',
      borders: 'The country of a position · ISC licence',
      flags: 'Flags · MIT licence',
      icons: 'By Pictogrammers · Apache 2.0 licence',
    },
    translation: 'The German text is translated by an AI model.',
  },
  unregister: {
    action: 'Sign out and unregister',
    title: 'Sign out and unregister?',
    message:
      'You will get no more warnings and cannot raise alerts. Coming back needs a new invitation.',
    deleted: {
      title: 'Deleted for good',
      positions: 'All your positions',
      account: 'Your profile, stays and messages',
      phone: 'The app’s data on this phone',
      alerts: 'Closed alerts keep only their times and states.',
    },
    openAlertTitle: 'Your alert is still open',
    openAlert:
      'Your officers will be told, and can no longer follow or message you. The alert with its position and messages, your profile and your stays are deleted only once it is resolved.',
    confirm: 'Delete and unregister',
    done: 'You are unregistered.',
    sessionEnded: 'Nothing was deleted, because you were already signed out.',
    alertNotSentTitle: 'Your alert was not sent',
    alertNotSent: 'This phone is unregistered. Call the hotline for help.',
    failure: {
      unreachable: {
        title: 'Nothing was deleted yet',
        message:
          'We could not reach Havenline, so you are still registered. Check your connection and try again.',
      },
      alertUndelivered: {
        title: 'Nothing was deleted yet',
        message:
          'Your alert has not reached your team, and we keep sending it. You can unregister once it is delivered.',
      },
      signedInElsewhere: {
        title: 'Nothing was deleted',
        message:
          'You have signed in on another phone, so unregister there. This phone signs out when your alert is closed.',
      },
      unconfirmed: {
        title: 'Not confirmed yet',
        message:
          'We got no confirmation that your data is deleted. Check your connection and try again.',
      },
    },
  },
};
