import type { Catalog } from '../catalog';

export const protocols: Catalog['protocols'] = {
  list: {
    title: 'Protocoles',
    new: 'Nouveau',
    newLabel: 'Nouveau protocole',
    inactiveTitle: 'En pause et arrêtés',
    pausedSince: 'Mis en pause le {{date}}',
    endedOn: 'Arrêté le {{date}}',
    compoundCount_one: '{{count}} substance',
    compoundCount_other: '{{count}} substances',
  },
  status: { active: 'Actif', paused: 'En pause', ended: 'Arrêté', complete: 'Achevé' },
  detail: {
    edit: 'Modifier le protocole',
    reminderOff: 'Rappel désactivé',
    reminderAtTime: 'Rappel à l’heure de la dose',
    reminderBefore: 'Rappel {{duration}} avant',
    stageLabel: 'Étape {{number}}',
    finishedStageLabel: 'Étape {{number}}, achevée',
    repeats: 'Recommence après la dernière étape',
    nextDoses_one: 'Prochaine dose',
    nextDoses_other: '{{count}} prochaines doses',
    doses: 'Doses',
    history: 'Historique',
    stageNotStarted: 'Non commencée',
    stageStarts: 'Début de l’étape {{number}}',
  },
  empty: {
    paused: {
      title: 'Aucune dose pendant la pause',
      message:
        'Les rappels sont désactivés et aucune dose ne compte comme manquée. À la reprise, vos étapes continuent là où elles en étaient.',
    },
    ended: {
      title: 'Ce protocole est arrêté',
      message: 'Ses doses passées restent dans votre calendrier et votre historique.',
    },
    active: {
      title: 'Ce plan est achevé',
      message:
        'Sa dernière étape ne contient plus de dose. Si votre plan continue, modifiez-le et ajoutez une étape.',
    },
  },
  pause: {
    action: 'Pause',
    title: 'Mettre ce protocole en pause ?',
    message:
      'Les doses dont l’heure n’est pas encore arrivée sont suspendues jusqu’à la reprise. Leurs rappels s’arrêtent et elles ne comptent pas comme manquées.',
    previewTitle: '{{name}}, sans mise en pause',
    confirm: 'Mettre en pause',
    done: 'Protocole mis en pause',
  },
  resume: {
    action: 'Reprendre',
    title: 'Reprendre ce protocole ?',
    message:
      'Vos étapes continuent là où elles en étaient, avec les quantités que vous avez saisies. Vérifiez que c’est toujours votre plan.',
    confirm: 'Reprendre le protocole',
    done: 'Protocole repris',
  },
  end: {
    action: 'Arrêter',
    title: 'Arrêter ce protocole ?',
    message:
      'Ses doses et ses rappels s’arrêtent définitivement, et il ne pourra pas être repris. Les doses passées restent dans votre calendrier et votre historique.',
    confirm: 'Arrêter le protocole',
    done: 'Protocole arrêté',
  },
  delete: {
    title: 'Supprimer ce protocole ?',
    message:
      'Son planning, ses rappels et ses doses manquées ou sautées sont supprimés. Les doses que vous avez notées restent dans votre historique.',
    confirm: 'Supprimer le protocole',
    done: 'Protocole supprimé',
  },
  move: {
    title: 'Décaler la dose',
    dueOn: 'Prévue : {{dateTime}}',
    newDate: 'Nouvelle date',
    earlier: 'Un jour plus tôt',
    later: 'Un jour plus tard',
    hint: 'Toutes les doses et étapes suivantes sont décalées du même nombre de jours.',
    dateRequired: 'Choisissez une autre date.',
    dateRange: 'Choisissez une date du {{startDate}} au {{endDate}} inclus.',
    submit: 'Décaler les doses',
    done: 'Doses décalées',
    unavailableTitle: 'Cette dose ne peut pas être décalée',
    unavailableMessage:
      'Vous pouvez décaler la prochaine dose en attente d’un planning de type « Tous les N jours », si c’est la première de sa journée. Pour tout autre changement, modifiez le protocole.',
  },
  changeAmount: {
    title: 'Modifier la quantité',
    current: 'Quantité prévue le {{date}} : {{amount}}',
    newAmount: 'Nouvelle quantité',
    hint: 'S’applique à cette étape à partir de cette dose. Les doses précédentes ne changent pas.',
    submit: 'Enregistrer',
    done: 'Quantité modifiée',
    unavailableTitle: 'La quantité ne peut pas être modifiée à partir de cette dose',
    unavailableMessage:
      'Choisissez votre prochaine dose en attente ou modifiez les étapes du protocole.',
  },
  openProtocol: 'Ouvrir le protocole',
  currentTitle: 'Planning actuel',
  previewTitle: 'Après cette modification',
  conflict: {
    title: 'Quel est le bon planning pour {{compound}} ?',
    message:
      'Le protocole « {{protocol}} » a été modifié sur plusieurs appareils. Aucune quantité n’est préremplie tant que vous n’avez pas choisi.',
    version: 'Enregistré : {{dateTime}}',
    nextDose: 'Prochaine dose : {{amount}} · {{dateTime}}',
    removed: 'Substance retirée du protocole',
    choiceRequired: 'Choisissez un planning.',
    confirm: 'Utiliser ce planning',
    done: 'Planning confirmé',
    blockedTitle: 'Choisissez d’abord un planning',
    blockedMessage:
      'Ce protocole a été modifié sur plusieurs appareils. Choisissez le bon planning avant de le modifier à nouveau.',
  },
};
