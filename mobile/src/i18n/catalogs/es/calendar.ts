import type { Catalog } from '../catalog';

export const calendar: Catalog['calendar'] = {
  title: 'Calendario',
  view: 'Vista del calendario',
  week: {
    name: 'Semana',
    previous: 'Semana anterior',
    next: 'Semana siguiente',
  },
  month: {
    name: 'Mes',
    previous: 'Mes anterior',
    next: 'Mes siguiente',
  },
  goToToday: 'Ir a hoy',
  status: {
    taken: 'Aplicada',
    missed: 'Olvidada',
    upcoming: 'Pendiente',
    skipped: 'Omitida',
  },
  statusCount: {
    taken_one: '{{count}} dosis aplicada',
    taken_other: '{{count}} dosis aplicadas',
    missed_one: '{{count}} dosis olvidada',
    missed_other: '{{count}} dosis olvidadas',
    upcoming_one: '{{count}} dosis pendiente',
    upcoming_other: '{{count}} dosis pendientes',
    skipped_one: '{{count}} dosis omitida',
    skipped_other: '{{count}} dosis omitidas',
  },
  day: {
    empty: 'No hay dosis este día',
    add: 'Añadir',
    addLabel: 'Registrar una dosis el {{date}}',
  },
  comingUp: 'Próximas dosis',
  restOfWeek: 'También esta semana',
  entry: {
    unscheduled: 'No programada',
    countsFor: 'Cuenta para el {{date}}',
    log: 'Registrar',
    logLabel: 'Registrar {{dose}}',
  },
  actions: {
    log: 'Registrar dosis',
    move: 'Mover esta dosis y las siguientes',
    changeAmount: 'Cambiar cantidad desde esta dosis',
    skip: 'Omitir dosis',
    skipped: 'Dosis omitida',
    unskip: 'Deshacer omisión',
    unskipped: 'La dosis ya no figura como omitida',
    openProtocol: 'Abrir protocolo',
  },
};
