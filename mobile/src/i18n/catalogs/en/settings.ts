export const settings = {
  title: 'Settings',
  sections: {
    diary: 'Diary',
    preferences: 'Preferences',
    privacy: 'Privacy',
    data: 'Your data',
    account: 'Account',
  },
  reminders: { title: 'Reminders', description: 'When and how you are reminded' },
  supplies: { description: 'What is left, and when it runs out' },
  sites: { description: 'How recently you used each one' },
  report: { description: 'A PDF of any period' },
  export: { title: 'Export', description: 'All your records, as CSV or JSON' },
  import: { title: 'Import', description: 'From another app or a spreadsheet' },
  weightUnit: { title: 'Weight unit', kg: 'Kilograms', lb: 'Pounds' },
  language: { title: 'Language' },
  theme: { title: 'Appearance', light: 'Light', dark: 'Dark' },
  sameAsPhone: 'Same as phone',
  analytics: { title: 'Share usage counts', description: 'Optional. Never your doses or notes.' },
  about: {
    title: 'About Halflight',
    version: 'Version {{version}}',
    summary: 'A diary for your own records. Not a medical device, and not medical advice.',
    sources: 'Half-life sources',
    sourcesIntroduction:
      'Level estimates start from these published figures. Some were checked against a quotation of the source, not the source itself. You can replace any of them under Levels.',
  },
} as const;
