export const coach = {
  title: 'AI Coach',
  disclaimer:
    'Patterns in your diary, not medical advice. Talk to your clinician about your treatment.',
  consent: {
    title: 'Before you ask',
    message:
      'To answer, Halflight sends part of your diary to a third-party AI model provider each time you ask a question.',
    sent: {
      title: 'What is sent',
      description:
        'Your question, recent messages and up to {{maxCount}} doses, weights, check-ins and workouts, with their names and tags.',
    },
    withheld: {
      title: 'What is left out',
      description: 'Your name, email and account details. Notes too, unless you turn them on.',
    },
    limits: {
      title: 'It can be wrong',
      description:
        'The Coach describes patterns. It does not advise on what to take, how much or when.',
    },
    preview: 'See exactly what is sent',
    privacyPolicy: 'Privacy policy',
    agree: 'Agree and continue',
    footnote: 'You can withdraw your consent in Settings.',
  },
  withdraw: {
    title: 'Withdraw AI Coach consent',
    description: 'Stop sharing with the model provider',
    confirmTitle: 'Withdraw your consent?',
    confirmMessage:
      'Nothing more is sent to the model provider unless you agree again. Your conversation stays until you clear it.',
    confirm: 'Withdraw consent',
    done: 'Consent withdrawn',
  },
  clear: {
    title: 'Clear Coach conversation',
    description_one: '{{count}} message',
    description_other: '{{count}} messages',
    confirmTitle: 'Clear the conversation?',
    confirmMessage: 'The messages are removed from all your devices. Your diary does not change.',
    confirm: 'Clear conversation',
    done: 'Conversation cleared',
  },
  empty: {
    title: 'Ask about your diary',
    message: 'The Coach looks for patterns and shows the records behind each answer.',
    noRecords: 'There are no records in this period yet. Log a dose, a weight or a check-in first.',
  },
  suggestions: {
    sideEffects: 'When do I get side effects?',
    weight: 'How has my weight changed?',
    appetite: 'How has my appetite been?',
    doses: 'Did I miss any doses?',
  },
  contextSummary_one: 'Last {{windowDays}} days · {{count}} record',
  contextSummary_other: 'Last {{windowDays}} days · {{count}} records',
  truncatedSummary: '{{windowDays}} days · newest {{sentCount}} records',
  questionLabel: 'Ask about your records',
  questionTooLong: 'Shorten your question to {{maxLength}} characters or fewer.',
  send: 'Send',
  pending: 'Reading your records',
  showEarlier: 'Show earlier messages',
  refusalTitle: 'A question for your clinician',
  uncertainty: {
    low: 'Uncertainty: low',
    medium: 'Uncertainty: medium',
    high: 'Uncertainty: high',
  },
  citations: {
    title: 'Based on these records',
    none: 'This answer is not based on any record.',
    showAll: 'Show all {{total}}',
    showFewer: 'Show fewer',
    missing_one: '{{count}} cited record has since been changed or deleted.',
    missing_other: '{{count}} cited records have since been changed or deleted.',
  },
  failures: {
    offline: {
      title: 'Needs connection',
      message: 'You can send your question once you are back online.',
    },
    timeout: {
      title: 'The Coach took too long',
      message: 'Your question is still here. Please try again.',
    },
    declined: {
      title: 'The Coach could not answer that',
      message: 'Try asking in a different way.',
    },
    quotaExceeded: {
      title: 'You have reached the daily limit',
      message: 'You can ask {{quota}} questions a day. The limit resets at {{time}}.',
    },
    notConfigured: {
      title: 'The Coach is not available',
      message: 'It has not been set up for this version of Halflight yet.',
    },
    proRequired: {
      title: 'The Coach needs Halflight Pro',
      message: 'Your subscription is no longer active.',
    },
    failed: {
      title: 'No answer this time',
      message: 'Your question is still here. Please try again.',
    },
  },
  context: {
    title: 'What is sent',
    period: 'Period',
    notes: 'Include my notes',
    notesDescription: 'What you wrote on doses and check-ins',
    explanation:
      'Everything below goes to the model provider with your next question, along with the dates of the period and your language. No account details are included.',
    truncatedTitle: '{{sentCount}} of {{totalCount}} records are sent',
    truncatedMessage:
      'Doses, weights, check-ins and workouts share the space, newest first. Older ones are left out.',
    messages: 'Recent messages',
    roles: { user: 'You', assistant: 'Coach' },
    records_one: '{{count}} record',
    records_other: '{{count}} records',
  },
  records: {
    title: '{{name}}, {{date}}',
    equivalent: 'Same as {{amount}}',
    missed: 'Missed dose',
    skipped: 'Skipped dose',
    weight: 'Weight',
    checkIn: 'Check-in',
    doseDay: 'Day of a dose',
    daysSinceDose_one: '{{count}} day after a dose',
    daysSinceDose_other: '{{count}} days after a dose',
    note: '“{{note}}”',
  },
} as const;
