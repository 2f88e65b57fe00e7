import type { Catalog } from '../catalog';

export const forms: Catalog['forms'] = {
  errors: {
    numberRequired: 'Inserisci un numero.',
    amountRequired: 'Inserisci una quantità.',
    notANumber: 'Usa solo cifre e al massimo un separatore decimale.',
    ambiguousNumber:
      'Questo numero si può leggere in due modi. Ometti il separatore delle migliaia e usa “{{separator}}” per i decimali.',
    amountRange: 'Inserisci un numero maggiore di 0 e non oltre {{max}}.',
    integerRange: 'Inserisci un numero intero da {{min}} a {{max}}.',
    nameRequired: 'Inserisci un nome.',
    tooLong: 'Usa al massimo {{max}} caratteri.',
    futureTime: 'Scegli un orario non oltre 1 ora da adesso.',
  },
  discard: {
    title: 'Vuoi scartare le modifiche?',
    message: 'Ciò che hai inserito qui non è stato salvato.',
    confirm: 'Scarta modifiche',
    cancel: 'Continua a modificare',
  },
  unitButton: 'Unità, {{unit}}',
  equivalentMg: {
    label: 'La stessa quantità in mg',
    hint: 'Facoltativo. Copiala dall’etichetta o dalla prescrizione. Halflight non la calcola mai.',
  },
};
