import type { Catalog } from '../catalog';

export const reminders: Catalog['reminders'] = {
  title: 'Recordatorios',
  next: {
    label: 'Próximo recordatorio',
    none: 'Ninguno programado',
  },
  test: {
    send: 'Probar notificación',
    sent: 'Prueba enviada. Si no apareció, revisa los modos de concentración o No molestar.',
    failed: 'No se pudo enviar la prueba. Inténtalo de nuevo.',
  },
  empty: {
    title: 'Aún no hay recordatorios',
    message: 'Crea un protocolo y Halflight te recordará cada dosis prevista.',
    action: 'Crear protocolo',
  },
  deviceOff: {
    title: 'Los recordatorios están desactivados en este dispositivo',
    message: 'Las opciones de abajo siguen vigentes en tus otros dispositivos.',
    action: 'Activar',
  },
  compound: {
    title: 'Compuestos',
    switchLabel: 'Recordatorio de {{compound}} en {{protocol}}',
    paused: 'En pausa',
    leadTime: 'Anticipación',
    leadTimeLabel: 'Anticipación del recordatorio de {{compound}} en {{protocol}}',
    onTime: 'Puntual',
    minutes: '{{minutes}} min',
    next: 'Próximo: {{dayAndTime}}',
    sharedNote:
      'Las dosis previstas a la misma hora comparten un recordatorio, con la mayor anticipación que elegiste.',
  },
  options: {
    title: 'Opciones',
    device: {
      title: 'Recordatorios en este dispositivo',
      description: 'No afecta a otros dispositivos.',
    },
    followUp: {
      title: 'Segundo recordatorio',
      description: 'Vuelve a avisarte tras {{duration}} si una dosis no está registrada.',
    },
    details: {
      title: 'Mostrar detalles de la dosis',
      description: 'Muestra el compuesto y la cantidad, también en la pantalla de bloqueo.',
    },
  },
  problems: {
    permissionNeeded: {
      title: 'Los recordatorios necesitan tu permiso',
      message:
        'Este dispositivo no puede mostrar tus recordatorios hasta que permitas las notificaciones.',
      action: 'Permitir notificaciones',
    },
    permissionDenied: {
      title: 'No se pueden mostrar los recordatorios',
      message: 'Las notificaciones de Halflight están desactivadas en los ajustes de tu teléfono.',
      action: 'Abrir ajustes',
    },
    channelBlocked: {
      title: 'No se pueden mostrar los recordatorios',
      message:
        'La categoría Recordatorios está desactivada en los ajustes de notificaciones de tu teléfono.',
      action: 'Abrir ajustes',
    },
    schedulingFailed: {
      title: 'No se pudieron actualizar los recordatorios',
      message: 'Puede que falten algunos o estén desactualizados. Esto no afecta a tu diario.',
      action: 'Reintentar',
    },
    inexactAlarms: {
      title: 'Los recordatorios pueden llegar tarde',
      message:
        'Tu teléfono puede retrasarlos una hora o más hasta que permitas las alarmas y los recordatorios.',
      action: 'Permitir alarmas',
    },
  },
  prompt: {
    title: 'Recibe tus recordatorios',
    reasonTitle: 'Entérate de cada dosis prevista',
    reason:
      'Halflight necesita tu permiso para enviar recordatorios. Tu teléfono te lo pedirá a continuación.',
    privacyTitle: 'Privados desde el inicio',
    privacy:
      'Los recordatorios no muestran el compuesto ni la cantidad, salvo que actives esa opción.',
    continue: 'Continuar',
    notNow: 'Ahora no',
  },
  notification: {
    logAction: 'Registrar dosis',
    snoozeAction: 'Avisar en {{minutes}} min',
    detail: '{{compound}} {{amount}}',
    due: {
      title_one: 'Dosis prevista: {{time}}',
      title_other: '{{count}} dosis previstas: {{time}}',
      body_one: 'Abre Halflight para registrarla.',
      body_other: 'Abre Halflight para registrarlas.',
    },
    followUp: {
      title_one: 'Dosis sin registrar ({{time}})',
      title_other: '{{count}} dosis sin registrar ({{time}})',
      body_one: 'Si ya te la aplicaste, toca para registrarla.',
      body_other: 'Si ya te las aplicaste, toca para registrarlas.',
    },
    planEnded: {
      title: 'Terminó la última etapa de un plan',
      body: 'Toca para ver qué dosis ya no están programadas.',
      detailedBody: 'Ese plan no tiene más dosis de {{compounds}}.',
    },
    limit: {
      title: 'Abre Halflight para mantener tus recordatorios',
      body: 'Este es el último hasta que abras la app.',
    },
    test: {
      title: 'Notificación de prueba',
      body: 'Este dispositivo puede mostrar tus recordatorios.',
    },
  },
};
