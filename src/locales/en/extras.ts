export const extras = {
  duration: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  checkIn: {
    title: 'Check-in timer',
    purpose: 'Alert my officers unless I check in',
    submit: 'Check in',
    form: {
      prompt: 'Alert my officers unless I check in by',
      earlier: 'Earlier',
      later: 'Later',
      duration: 'Time until the check-in',
      today: 'Today · in {{duration}}',
      tomorrow: 'Tomorrow · in {{duration}}',
      tooEarly: 'Choose a later time',
      offline: 'You are offline. A timer starts only once Havenline has it.',
      start: 'Start timer',
      failed: 'The timer has not started',
      unconfirmed: 'The timer is not confirmed',
      unconfirmedDetail:
        'Do not rely on it. If it did start, your officers are alerted at {{time}}. Check your connection and try again.',
    },
    note: {
      label: 'Note for your officers',
      placeholder: 'Route, driver, number plate',
      hint: 'Optional. They get it only if you do not check in.',
    },
    fact: {
      server: {
        title: 'Works without your phone',
        detail: 'The alert goes out even if it is off or taken.',
      },
      reminder: {
        title: 'Reminder 5 minutes before',
        detail: 'Check in or add time with a tap.',
      },
      noReminder: {
        title: 'No reminder',
        detail: 'Notifications are off.',
        action: 'Allow',
      },
      position: {
        title: 'Your position is included',
        detail: 'The alert has the last position you shared.',
      },
      nothingShared: {
        title: 'No position yet',
        detail:
          'Location sharing is on, but has not sent a position. Check it on Home.',
      },
      noPosition: {
        title: 'No position is included',
        detail:
          'Location sharing is off. It starts only when an alert is raised, if your phone is on.',
      },
    },
    phase: {
      running: {
        title: 'Check in by {{time}}',
        summary: 'If you do not, we alert your officers.',
      },
      dueSoon: {
        title: 'Time to check in',
        summary:
          'We alert your officers at {{time}} unless you check in or extend.',
      },
      overdue: {
        title: 'Your check-in is overdue',
        summary:
          'It was due at {{time}}. Check in now to tell your officers that you are safe.',
      },
      missed: {
        title: 'You missed your check-in',
        summary:
          'We alerted your officers. Check in now to tell them that you are safe.',
      },
      undelivered: {
        title: 'Check-in not delivered yet',
        summary:
          'We try again every 10 seconds. If it has not arrived by {{time}}, your officers are alerted.',
      },
      undeliveredOverdue: {
        title: 'Check-in not delivered yet',
        summary:
          'It was due at {{time}}, so your officers may be looking for you. Call the hotline. We keep trying.',
      },
    },
    extend: {
      open: 'Extend',
      title: 'Extend the timer',
      message: 'Your check-in is due at {{time}}.',
      option: '+{{duration}} · until {{time}}',
      done: 'Extended until {{time}}',
      failed: 'Still due at {{time}}',
    },
    delivered: {
      onTime: 'Checked in. The timer has ended.',
      late: 'Checked in late. Your officers are being told.',
    },
    error: {
      unreachable:
        'Havenline did not confirm it. Check your connection and try again.',
      feature_disabled: 'Your employer has switched the check-in timer off.',
      timer_running: 'You already have a timer running.',
      timer_ended: 'This timer has already ended.',
      validation_error: 'Choose a time within the next 24 hours.',
    },
    backgroundNotice: {
      title: 'Sending your check-in',
      body: 'We keep trying until it is delivered.',
    },
  },
  area: {
    inside: {
      high: 'You are in a high-risk area',
      extreme: 'You are in an extreme-risk area',
    },
    possiblyInside: {
      high: 'You may be in a high-risk area',
      extreme: 'You may be in an extreme-risk area',
    },
  },
  arrival: {
    title: 'New country: {{country}}',
    readAdvice: 'Safety information',
  },
  selfTest: {
    title: 'Test alert',
    badge: 'Only a test · nobody is alerted',
    button: 'Test',
    repeat: 'Test again',
    confirmation: {
      title: 'Send a test alert?',
      message: 'This is only a test. Nobody is alerted.',
      confirmLabel: 'Send test alert',
    },
    phase: {
      idle: {
        title: 'Practise an alert',
        summary:
          'Hold the button as you would in an emergency. The test does not share your position.',
      },
      running: {
        title: 'Testing',
        summary: 'We are checking what a real alert needs.',
      },
      passed: {
        title: 'Test passed',
        summary: 'This phone is ready for a real alert.',
      },
      failed: {
        title_one: '{{count}} thing to fix',
        title_other: '{{count}} things to fix',
        summary: 'Sort this out now, before you need help.',
      },
    },
    upcoming: {
      server: 'Reach Havenline',
      position: 'Find your position',
      notification: 'Show a notification',
      countries: 'Check your downloaded countries',
    },
    running: {
      server: 'Sending the test alert',
      position: 'Looking for your position',
      notification: 'Showing a notification',
      countries: 'Checking your countries',
    },
    retry: {
      server: 'Send again',
      position: 'Look again',
      notification: 'Show again',
      countries: 'Download now',
    },
    fix: {
      location: 'Allow location',
      notifications: 'Allow notifications',
      addStay: 'Add a stay',
    },
    outcome: {
      serverReached: {
        title: 'Havenline reached',
        detail: 'The test alert arrived in {{value}} s',
      },
      serverUnreachable: {
        title: 'Havenline not reached',
        detail:
          'Switch on mobile data, roaming or Wi-Fi. Without data, call or text the hotline in an emergency.',
      },
      serverFailed: {
        title: 'The test did not go through',
        detail:
          'Try again in a moment. If it keeps failing, tell your safety officer.',
      },
      testDisabled: {
        title: 'Test alerts are switched off',
        detail:
          'Ask your safety officer about them. Real alerts are not affected.',
      },
      positionFound: {
        title: 'Position found',
        detail: 'Within {{value}}',
      },
      positionDenied: {
        title: 'Location is not allowed',
        detail: 'A real alert would go out without your position.',
      },
      positionServicesOff: {
        title: 'Location services are off',
        detail: 'Switch them on, so that a real alert has your position.',
      },
      positionApproximate: {
        title: 'Approximate position only',
        detail: 'Switch on precise location, so that help can find you.',
      },
      positionTimeout: {
        title: 'Position not found',
        detail: 'Go outside or to a window, and switch Wi-Fi on.',
      },
      notificationShown: {
        title: 'Notification shown',
        detail: 'No sound? Check your volume and Do Not Disturb.',
      },
      notificationDenied: {
        title: 'Notifications are off',
        detail: 'You would miss warnings and your officers’ replies.',
      },
      countriesDownloaded: {
        title: 'Countries downloaded',
        detail: 'Available offline: {{value}}',
      },
      countriesMissing: {
        title: 'Countries not downloaded',
        detail: 'Missing: {{value}}. You need a connection and free storage.',
      },
      noCountries: {
        title: 'No country downloaded',
        detail:
          'Add your trip, and we keep its hospitals and advice on this phone.',
      },
    },
    notification: {
      title: 'TEST: this is not a real alert',
      body: 'This is how a critical warning looks and sounds. Nobody was alerted.',
    },
    realEmergency: {
      message:
        'This screen never calls for help. In a real emergency, hold the red button on Home.',
    },
    alertOpen: {
      title: 'A real alert is open',
      message: 'You can send a test alert once it is closed.',
    },
  },
};
