import type { Catalog } from '../catalog';

export const supplies: Catalog['supplies'] = {
  title: 'Vorräte',
  add: 'Vorrat hinzufügen',
  addShort: 'Neu',
  addFor: 'Pen oder Fläschchen mit {{compound}} hinzufügen',
  kinds: {
    pen: 'Pen',
    singleUsePen: 'Einzeldosis-Pen',
    vial: 'Fläschchen',
  },
  names: {
    pen: 'Pen, insgesamt {{amount}}',
    singleUsePen: 'Einzeldosis-Pen mit {{amount}}',
    vial: 'Fläschchen mit {{amount}}',
  },
  status: {
    unopened: 'Ungeöffnet',
    open: 'In Gebrauch',
    finished: 'Aufgebraucht',
  },
  unopenedCount_one: '{{count}} ungeöffnet',
  unopenedCount_other: '{{count}} ungeöffnet',
  pastDiscardCount_one: 'Frist abgelaufen',
  pastDiscardCount_other: '{{count}} × Frist abgelaufen',
  amountLeft: '{{amount}} übrig',
  nothingLeft: 'Nichts mehr verfügbar',
  openedOn: 'Geöffnet am {{date}}',
  discardOn: 'Entsorgen am {{date}}',
  finishedOn: 'Seit {{date}}',
  lot: 'Charge {{lotNumber}}',
  empty: {
    title: 'Wissen, wie lange es reicht',
    message:
      'Füge deine Pens und Fläschchen hinzu. Jede eingetragene Dosis wird abgezogen, und Halflight meldet sich zwei Wochen, bevor sie ausgehen.',
  },
  finished: {
    title: 'Aufgebraucht',
    count_one: '{{count}} Pen oder Fläschchen',
    count_other: '{{count}} Pens und Fläschchen',
    emptyTitle: 'Noch nichts aufgebraucht',
    emptyMessage:
      'Pens und Fläschchen erscheinen hier, wenn sie leer sind oder du sie als aufgebraucht markierst.',
  },
  forecast: {
    dosesLeft: 'Dosen übrig',
    runsOut: 'Fehlt ab',
    low: 'Wird knapp',
    insufficient: 'Reicht nicht',
    asScheduled: 'Laut Zeitplan',
    doseCount_one: '{{count}} Dosis übrig',
    doseCount_other: '{{count}} Dosen übrig',
    runsOutOn: 'Fehlt ab {{date}}',
    covered_one: 'Reicht für die {{count}} geplante Dosis der nächsten {{months}} Monate.',
    covered_other: 'Reicht für alle {{count}} geplanten Dosen der nächsten {{months}} Monate.',
    unscheduled: 'Es ist keine Dosis geplant. Daher gibt es kein Datum, ab dem Vorrat fehlt.',
    conflict:
      'Dieser Plan wurde auf zwei Geräten geändert. Den richtigen Plan kannst du unter „Start“ wählen.',
    uncounted: 'Übrige Dosen lassen sich nicht zählen',
    unitMismatch:
      'Dein Plan ist in {{doseUnit}} und ein Vorrat in {{supplyUnit}} angegeben. Halflight rechnet das nicht um.',
    equivalentMgMissing:
      'Dein Plan ist in {{doseUnit}} und ein Vorrat in {{supplyUnit}} angegeben. Falls dein Etikett oder Rezept die Dosis in mg nennt, ergänze diesen Wert im Plan.',
    explanation:
      'Berechnet aus deinen eingetragenen Dosen und deinem Zeitplan. „Fehlt ab“ nennt den Tag der ersten geplanten Dosis, für die deine Vorräte nicht reichen.',
  },
  notices: {
    lowTitle: '{{compound}} wird knapp',
    low_one: '{{count}} Dosis übrig. Für die Dosis am {{date}} reicht es nicht mehr.',
    low_other: '{{count}} Dosen übrig. Für die Dosis am {{date}} reicht es nicht mehr.',
    outTitle: '{{compound}} fehlt für deine nächste Dosis',
    out: 'Für die Dosis am {{date}} reicht keiner deiner Vorräte.',
    discardTitle: '{{compound}} hat das Entsorgungsdatum erreicht',
    discard_one:
      'Du hast den {{date}} als Entsorgungsdatum für {{count}} Pen oder Fläschchen festgelegt.',
    discard_other:
      'Du hast den {{date}} als Entsorgungsdatum für {{count}} Pens oder Fläschchen festgelegt.',
    viewSupplies: 'Vorräte ansehen',
    viewSupply: 'Vorrat ansehen',
  },
  labelCheck: {
    title: 'Gleiche deinen Plan mit dem Etikett ab',
    message:
      'Das ist ein neues Fläschchen, und dein Plan für {{compound}} ist in {{unit}} angegeben. Ist die Konzentration im Fläschchen anders als bisher, ergibt dasselbe Volumen eine andere Dosis. Frag in deiner Apotheke oder der verschreibenden Praxis nach, wenn du unsicher bist.',
    viewPlan: 'Plan ansehen',
    dismiss: 'Habe ich geprüft',
  },
  detail: {
    remaining: 'Übrig von {{amount}}',
    edit: 'Vorrat bearbeiten',
    open: 'Als geöffnet markieren',
    opened: 'Als geöffnet markiert',
    finish: 'Als aufgebraucht markieren',
    markedFinished: 'Als aufgebraucht markiert',
    restore: 'Doch nicht aufgebraucht',
    restored: 'Als nicht aufgebraucht markiert',
    delete: 'Vorrat löschen',
    deleted: 'Vorrat gelöscht. Eingetragene Dosen bleiben erhalten.',
    logs: 'Dosen aus diesem Vorrat',
    noLogs: 'Noch keine Dosen. Sie erscheinen hier, sobald du sie einträgst.',
    showMore: 'Mehr anzeigen',
    overdrawn: 'Die Dosen unten ergeben zusammen mehr als die Gesamtmenge, die du angegeben hast.',
    uncounted_one:
      '{{count}} Dosis wird nicht abgezogen, weil sie nicht in {{unit}} eingetragen wurde.',
    uncounted_other:
      '{{count}} Dosen werden nicht abgezogen, weil sie nicht in {{unit}} eingetragen wurden.',
    pastDiscardDate:
      'Dieser Vorrat zählt nicht mehr zu deinen übrigen Dosen. Markiere ihn als aufgebraucht, um den Hinweis unter „Start“ zu entfernen.',
  },
  form: {
    addTitle: 'Neuer Vorrat',
    compound: 'Wirkstoff',
    compoundRequired: 'Wähle einen Wirkstoff.',
    kind: 'Art',
    kindHints: {
      pen: 'Enthält mehrere Dosen.',
      singleUsePen:
        'Enthält eine Dosis. Gilt als aufgebraucht, wenn du eine Dosis derselben Menge einträgst.',
      vial: 'Durchstechflasche, aus der du Dosen mit einer Spritze aufziehst.',
    },
    totalAmount: 'Gesamtmenge je Pen oder Fläschchen',
    totalAmountHint: 'Übernimm die Gesamtmenge vom Etikett, nicht die Menge pro Dosis oder pro ml.',
    count: 'Anzahl',
    openedDate: 'Geöffnet am',
    openedDateHint_one:
      'Optional. Sonst gilt der Vorrat ab der ersten eingetragenen Dosis als geöffnet.',
    openedDateHint_other: 'Optional. Gilt nur für das erste Stück.',
    discardDate: 'Entsorgungsdatum',
    discardDateHint_one: 'Optional. Nach diesem Tag wird der Vorrat nicht mehr gezählt.',
    discardDateHint_other: 'Optional. Nach diesem Tag wird kein Stück mehr gezählt.',
    clear: {
      openedDate: 'Öffnungsdatum entfernen',
      discardDate: 'Entsorgungsdatum entfernen',
    },
    discardBeforeOpened: 'Das Datum darf nicht vor dem Öffnungsdatum liegen.',
    earlierLogs_one: '{{count}} seitdem eingetragene Dosis abziehen',
    earlierLogs_other: '{{count}} seitdem eingetragene Dosen abziehen',
    lotNumber: 'Chargennummer',
    save_one: 'Vorrat speichern',
    save_other: '{{count}} Vorräte speichern',
    saveChanges: 'Änderungen speichern',
    added_one: 'Vorrat hinzugefügt',
    added_other: '{{count}} Vorräte hinzugefügt',
    saved: 'Vorrat gespeichert',
  },
  field: {
    label: 'Entnommen aus',
    labelFor: '{{compound}} entnommen aus',
    none: 'Kein erfasster Vorrat',
    noAmountHint: 'Ein Vorrat wird gewählt, sobald du die Menge eingibst.',
    noMatchHint: 'Keiner deiner Vorräte passt zu Menge, Einheit und Datum.',
    openingHint: 'Mit dieser Dosis wird ein neuer Vorrat geöffnet.',
    remainingHint: '{{amount}} vor dieser Dosis übrig.',
    mismatch: {
      pastDiscardDate:
        'Diese Dosis liegt nach dem Entsorgungsdatum, das du für diesen Vorrat festgelegt hast.',
      otherUnit:
        'Dieser Vorrat ist in {{unit}} angegeben. Die Menge lässt sich daher nicht davon abziehen.',
      otherAmount:
        'Dieser Einzeldosis-Pen enthält {{total}}, du hast aber eine andere Menge eingegeben.',
      notEnough: 'Laut deinen Einträgen bleibt nur ein Rest von {{remaining}} in diesem Vorrat.',
    },
  },
  missedDoses: {
    title: 'Von meinen Vorräten abziehen',
    description:
      'Jede Dosis wird von einem passenden Pen oder Fläschchen aus deinem damaligen Vorrat abgezogen.',
  },
  notification: {
    supplyLow: {
      title: 'Ein Vorrat wird knapp',
      body: 'Öffne Halflight, um zu sehen, wie lange er reicht.',
      detailedBody: '{{compounds}}: Öffne Halflight, um zu sehen, wie lange der Vorrat reicht.',
    },
    supplyDiscard: {
      title: 'Ein Entsorgungsdatum ist erreicht',
      body: 'Öffne Halflight, um zu sehen, um welchen Vorrat es geht.',
      detailedBody: '{{compounds}}: Öffne Halflight, um zu sehen, um welchen Vorrat es geht.',
    },
  },
};
