export const dataExport = {
  title: 'Export',
  contents: {
    title: 'Your whole diary',
    description: 'With notes, schedules and settings',
  },
  counts: {
    doseLog_one: 'Dose',
    doseLog_other: 'Doses',
    weightEntry_one: 'Weight',
    weightEntry_other: 'Weights',
    checkIn_one: 'Check-in',
    checkIn_other: 'Check-ins',
    protocol_one: 'Protocol',
    protocol_other: 'Protocols',
    workout_one: 'Workout',
    workout_other: 'Workouts',
    supply_one: 'Supply',
    supply_other: 'Supplies',
  },
  countLabel: '{{value}} {{name}}',
  format: 'Format',
  json: {
    title: 'JSON backup',
    description: 'One file that Halflight can restore in full',
    action: 'Export JSON',
  },
  csv: {
    title: 'CSV for spreadsheets',
    description: 'A zip of tables for Excel, Numbers or Sheets',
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
