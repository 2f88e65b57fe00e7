export const dataExport = {
  title: 'Export',
  contents: {
    title: 'Your whole diary',
    description: 'Every record, with its notes, schedules and settings',
  },
  counts: {
    doseLog: 'Doses',
    weightEntry: 'Weights',
    checkIn: 'Check-ins',
    protocol: 'Protocols',
    workout: 'Workouts',
    supply: 'Supplies',
  },
  countLabel: '{{name}}: {{value}}',
  format: 'Format',
  json: {
    title: 'JSON backup',
    description: 'One file that Halflight can restore in full.',
    action: 'Export JSON',
  },
  csv: {
    title: 'CSV for spreadsheets',
    description: 'A zip of tables for Excel, Numbers or Google Sheets.',
    action: 'Export CSV',
  },
  busy: 'Preparing your file',
  privacy:
    'The file is made on this phone and has no password. Anyone who gets it can read your health records.',
  firstPullPending:
    'Your diary has not finished downloading to this phone, so the file may be incomplete.',
  failure: {
    title: 'The file could not be shared',
    message: 'Your diary is unchanged. Check that your phone has free space, then try again.',
  },
} as const;
