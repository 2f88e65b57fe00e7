export const levels = {
  title: 'Levels',
  estimateLabel: 'Estimate, not a measurement',
  currentAmount: 'Estimated amount on board, now',
  estimatedAmount: '{{value}} {{unit}}',
  dosesInUnit: 'Doses in {{unit}}',
  span: { label: 'Chart period', full: '45 days', week: '7 days' },
  legend: {
    logged: 'Logged doses',
    decay: 'With no more doses',
    projected: 'With scheduled doses',
  },
  chartSummary:
    'Chart of the estimated amount of {{compound}} on board, {{dates}}. It is {{current}} now, and was at most {{peak}} before now.',
  separateUnits:
    'Your doses are in {{units}}, which cannot be converted. Each chart counts only the doses in its own unit, so none shows the total.',
  conflict:
    'This plan was changed on two devices, so its scheduled doses are left out. You can choose the right plan on Home.',
  noCompounds: {
    title: 'No levels yet',
    message:
      'Create a protocol or log a dose to see how much is estimated to be on board over time.',
    createProtocol: 'Create protocol',
  },
  noDoses: {
    title: 'No recent doses',
    message: 'An estimate appears here once a dose of {{compound}} is logged or coming up.',
  },
  logDose: 'Log dose',
  noHalfLife: {
    title: 'Add a half-life and source to see an estimate',
    message:
      'Halflight has no half-life for {{compound}}. Its leaflet or your pharmacist may have one.',
    action: 'Add half-life',
  },
  halfLife: {
    title: 'Half-life',
    value: 'Half-life: {{duration}}',
    userSource: 'Your source: {{source}}',
    edit: 'Edit half-life',
    explanation:
      'The time it takes for the amount in the body to fall by half. It changes your level estimates only, never your schedule or your logs.',
    bundled: 'Built-in value: {{duration}}',
    reset: 'Use the built-in value',
    save: 'Save half-life',
    saved: 'Half-life saved',
  },
  method: {
    title: 'How this is estimated',
    description: 'A simple model of your logged doses',
    modelTitle: 'The model',
    model:
      'Each dose you log counts in full from the time you took it, then halves with every half-life. The estimate adds up what is left of all of them.',
    formulaTitle: 'What is left of one dose',
    formula: 'amount × 0.5 ^ (time passed / half-life)',
    linesTitle: 'The lines',
    lines: {
      logged: 'Up to now, from every dose you logged, including those before the chart begins.',
      decay: 'How the estimate falls from now if nothing more is logged.',
      projected: 'Adds the future doses of your own plan. Overdue and skipped doses are left out.',
    },
    limitsTitle: 'Its limits',
    limits: {
      absorption: {
        title: 'It ignores absorption',
        message:
          'An injection takes time to be absorbed, so the estimate peaks earlier and higher than your body does.',
      },
      variation: {
        title: 'Half-lives are averages',
        message: 'Yours can differ with your body, your health and the product you use.',
      },
      measurement: {
        title: 'It is not a blood level',
        message:
          'It is an amount in the unit of your doses, and says nothing about effect or safety.',
      },
      units: {
        title: 'Only mg and mcg add up',
        message:
          'Doses in IU, mL or units each get their own chart. A dose in mL or units counts as mg if you entered its amount in mg.',
      },
    },
    warning:
      'Do not use this estimate to decide when or how much to take. Talk to your clinician about your treatment.',
  },
} as const;
