export const account = {
  signOut: {
    title: 'Sign out',
    description: 'Removes your diary from this phone',
    syncing: 'Syncing your latest changes first',
    confirmTitle: 'Sign out of this phone?',
    confirmMessage:
      'Your diary is saved to your account and comes back when you sign in again. Reminders on this phone stop.',
    unsyncedTitle_one: '{{formattedCount}} change would be lost',
    unsyncedTitle_other: '{{formattedCount}} changes would be lost',
    unsyncedMessage_one:
      'It has not reached your account, and signing out erases it from this phone. To keep it, stay signed in until it has synced.',
    unsyncedMessage_other:
      'They have not reached your account, and signing out erases them from this phone. To keep them, stay signed in until they have synced.',
    unsyncedConfirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  deletion: {
    title: 'Delete account',
    description: 'Erases your diary everywhere',
    heading: 'This cannot be undone',
    message:
      'Your protocols, doses and all other entries are erased from your account and from this phone. Your other devices erase theirs when they next sync.',
    exportTitle: 'Export a copy first',
    exportDescription: 'All your records, as CSV or JSON',
    subscriptionTitle: 'If you have a subscription',
    subscriptionMessage:
      'Deleting your account does not cancel Halflight Pro. It continues until you cancel it in the store where you bought it.',
    fieldLabel: 'Type {{word}} to confirm',
    fieldError: 'Type {{word}} in capital letters.',
    submit: 'Delete my account',
    failureTitle: 'The server did not confirm the deletion',
    failureMessage: 'Nothing was erased on this phone. Check your connection and try again.',
    sessionExpired: 'Your account was not deleted. Sign in and try again.',
    done: 'Your account was deleted',
  },
} as const;
