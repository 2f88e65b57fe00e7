import type { Catalog } from '../catalog';

export const protocols: Catalog['protocols'] = {
  list: {
    title: 'Protocolos',
    new: 'Nuevo',
    newLabel: 'Nuevo protocolo',
    inactiveTitle: 'En pausa y finalizados',
    pausedSince: 'Pausado el {{date}}',
    endedOn: 'Finalizado el {{date}}',
    compoundCount_one: '{{count}} compuesto',
    compoundCount_other: '{{count}} compuestos',
  },
  status: {
    active: 'Activo',
    paused: 'En pausa',
    ended: 'Finalizado',
    complete: 'Completado',
  },
  detail: {
    edit: 'Editar protocolo',
    reminderOff: 'Recordatorio desactivado',
    reminderAtTime: 'Recordatorio a la hora de la dosis',
    reminderBefore: 'Recordatorio {{duration}} antes',
    stageLabel: 'Etapa {{number}}',
    finishedStageLabel: 'Etapa {{number}}, completada',
    repeats: 'Se repite tras la última etapa',
    nextDoses_one: 'Próxima dosis',
    nextDoses_other: 'Próximas {{count}} dosis',
    doses: 'Dosis',
    history: 'Historial',
    stageNotStarted: 'Sin empezar',
    stageStarts: 'Inicio de etapa {{number}}',
  },
  empty: {
    paused: {
      title: 'Sin dosis durante la pausa',
      message:
        'Los recordatorios están desactivados y ninguna dosis cuenta como olvidada. Al reanudar, tus etapas continúan donde se detuvieron.',
    },
    ended: {
      title: 'Este protocolo finalizó',
      message: 'Sus dosis pasadas siguen en tu calendario y tu historial.',
    },
    active: {
      title: 'Este plan se completó',
      message:
        'Su última etapa no tiene más dosis. Si tu plan continúa, edítalo y añade una etapa.',
    },
  },
  pause: {
    action: 'Pausar',
    title: '¿Pausar este protocolo?',
    message:
      'Las dosis cuya hora aún no ha llegado quedan en espera hasta que lo reanudes. Sus recordatorios se detienen y no cuentan como olvidadas.',
    previewTitle: '{{name}}, si no lo pausas',
    confirm: 'Pausar protocolo',
    done: 'Protocolo pausado',
  },
  resume: {
    action: 'Reanudar',
    title: '¿Reanudar este protocolo?',
    message:
      'Tus etapas continúan donde se detuvieron, con las cantidades que indicaste. Revisa que este siga siendo tu plan.',
    confirm: 'Reanudar protocolo',
    done: 'Protocolo reanudado',
  },
  end: {
    action: 'Finalizar',
    title: '¿Finalizar este protocolo?',
    message:
      'Sus dosis y recordatorios se detienen de forma definitiva y no podrás reanudarlo. Las dosis pasadas siguen en tu calendario y tu historial.',
    confirm: 'Finalizar protocolo',
    done: 'Protocolo finalizado',
  },
  delete: {
    title: '¿Eliminar este protocolo?',
    message:
      'Se quitan su programación, sus recordatorios y sus dosis olvidadas y omitidas. Las dosis que registraste siguen en tu historial.',
    confirm: 'Eliminar protocolo',
    done: 'Protocolo eliminado',
  },
  move: {
    title: 'Mover dosis',
    dueOn: 'Prevista: {{dateTime}}',
    newDate: 'Nueva fecha',
    earlier: 'Un día antes',
    later: 'Un día después',
    hint: 'Todas las dosis y etapas siguientes se mueven el mismo número de días.',
    dateRequired: 'Elige otra fecha.',
    dateRange: 'Elige una fecha del {{startDate}} al {{endDate}}.',
    submit: 'Mover las dosis',
    done: 'Dosis movidas',
    unavailableTitle: 'Esta dosis no se puede mover',
    unavailableMessage:
      'Puedes mover la próxima dosis pendiente de una programación que se repite cada cierto número de días, si es la primera de ese día. Para otros cambios, edita el protocolo.',
  },
  changeAmount: {
    title: 'Cambiar cantidad',
    current: 'Cantidad prevista para el {{date}}: {{amount}}',
    newAmount: 'Nueva cantidad',
    hint: 'Vale para esta etapa a partir de esta dosis. Las dosis anteriores no cambian.',
    submit: 'Guardar cantidad',
    done: 'Cantidad cambiada',
    unavailableTitle: 'La cantidad no se puede cambiar a partir de esta dosis',
    unavailableMessage: 'Elige tu próxima dosis pendiente o edita las etapas del protocolo.',
  },
  openProtocol: 'Abrir protocolo',
  currentTitle: 'Según el plan actual',
  previewTitle: 'Tras este cambio',
  conflict: {
    title: '¿Qué programación de {{compound}} es la correcta?',
    message:
      '“{{protocol}}” se modificó en más de un dispositivo. No se completará ninguna cantidad hasta que elijas.',
    version: 'Guardada: {{dateTime}}',
    nextDose: 'Próxima: {{amount}} · {{dateTime}}',
    removed: 'Se quitó del protocolo',
    choiceRequired: 'Elige una programación.',
    confirm: 'Usar esta programación',
    done: 'Programación confirmada',
    blockedTitle: 'Primero elige una programación',
    blockedMessage:
      'Este protocolo se modificó en más de un dispositivo. Elige la programación correcta antes de volver a cambiarlo.',
  },
};
