export const tracking = {
  title: 'Share my location',
  backgroundNotice: 'Your security team can see where you are.',
  status: {
    sharing: 'Sharing location',
    locating: 'No recent position',
    waiting: 'Waiting to be sent',
    foregroundOnly: 'Only while open',
    approximate: 'Approximate only',
    noPermission: 'No permission',
    servicesOff: 'Location is off',
  },
  summary: {
    off: 'Off, except during an alert',
    offUnsent:
      'Off. Your team sees your earlier positions until you are back online.',
    offAfterAlert: 'Off again, now that your alert has ended',
    emergency: 'On while your alert is open',
    neverShared: 'Nothing shared yet',
    lastShared: 'Last shared {{age}}',
    waiting_one: '{{count}} position not sent yet',
    waiting_other: '{{count}} positions not sent yet',
  },
  problem: {
    servicesOff: {
      message: 'Location is switched off on this phone, so nothing is shared.',
      action: 'Switch on location',
    },
    noPermission: {
      message:
        'Havenline is not allowed to use your location, so nothing is shared.',
      action: 'Allow location',
    },
    foregroundOnly: {
      message:
        'Your location is shared only while the app is open. Your team cannot follow you once you close it.',
      action: 'Allow all the time',
    },
    approximate: {
      message:
        'Your team sees only a rough position, which can be several kilometres off.',
      action: 'Use precise location',
    },
  },
  consent: {
    title: 'Share your location?',
    readers: {
      title: 'Who sees it',
      detail:
        'Safety officers at {{company}} and the assistance team, only while sharing is on. Settings shows you who looked.',
    },
    frequency: {
      title: 'What is shared',
      detail:
        'Your position every 15 minutes or 500 metres, also when the app is closed or not in use.',
    },
    retention: {
      title: 'Kept for 30 days',
      detail:
        'Then it is deleted. You can switch off or delete your history sooner.',
    },
    confirm: 'Start sharing',
    decline: 'Not now',
  },
};
