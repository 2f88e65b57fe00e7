import type { Catalog } from '../catalog';

export const calendar: Catalog['calendar'] = {
  title: 'Calendário',
  view: 'Visualização do calendário',
  week: {
    name: 'Semana',
    previous: 'Semana anterior',
    next: 'Próxima semana',
  },
  month: {
    name: 'Mês',
    previous: 'Mês anterior',
    next: 'Próximo mês',
  },
  goToToday: 'Ir para hoje',
  status: {
    taken: 'Aplicada',
    missed: 'Perdida',
    upcoming: 'Pendente',
    skipped: 'Pulada',
  },
  statusCount: {
    taken_one: '{{count}} dose aplicada',
    taken_other: '{{count}} doses aplicadas',
    missed_one: '{{count}} dose perdida',
    missed_other: '{{count}} doses perdidas',
    upcoming_one: '{{count}} dose pendente',
    upcoming_other: '{{count}} doses pendentes',
    skipped_one: '{{count}} dose pulada',
    skipped_other: '{{count}} doses puladas',
  },
  day: {
    empty: 'Nenhuma dose neste dia',
    add: 'Adicionar',
    addLabel: 'Registrar uma dose para {{date}}',
  },
  comingUp: 'A seguir',
  restOfWeek: 'Também nesta semana',
  entry: {
    unscheduled: 'Não programada',
    countsFor: 'Conta para {{date}}',
    log: 'Registrar',
    logLabel: 'Registrar {{dose}}',
  },
  actions: {
    log: 'Registrar dose',
    move: 'Mover esta dose e as seguintes',
    changeAmount: 'Alterar quantidade a partir desta dose',
    skip: 'Pular dose',
    skipped: 'Dose pulada',
    unskip: 'Desmarcar como pulada',
    unskipped: 'A dose não consta mais como pulada',
    openProtocol: 'Abrir protocolo',
  },
};
