export const protocols = {
  list: {
    title: 'Protocols',
    new: 'New',
    newLabel: 'New protocol',
    inactiveTitle: 'Paused and ended',
    pausedSince: 'Paused on {{date}}',
    endedOn: 'Ended on {{date}}',
    compoundCount_one: '{{count}} compound',
    compoundCount_other: '{{count}} compounds',
  },
  status: { active: 'Active', paused: 'Paused', ended: 'Ended', complete: 'Complete' },
  detail: {
    edit: 'Edit protocol',
    reminderOff: 'Reminder off',
    reminderAtTime: 'Reminder at dose time',
    reminderBefore: 'Reminder {{duration}} before',
    stageLabel: 'Stage {{number}}',
    finishedStageLabel: 'Stage {{number}}, finished',
    repeats: 'Repeats after the last stage',
    nextDoses_one: 'Next dose',
    nextDoses_other: 'Next {{count}} doses',
    doses: 'Doses',
    history: 'History',
    stageNotStarted: 'Not started',
    stageStarts: 'Stage {{number}} starts',
  },
  empty: {
    paused: {
      title: 'No doses while paused',
      message:
        'Reminders are off and nothing counts as missed. When you resume, your stages continue where they stopped.',
    },
    ended: {
      title: 'This protocol has ended',
      message: 'Its past doses stay in your calendar and history.',
    },
    active: {
      title: 'This plan is complete',
      message: 'Its last stage has no more doses. If your plan continues, edit it and add a stage.',
    },
  },
  pause: {
    action: 'Pause',
    title: 'Pause this protocol?',
    message:
      'Doses that are not due yet wait until you resume. Their reminders stop, and they do not count as missed.',
    previewTitle: '{{name}}, if you do not pause',
    confirm: 'Pause protocol',
    done: 'Protocol paused',
  },
  resume: {
    action: 'Resume',
    title: 'Resume this protocol?',
    message:
      'Your stages continue where they stopped, with the amounts you entered. Check that this is still your plan.',
    confirm: 'Resume protocol',
    done: 'Protocol resumed',
  },
  end: {
    action: 'End',
    title: 'End this protocol?',
    message:
      'Its doses and reminders stop for good, and it cannot be resumed. Past doses stay in your calendar and history.',
    confirm: 'End protocol',
    done: 'Protocol ended',
  },
  delete: {
    title: 'Delete this protocol?',
    message:
      'Its schedule, reminders, and missed and skipped doses are removed. The doses you logged stay in your history.',
    confirm: 'Delete protocol',
    done: 'Protocol deleted',
  },
  move: {
    title: 'Move dose',
    dueOn: 'Planned: {{dateTime}}',
    newDate: 'New date',
    earlier: 'One day earlier',
    later: 'One day later',
    hint: 'All later doses and stages move by the same number of days.',
    dateRequired: 'Choose a different date.',
    dateRange: 'Choose a date from {{startDate}} to {{endDate}}.',
    submit: 'Move doses',
    done: 'Doses moved',
    unavailableTitle: 'This dose cannot be moved',
    unavailableMessage:
      'You can move the next open dose of a schedule that repeats every few days, if it is the first of its day. For other changes, edit the protocol.',
  },
  changeAmount: {
    title: 'Change amount',
    current: '{{amount}} planned for {{date}}',
    newAmount: 'New amount',
    hint: 'Applies to this stage from this dose on. Earlier doses stay as they are.',
    submit: 'Save amount',
    done: 'Amount changed',
    unavailableTitle: 'The amount cannot change from this dose',
    unavailableMessage: 'Choose your next open dose, or edit the stages of the protocol.',
  },
  openProtocol: 'Open protocol',
  currentTitle: 'As planned now',
  previewTitle: 'After this change',
  conflict: {
    title: 'Which {{compound}} schedule is right?',
    message:
      '“{{protocol}}” was changed on more than one device. No amount is filled in until you choose.',
    version: 'Saved: {{dateTime}}',
    nextDose: 'Next: {{amount}} · {{dateTime}}',
    removed: 'Removed from the protocol',
    choiceRequired: 'Choose a schedule.',
    confirm: 'Use this schedule',
    done: 'Schedule confirmed',
    blockedTitle: 'Choose a schedule first',
    blockedMessage:
      'This protocol was changed on more than one device. Choose which schedule is right before you change it again.',
  },
} as const;
