import type { Catalog } from '../catalog';

export const compounds: Catalog['compounds'] = {
  unknown: 'Compuesto desconocido',
  picker: {
    title: 'Elegir compuesto',
    search: 'Nombre o marca',
    placeholder: 'Busca o escribe el tuyo',
    yours: 'En tu diario',
    all: 'Lista de compuestos',
    useOwn: 'Usar “{{name}}”',
    useOwnDescription: 'Añadirlo como compuesto propio',
    disclaimer: 'Esta lista solo te ayuda a nombrar lo que usas. No es una recomendación.',
  },
  halfLife: {
    hours: 'Vida media',
    hoursSuffix: 'horas',
    source: 'Fuente de la vida media',
    sourcePlaceholder: 'Etiqueta, prospecto o estudio',
    range: 'Indica de {{min}} a {{max}} horas.',
    sourceRequired: 'Indica de dónde proviene esta vida media.',
    sourceOutdated: 'Esta fuente da otra vida media. Indica la fuente de tu valor.',
  },
};
