import type { Catalog } from '../catalog';

export const supplies: Catalog['supplies'] = {
  title: 'Stock',
  add: 'Ajouter stylo ou flacon',
  addShort: 'Ajouter',
  addFor: 'Ajouter un stylo ou un flacon pour {{compound}}',
  kinds: {
    pen: 'Stylo',
    singleUsePen: 'Stylo unidose',
    vial: 'Flacon',
  },
  names: {
    // Pens are commonly named after their dose, so this name must say that it is the total.
    pen: 'Stylo, {{amount}} au total',
    singleUsePen: 'Stylo unidose de {{amount}}',
    vial: 'Flacon de {{amount}}',
  },
  status: {
    unopened: 'Non ouvert',
    open: 'Entamé',
    finished: 'Terminé',
  },
  unopenedCount_one: '{{count}} non ouvert',
  unopenedCount_other: '{{count}} non ouverts',
  pastDiscardCount_one: 'Date limite dépassée',
  pastDiscardCount_other: '{{count}} à date limite dépassée',
  amountLeft: 'Reste {{amount}}',
  nothingLeft: 'Plus rien à utiliser',
  openedOn: 'Ouvert le {{date}}',
  discardOn: 'Date limite : {{date}}',
  finishedOn: 'Terminé le {{date}}',
  lot: 'Lot {{lotNumber}}',
  empty: {
    title: 'Sachez quand votre stock s’épuise',
    message:
      'Ajoutez vos stylos et flacons. Chaque dose notée est déduite, et Halflight vous prévient deux semaines avant la fin du stock.',
  },
  finished: {
    title: 'Terminés',
    count_one: '{{count}} stylo ou flacon',
    count_other: '{{count}} stylos et flacons',
    emptyTitle: 'Rien n’est encore terminé',
    emptyMessage:
      'Les stylos et flacons arrivent ici quand ils sont vides ou que vous les marquez comme terminés.',
  },
  forecast: {
    dosesLeft: 'Doses restantes',
    runsOut: 'Fin du stock',
    low: 'Stock faible',
    insufficient: 'Insuffisant',
    asScheduled: 'Selon planning',
    doseCount_one: '{{count}} dose restante',
    doseCount_other: '{{count}} doses restantes',
    runsOutOn: 'Fin du stock le {{date}}',
    covered_one: 'Suffisant pour {{count}} dose prévue dans les {{months}} prochains mois.',
    covered_other: 'Suffisant pour les {{count}} doses prévues dans les {{months}} prochains mois.',
    unscheduled: 'Aucune dose n’est prévue : il n’y a donc pas de date de fin du stock.',
    conflict:
      'Ce plan a été modifié sur deux appareils. Vous pouvez choisir le bon plan dans Accueil.',
    uncounted: 'Impossible de compter les doses restantes',
    unitMismatch:
      'Votre plan est en {{doseUnit}} et un stylo ou flacon est en {{supplyUnit}}. Halflight ne fait pas la conversion.',
    equivalentMgMissing:
      'Votre plan est en {{doseUnit}} et un stylo ou flacon est en {{supplyUnit}}. Si l’étiquette ou l’ordonnance indique la dose en mg, ajoutez cette valeur au plan.',
    explanation:
      'Calculé d’après vos doses notées et le planning que vous avez saisi. La date de fin du stock est celle de la première dose prévue que votre stock ne couvre pas.',
  },
  notices: {
    lowTitle: '{{compound}} : stock faible',
    low_one: 'Il reste {{count}} dose. Pour celle du {{date}}, le stock ne suffit pas.',
    low_other: 'Il reste {{count}} doses. Pour celle du {{date}}, le stock ne suffit pas.',
    outTitle: '{{compound}} : pas de stock pour votre prochaine dose',
    out: 'Pour la dose du {{date}}, aucun de vos stylos ou flacons ne suffit.',
    discardTitle: '{{compound}} : date limite d’utilisation atteinte',
    discard_one:
      'Vous avez fixé au {{date}} la date limite d’utilisation pour {{count}} stylo ou flacon.',
    discard_other:
      'Vous avez fixé au {{date}} la date limite d’utilisation pour {{count}} stylos ou flacons.',
    viewSupplies: 'Voir le stock',
    viewSupply: 'Voir le détail',
  },
  labelCheck: {
    title: 'Comparez votre plan à l’étiquette',
    message:
      'C’est un nouveau flacon, et votre plan pour {{compound}} est en {{unit}}. Si la concentration du flacon n’est pas la même qu’avant, le même volume correspond à une dose différente. En cas de doute, demandez à votre pharmacien ou à votre prescripteur.',
    viewPlan: 'Voir le plan',
    dismiss: 'J’ai vérifié',
  },
  detail: {
    remaining: 'Quantité restante sur {{amount}}',
    edit: 'Modifier le stock',
    open: 'Marquer comme ouvert',
    opened: 'Marqué comme ouvert',
    finish: 'Marquer comme terminé',
    markedFinished: 'Marqué comme terminé',
    restore: 'Marquer non terminé',
    restored: 'Marqué comme non terminé',
    delete: 'Supprimer du stock',
    deleted: 'Supprimé du stock. Vos doses sont conservées.',
    logs: 'Doses issues de ce stylo ou flacon',
    noLogs: 'Pas encore de dose. Celles que vous notez apparaîtront ici.',
    showMore: 'Afficher plus',
    overdrawn: 'La somme des doses ci-dessous dépasse le total que vous avez saisi.',
    uncounted_one: '{{count}} dose n’est pas déduite, car elle n’a pas été notée en {{unit}}.',
    uncounted_other:
      '{{count}} doses ne sont pas déduites, car elles n’ont pas été notées en {{unit}}.',
    pastDiscardDate:
      'Il ne compte plus dans vos doses restantes. Marquez-le comme terminé pour retirer le message de l’écran Accueil.',
  },
  form: {
    addTitle: 'Ajouter au stock',
    compound: 'Substance',
    compoundRequired: 'Choisissez une substance.',
    kind: 'Type',
    kindHints: {
      pen: 'Contient plusieurs doses.',
      singleUsePen:
        'Contient une seule dose. Il est décompté quand vous notez une dose de la même quantité.',
      vial: 'Contient des doses à prélever avec une seringue.',
    },
    totalAmount: 'Total par stylo ou flacon',
    totalAmountHint:
      'Recopiez le total indiqué sur l’étiquette, pas la quantité par dose ni par mL.',
    count: 'Nombre',
    openedDate: 'Ouverture',
    openedDateHint_one: 'Facultatif. Sinon, il est ouvert à la première dose notée.',
    openedDateHint_other: 'Facultatif. Ne s’applique qu’au premier.',
    discardDate: 'Date limite',
    discardDateHint_one: 'Facultatif. Il n’est plus compté après ce jour.',
    discardDateHint_other: 'Facultatif. Aucun n’est compté après ce jour.',
    clear: {
      openedDate: 'Effacer la date d’ouverture',
      discardDate: 'Effacer la date limite',
    },
    discardBeforeOpened: 'Choisissez une date égale ou postérieure à la date d’ouverture.',
    earlierLogs_one: 'Déduire {{count}} dose notée depuis',
    earlierLogs_other: 'Déduire {{count}} doses notées depuis',
    lotNumber: 'Numéro de lot',
    save_one: 'Enregistrer',
    save_other: 'Enregistrer les {{count}}',
    saveChanges: 'Enregistrer',
    added_one: 'Ajouté au stock',
    added_other: '{{count}} ajoutés au stock',
    saved: 'Stock enregistré',
  },
  field: {
    label: 'Stylo ou flacon utilisé',
    labelFor: 'Stylo ou flacon utilisé pour {{compound}}',
    none: 'Hors du stock suivi',
    noAmountHint: 'Un stylo ou un flacon est choisi quand vous saisissez la quantité.',
    noMatchHint: 'Rien dans votre stock ne correspond à cette quantité, cette unité et cette date.',
    openingHint: 'Cette dose en entame un nouveau.',
    remainingHint: 'Il reste {{amount}} avant cette dose.',
    mismatch: {
      pastDiscardDate:
        'Cette dose est postérieure à la date limite d’utilisation que vous avez fixée pour ce stylo ou flacon.',
      otherUnit:
        'Ce stylo ou flacon est en {{unit}} : cette quantité ne peut donc pas en être déduite.',
      otherAmount: 'Ce stylo unidose contient {{total}}, ce qui diffère de la quantité saisie.',
      notEnough: 'D’après vos doses notées, il ne reste que {{remaining}} dans ce stylo ou flacon.',
    },
  },
  missedDoses: {
    title: 'Déduire de mon stock',
    description:
      'Chaque dose est déduite d’un stylo ou flacon correspondant que vous aviez à cette date.',
  },
  notification: {
    supplyLow: {
      title: 'Un stock est bientôt épuisé',
      body: 'Ouvrez Halflight pour voir la date de fin du stock.',
      detailedBody: '{{compounds}} : ouvrez Halflight pour voir la date de fin du stock.',
    },
    supplyDiscard: {
      title: 'Une date limite d’utilisation est atteinte',
      body: 'Ouvrez Halflight pour voir ce qui est concerné dans votre stock.',
      detailedBody: '{{compounds}} : ouvrez Halflight pour voir le stylo ou flacon concerné.',
    },
  },
};
