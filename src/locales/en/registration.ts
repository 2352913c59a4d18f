import { common } from './common';

export const registration = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  needHelp: 'Need help now?',
  alreadySignedIn: 'This phone is already registered.',
  welcome: {
    title: 'Help is with you, wherever work goes',
    employer: {
      title: 'Provided by your employer',
      description: 'For employees of client companies only',
    },
    invitation: {
      title: 'Your invitation came by e-mail',
      description: 'You need its QR code and your work address',
    },
    privacy: {
      title: 'Your location stays yours',
      description: 'Shared when you choose, or in an emergency',
    },
    scan: 'Scan registration code',
    signIn: 'Already registered? Sign in',
  },
  sessionEnd: {
    unauthorized: {
      title: 'You were signed out',
      message:
        'This happens when you sign in on another phone or your employer ends your access. This phone no longer shares your location or gets warnings.',
    },
    client_inactive: {
      title: 'Your access has ended',
      message:
        '{{clientName}} no longer provides Havenline. This phone no longer shares your location or gets warnings.',
    },
  },
  interruptedAlert: {
    queued: {
      title: 'Your emergency alert was not sent',
      message:
        'Call the hotline now. The alert is sent only if you sign in again.',
    },
    open: {
      title: 'You had an open emergency alert',
      message:
        'It was delivered, but replies no longer reach this phone. Call the hotline if you still need help.',
    },
  },
  interruptedTimer: {
    title: 'You had a check-in timer for {{time}}',
    message:
      'It can still alert your officers, and this phone cannot check in. Tell the hotline whether you are safe.',
  },
  invitation: { caption: 'Get started', title: 'Your invitation' },
  scanner: {
    title: 'Scan registration code',
    explanationTitle: 'Scan the QR code',
    explanation:
      'Havenline uses the camera only to read the code in your invitation e-mail. No picture is saved or sent.',
    useCamera: 'Use the camera',
    enterByHand: 'Enter the code by hand',
    torchOn: 'Switch the torch on',
    torchOff: 'Switch the torch off',
    status: {
      scanning: 'Point the camera at the QR code in your invitation e-mail.',
      foreignCode:
        'This is not a Havenline code. Use the one in your invitation e-mail.',
      checking: 'Checking your invitation…',
    },
    deniedTitle: 'Camera access is off',
    denied:
      'Allow it in your phone’s settings, or enter the code from your invitation e-mail below.',
    noCameraTitle: 'No camera is available',
    noCamera: 'Enter the code from your invitation e-mail instead.',
  },
  manual: {
    title: 'Enter your code',
    message:
      'You find it below the QR code in your invitation. The whole link works too.',
    label: 'Registration code',
    paste: 'Paste',
    malformed:
      'The code has 20 letters and digits. Compare it with your invitation.',
    nothingToPaste:
      'Copy the code or the link in your invitation e-mail first.',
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
      title: 'We do not know this code',
      message:
        'Compare it with your newest invitation, or request a new invitation from your employer.',
    },
    expired: {
      title: 'This invitation has expired',
      message:
        'Look for a newer one in your inbox, or request a new invitation from your employer.',
    },
    used: {
      title: 'This invitation was already used',
      message:
        'Please request a new invitation from your employer. If you registered with it yourself, just sign in.',
    },
    clientInactive: {
      title: 'Access has ended',
      message:
        'Your employer no longer provides Havenline. Ask them who assists you on your trips.',
    },
    accountConflict: {
      title: 'This address is already in use',
      message:
        'It is registered with another company. Sign in and unregister there first, or ask your employer for help.',
    },
  },
  signIn: {
    caption: 'Welcome back',
    title: 'Sign in',
    message:
      'We will send a six-digit code to the address you registered with. Any other phone is signed out.',
  },
  email: {
    invitedBy: 'You are invited by',
    title: 'Confirm your work e-mail',
    message:
      'We will send a six-digit code to the address that received the invitation.',
    label: 'Work e-mail',
    send: 'Send code',
  },
  code: {
    title: 'Check your inbox',
    invited: {
      message: 'Enter the code we sent to',
      help: 'No e-mail yet? Look in your spam folder.',
    },
    signIn: {
      message: 'If the address is registered, we sent a code to',
      help: 'No e-mail yet? Look in your spam folder, or request a new invitation from your employer. It restores your account.',
    },
    lifetime: 'It is valid for 10\u00a0minutes.',
    label: 'Six-digit code',
    resendIn: 'Send again in {{time}}',
    resend: 'Send a new code',
    resent: 'New code requested. Use the newest e-mail.',
    changeAddress: 'Change address',
  },
  error: {
    invalidEmail: 'Enter your full address, like name@company.com.',
    wrongDomain:
      'This is not an address of {{clientName}}. Use the one your invitation was sent to.',
    wrongAddress:
      'The invitation is for a different address. Use the one it was sent to.',
    wrongCode: 'That code is not right. Check the newest e-mail and try again.',
    expiredCode:
      'This code has expired or was tried too often. Ask for a new one.',
    retryInMinutes_one: 'Too many attempts. Try again in a minute.',
    retryInMinutes_other:
      'Too many attempts. Try again in {{count}} minutes, or request a new invitation from your employer.',
    retryInHours:
      'Too many attempts. Try again in {{count}} hours, or request a new invitation from your employer.',
  },
  profile: {
    caption: 'So that help can reach you',
    title: 'Set up your profile',
    editTitle: 'Edit profile',
    name: 'Full name',
    homeCountry: 'Home country',
    mobile: 'Mobile number',
    mobileHint: 'Safety officers call this number in an emergency.',
    contactTitle: 'Emergency contact',
    contactHint: 'Who should be called if something happens to you?',
    contactName: 'Contact’s name',
    contactPhone: 'Contact’s phone number',
    nameRequired: 'Enter your name.',
    countryRequired: 'Choose your home country.',
    contactRequired: 'Enter your contact’s name.',
    invalidPhone:
      'Enter a valid number. If it is not from your home country, start with the country code, like +44.',
    phoneHasExtension:
      'Enter a number that can be dialled directly, without an extension.',
    later: 'Later',
    reminder: 'Safety officers cannot call you or your emergency contact yet.',
    finish: 'Finish your profile',
    saved: 'Profile saved',
    queued: 'Saved on this phone. Your changes are sent once you are online.',
    rejectedReminder:
      'Your team does not have your latest profile. Check it and save again.',
    rejected: 'Your last changes were not accepted. Check them and save again.',
  },
  permissions: {
    caption: 'Almost done',
    title: 'Stay reachable',
    notifications: {
      title: 'Notifications',
      explanation:
        'Hear about threats near you, and get your safety officer’s replies.',
      request: 'Allow notifications',
      denied:
        'Notifications are off. You see warnings only when you open the app.',
    },
    location: {
      title: 'Location',
      explanation:
        'Finds the nearest hospital and tells help where you are. It is shared only in an emergency or when you switch sharing on.',
      request: 'Allow location',
      denied:
        'Location is off. An alert is still sent, but without your position.',
    },
    granted: 'Allowed',
    changeLater: 'You can change both later in Settings.',
    skip: 'Not now',
    finish: 'Done',
  },
};
