export const compounds = {
  unknown: 'Unknown compound',
  picker: {
    title: 'Choose a compound',
    search: 'Name or brand',
    placeholder: 'Search, or type your own',
    yours: 'In your diary',
    all: 'Compound list',
    useOwn: 'Add “{{name}}”',
    useOwnDescription: 'As your own compound',
    disclaimer: 'This list only helps you name what you use. It is not a recommendation.',
  },
  halfLife: {
    hours: 'Half-life',
    hoursSuffix: 'hours',
    source: 'Half-life source',
    sourcePlaceholder: 'A label, leaflet or paper',
    range: 'Enter {{min}} to {{max}} hours.',
    sourceRequired: 'Say where this half-life comes from.',
    sourceOutdated: 'This source gives a different half-life. Enter the source of yours.',
  },
} as const;
