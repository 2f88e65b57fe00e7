import type { Catalog } from '../catalog';

export const workouts: Catalog['workouts'] = {
  title: 'Treinos',
  add: 'Adicionar treino',
  edit: 'Editar treino',
  save: 'Salvar treino',
  saved: 'Treino salvo',
  delete: 'Excluir treino',
  deleted: 'Treino excluído',
  type: 'Tipo',
  typeRequired: 'Escolha um tipo ou digite o seu.',
  otherType: 'Outro',
  customType: 'Nome do treino',
  minutes: 'Minutos',
  sets: 'Séries (opcional)',
  duration: '{{minutes}} min',
  setCount_one: '{{count}} série',
  setCount_other: '{{count}} séries',
  thisWeek: '{{minutes}} min nesta semana',
  noneThisWeek: 'Nenhum nesta semana',
  emptyTitle: 'Nenhum treino ainda',
  emptyMessage:
    'Adicione uma caminhada, uma ida à academia ou qualquer outra atividade, e ela aparecerá aqui.',
  types: {
    strength: 'Musculação',
    walk: 'Caminhada',
    run: 'Corrida',
    cycling: 'Ciclismo',
    swim: 'Natação',
    yoga: 'Ioga',
  },
};
