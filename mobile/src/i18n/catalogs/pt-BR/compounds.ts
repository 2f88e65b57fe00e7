import type { Catalog } from '../catalog';

export const compounds: Catalog['compounds'] = {
  unknown: 'Composto desconhecido',
  picker: {
    title: 'Escolher composto',
    search: 'Nome ou marca',
    placeholder: 'Busque ou digite o seu',
    yours: 'No seu diário',
    all: 'Lista de compostos',
    useOwn: 'Usar “{{name}}”',
    useOwnDescription: 'Adicionar como composto próprio',
    disclaimer: 'Esta lista só ajuda a dar nome ao que você usa. Não é uma recomendação.',
  },
  halfLife: {
    hours: 'Meia-vida',
    hoursSuffix: 'horas',
    source: 'Fonte da meia-vida',
    sourcePlaceholder: 'Rótulo, bula ou artigo',
    range: 'Informe de {{min}} a {{max}} horas.',
    sourceRequired: 'Informe de onde vem esta meia-vida.',
    sourceOutdated: 'Esta fonte indica outra meia-vida. Informe a fonte do seu valor.',
  },
};
