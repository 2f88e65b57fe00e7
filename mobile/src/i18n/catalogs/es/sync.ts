import type { Catalog } from '../catalog';

export const sync: Catalog['sync'] = {
  title: 'Sincronización',
  status: {
    upToDate: {
      title: 'Al día',
      message:
        'Tu diario está guardado en tu cuenta. Inicia sesión en otro dispositivo para verlo allí.',
    },
    syncing: {
      title: 'Sincronizando',
      message: 'Puedes seguir usando tu diario mientras se guarda en tu cuenta.',
    },
    changesFailed: {
      title: 'Requiere tu atención',
      message: 'El servidor no aceptó todo. El resto de tu diario se sincroniza con normalidad.',
    },
    offline: {
      title: 'Sin conexión',
      message:
        'Lo que registras se conserva en este teléfono. La sincronización continuará cuando vuelvas a tener conexión.',
    },
    serverUnavailable: {
      title: 'Servidor no disponible',
      message: 'Lo que registras se conserva en este teléfono. Halflight seguirá intentándolo.',
    },
    updateRequired: {
      title: 'Actualiza Halflight para sincronizar',
      message:
        'Tu diario tiene registros de una versión más reciente de la app. Hasta que actualices, lo que registres se queda en este teléfono y los cambios de tus otros dispositivos no aparecen aquí.',
    },
    storageFull: {
      title: 'Tu teléfono no tiene espacio',
      message:
        'Los cambios de tus otros dispositivos no se pueden guardar aquí hasta que liberes espacio.',
    },
    unexpected: {
      title: 'La sincronización no terminó',
      message: 'Lo que registras se conserva en este teléfono. Halflight seguirá intentándolo.',
    },
  },
  lastSynced: 'Última sincronización',
  neverSynced: 'Aún no',
  waitingChanges: 'Cambios en espera',
  noWaitingChanges: 'Ninguno',
  syncNow: 'Sincronizar ahora',
  firstPull: {
    title: 'Descargando tu diario',
    starting: 'Buscando registros en tu cuenta.',
    progress_one: '{{formattedCount}} registro hasta ahora',
    progress_other: '{{formattedCount}} registros hasta ahora',
    interruptedTitle: 'Tu diario aún no está aquí',
    offline: 'Este teléfono no tiene conexión. La descarga continuará cuando vuelvas a conectarte.',
    failed: 'La descarga no terminó. Tu cuenta no cambió y Halflight seguirá intentándolo.',
    logDose: 'Registrar dosis',
  },
  failed: {
    bannerTitle_one: '{{formattedCount}} cambio no se sincronizó',
    bannerTitle_other: '{{formattedCount}} cambios no se sincronizaron',
    bannerMessage_one: 'Solo está guardado en este teléfono.',
    bannerMessage_other: 'Solo están guardados en este teléfono.',
    review: 'Revisar',
    title: 'Solo en este teléfono',
    accountFull:
      'Tu cuenta alcanzó su límite de {{limit}} registros. Elimina algunos que ya no necesites e inténtalo de nuevo.',
    hidden_one: '{{formattedCount}} cambio más no se sincronizó.',
    hidden_other: '{{formattedCount}} cambios más no se sincronizaron.',
    deleted: 'Registro eliminado',
    retry: 'Reintentar',
    retryAll: 'Reintentar todo',
    discard: 'Descartar',
    editLabel: 'Editar {{name}}',
    retryLabel: 'Reintentar {{name}}',
    discardLabel: 'Descartar {{name}}',
    discardTitle: '¿Descartar este cambio?',
    discardMessage:
      'Tu cambio en “{{name}}” se quita de este teléfono. Si tu cuenta tiene una versión anterior, volverá con la próxima sincronización.',
    discardConfirm: 'Descartar cambio',
  },
  entities: {
    setting: 'Ajuste',
    compound: 'Compuesto',
    protocol: 'Protocolo',
    protocolStatusChange: 'Estado del protocolo',
    protocolCompound: 'Compuesto de un protocolo',
    scheduleRevision: 'Programación',
    doseLog: 'Dosis registrada',
    doseSkip: 'Dosis omitida',
    supply: 'Pluma o vial',
    weightEntry: 'Peso',
    checkIn: 'Chequeo',
    workout: 'Actividad',
    coachMessage: 'Mensaje del Coach',
  },
  settings: {
    weightUnit: 'Unidad de peso',
    locale: 'Idioma',
    analyticsOn: 'Compartir estadísticas de uso',
    heightCm: 'Estatura',
    goalWeightKg: 'Peso objetivo',
    reminderDetailsOn: 'Detalles en los recordatorios',
    reminderFollowUpOn: 'Segundo recordatorio',
    coachConsentedAt: 'Datos compartidos con el Coach',
    coachWindowDays: 'Periodo compartido con el Coach',
    coachNotesOn: 'Notas compartidas con el Coach',
    coachContextChangedAt: 'Datos compartidos con el Coach',
  },
};
