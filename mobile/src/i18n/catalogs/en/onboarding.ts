export const onboarding = {
  tagline: 'Every dose, on your own schedule.',
  title: 'Before you start',
  age: {
    title: 'I am 18 or older',
    description: 'And I use my medication lawfully.',
    required: 'Halflight is for adults. Confirm your age to continue.',
  },
  disclaimer: {
    title: 'I understand this is a diary',
    description: 'It is not a medical device and gives no medical advice.',
    required: 'Accept the disclaimer to continue.',
  },
  continue: 'Continue with Google',
  footnote: 'No ads. Export or delete your data at any time.',
  expired: {
    title: 'Please sign in again',
    message: 'Your diary and any changes that have not synced are still on this phone.',
  },
  failures: {
    cancelled: { title: 'Sign-in was cancelled', message: 'Continue whenever you are ready.' },
    offline: {
      title: 'No connection',
      message: 'Signing in needs the internet. After that, your diary works offline.',
    },
    refused: {
      title: 'Sign-in was not accepted',
      message: 'Try again, or choose another Google account.',
    },
    unavailable: {
      title: 'Sign-in is not available right now',
      message: 'Please try again in a few minutes.',
    },
  },
  differentAccount: {
    title: 'This phone holds another account’s diary',
    message:
      'Sign in with the previous account to open it, or erase it from this phone to continue.',
    unsyncedMessage_one:
      'It has {{count}} change that has not synced and would be lost. Sign in with the previous account to keep it, or erase that diary from this phone to continue.',
    unsyncedMessage_other:
      'It has {{count}} changes that have not synced and would be lost. Sign in with the previous account to keep them, or erase that diary from this phone to continue.',
    erase: 'Erase and continue',
    keep: 'Use the previous account',
  },
} as const;
