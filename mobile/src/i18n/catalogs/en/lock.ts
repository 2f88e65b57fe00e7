export const lock = {
  title: 'Halflight is locked',
  message: 'Unlock with your face, fingerprint or passcode.',
  unlock: 'Unlock',
  prompts: {
    unlock: 'Unlock Halflight',
    turnOn: 'Turn on the app lock',
    turnOff: 'Turn off the app lock',
  },
  failures: {
    failed: 'Your phone could not confirm that it is you. Please try again.',
    lockedOut: 'Too many attempts. Wait a moment, then try again.',
    noPasscode: 'Set a passcode in your phone’s settings first.',
  },
  passcodeRemoved: {
    message:
      'This phone no longer has a passcode, so the lock cannot protect your diary. It works again as soon as you set one.',
    action: 'Open my diary',
  },
  setting: {
    title: 'App lock',
    description: 'Ask for your face, fingerprint or passcode at launch and after a minute away.',
  },
} as const;
