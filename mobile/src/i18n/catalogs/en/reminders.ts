export const reminders = {
  title: 'Reminders',
  next: { label: 'Next reminder', none: 'None scheduled' },
  test: {
    send: 'Send a test notification',
    sent: 'Test sent. If it did not appear, check Focus or Do Not Disturb.',
    failed: 'The test could not be sent. Please try again.',
  },
  empty: {
    title: 'No reminders yet',
    message: 'Create a protocol, and Halflight reminds you when each dose is due.',
    action: 'Create protocol',
  },
  deviceOff: {
    title: 'Reminders are off on this device',
    message: 'The choices below still apply to your other devices.',
    action: 'Turn on',
  },
  compound: {
    title: 'Compounds',
    switchLabel: 'Remind me of {{compound}} in {{protocol}}',
    paused: 'Paused',
    leadTime: 'How early',
    leadTimeLabel: 'How early to remind you of {{compound}} in {{protocol}}',
    onTime: 'On time',
    minutes: '{{minutes}} min',
    next: 'Next: {{dayAndTime}}',
    sharedNote: 'Doses that are due together share one reminder, at the earliest time you chose.',
  },
  options: {
    title: 'Options',
    device: {
      title: 'Remind on this device',
      description: 'Other devices are not affected.',
    },
    followUp: {
      title: 'Follow up',
      description: 'Remind me again after {{duration}} if a dose is not logged.',
    },
    details: {
      title: 'Show dose details',
      description: 'Names the compound and amount, also on your lock screen.',
    },
  },
  problems: {
    permissionNeeded: {
      title: 'Reminders need your permission',
      message: 'This device cannot show your reminders until you allow notifications.',
      action: 'Allow notifications',
    },
    permissionDenied: {
      title: 'Reminders cannot be shown',
      message: 'Notifications for Halflight are turned off in your phone’s settings.',
      action: 'Open settings',
    },
    channelBlocked: {
      title: 'Reminders cannot be shown',
      message: 'The Reminders category is turned off in your phone’s notification settings.',
      action: 'Open settings',
    },
    schedulingFailed: {
      title: 'Reminders could not be updated',
      message: 'Some may be missing or out of date. Your diary is not affected.',
      action: 'Try again',
    },
    inexactAlarms: {
      title: 'Reminders may arrive late',
      message: 'Your phone can delay them by an hour or more until you allow alarms and reminders.',
      action: 'Allow alarms',
    },
  },
  prompt: {
    title: 'Get your reminders',
    reasonTitle: 'Know when a dose is due',
    reason: 'Halflight needs your permission to send reminders. Your phone asks for it next.',
    privacyTitle: 'Private by default',
    privacy: 'A reminder names no compound or amount unless you turn that on.',
    continue: 'Continue',
    notNow: 'Not now',
  },
  notification: {
    logAction: 'Log dose',
    snoozeAction: 'Snooze {{minutes}} min',
    detail: '{{compound}} {{amount}}',
    due: {
      title_one: 'Dose due at {{time}}',
      title_other: '{{count}} doses due at {{time}}',
      body_one: 'Open Halflight to log it.',
      body_other: 'Open Halflight to log them.',
    },
    followUp: {
      title_one: 'Your {{time}} dose is not logged',
      title_other: '{{count}} doses from {{time}} are not logged',
      body_one: 'If you already took it, tap to log it.',
      body_other: 'If you already took them, tap to log them.',
    },
    planEnded: {
      title: 'The last stage of a plan has ended',
      body: 'Tap to see which doses are no longer scheduled.',
      detailedBody: 'That plan has no further doses of {{compounds}}.',
    },
    limit: {
      title: 'Open Halflight to keep your reminders',
      body: 'This is the last one until you open the app.',
    },
    test: { title: 'Test notification', body: 'This device can show your reminders.' },
  },
} as const;
