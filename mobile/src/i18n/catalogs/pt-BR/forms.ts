import type { Catalog } from '../catalog';

export const forms: Catalog['forms'] = {
  errors: {
    numberRequired: 'Informe um número.',
    amountRequired: 'Informe a quantidade.',
    notANumber: 'Use dígitos e no máximo um separador decimal.',
    ambiguousNumber:
      'Isto pode ser lido de duas formas. Não use separador de milhares e use “{{separator}}” para os decimais.',
    amountRange: 'Informe um valor maior que 0 e de até {{max}}.',
    integerRange: 'Informe um número inteiro de {{min}} a {{max}}.',
    nameRequired: 'Digite um nome.',
    tooLong: 'Use no máximo {{max}} caracteres.',
    futureTime: 'Escolha um horário que não esteja mais de 1 hora no futuro.',
  },
  discard: {
    title: 'Descartar as alterações?',
    message: 'O que você preencheu aqui não foi salvo.',
    confirm: 'Descartar alterações',
    cancel: 'Continuar editando',
  },
  unitButton: 'Unidade, {{unit}}',
  equivalentMg: {
    label: 'A mesma quantidade em mg',
    hint: 'Opcional. Copie do rótulo ou da sua receita. O Halflight nunca faz esse cálculo.',
  },
};
