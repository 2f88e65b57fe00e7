export const checkIn = {
  sideEffects: {
    nausea: 'Nausea',
    fatigue: 'Fatigue',
    headache: 'Headache',
    constipation: 'Constipation',
    reflux: 'Reflux',
    diarrhea: 'Diarrhea',
    vomiting: 'Vomiting',
    bloating: 'Bloating',
    belching: 'Burping',
    indigestion: 'Indigestion',
    stomachPain: 'Stomach pain',
    dizziness: 'Dizziness',
    siteReaction: 'Site reaction',
    hairLoss: 'Hair loss',
  },
} as const;
