import type { Catalog } from '../catalog';

export const home: Catalog['home'] = {
  header: {
    history: 'Historial',
    reminders: 'Recordatorios',
    settings: 'Ajustes',
  },
  empty: {
    title: 'Aún no hay protocolos',
    message: 'Anota el plan que sigues. Con él, Halflight crea tu calendario y tus recordatorios.',
    createProtocol: 'Crear protocolo',
    importTitle: 'Trae tu historial',
    importDescription: 'Desde otra app o una hoja de cálculo',
  },
  dose: {
    dueToday: 'Para hoy, {{time}}',
    dueSince: 'Pendiente: {{time}}',
    dueSinceYesterday: 'Pendiente: ayer, {{time}}',
    next: 'Próxima dosis',
    lastTaken: 'Última aplicación: {{date}}',
    lastTakenToday: 'Última aplicación: hoy, {{time}}',
    lastTakenYesterday: 'Última aplicación: ayer, {{time}}',
    neverTaken: 'Aún sin dosis registradas',
    log: 'Registrar dosis',
    logTogether_one: 'Registrar {{count}} dosis',
    logTogether_other: 'Registrar {{count}} dosis',
    skip: 'Omitir',
    move: 'Mover',
    moreActions: 'Más acciones para {{dose}}',
  },
  noSchedule: {
    title: 'No hay dosis programadas',
    message: 'Tus protocolos están en pausa, finalizados o completados.',
  },
  missed: {
    review: 'Revisar dosis olvidadas',
    summary_one: '{{count}} dosis en los últimos {{duration}}',
    summary_other: '{{count}} dosis en los últimos {{duration}}',
  },
  logUnscheduled: 'Registrar dosis no programada',
  level: 'Nivel de {{compound}}',
};
