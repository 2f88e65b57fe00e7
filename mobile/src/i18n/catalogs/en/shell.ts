export const shell = {
  tabs: {
    index: 'Home',
    calendar: 'Calendar',
    levels: 'Levels',
    'check-in': 'Check-in',
    insights: 'Insights',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Everything you saved is still in your diary.',
  },
  startupFailure: {
    title: 'Your diary could not be opened',
    message:
      'Nothing was changed or erased. Try again, and restart your phone if this continues. Do not delete the app: changes that have not synced are only on this phone.',
    storageFullMessage:
      'Halflight needs a little free space to open your diary. Nothing was changed or erased. Free up some space, but do not delete the app, then try again.',
  },
  notFound: {
    header: 'Not found',
    title: 'This is no longer here',
    message: 'It may have been deleted on this or another device.',
    action: 'Go to Home',
  },
} as const;
