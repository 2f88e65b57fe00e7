export const forms = {
  errors: {
    numberRequired: 'Enter a number.',
    amountRequired: 'Enter an amount.',
    notANumber: 'Use digits and at most one decimal mark.',
    ambiguousNumber:
      'This can be read in two ways. Leave out any thousands mark, and use “{{separator}}” for decimals.',
    amountRange: 'Enter more than 0 and at most {{max}}.',
    integerRange: 'Enter a whole number from {{min}} to {{max}}.',
    nameRequired: 'Enter a name.',
    tooLong: 'Use at most {{max}} characters.',
    futureTime: 'Choose a time no more than 1 hour from now.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirm: 'Discard changes',
    cancel: 'Keep editing',
  },
  unitButton: 'Unit, {{unit}}',
  equivalentMg: {
    label: 'The same amount in mg',
    hint: 'Optional. Copy it from your label or prescription. Halflight never works it out.',
  },
} as const;
