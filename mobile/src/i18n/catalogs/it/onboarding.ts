import type { Catalog } from '../catalog';

export const onboarding: Catalog['onboarding'] = {
  tagline: 'Ogni dose, secondo il tuo programma.',
  title: 'Prima di iniziare',
  age: {
    title: 'Ho almeno 18 anni',
    description: 'E uso i miei farmaci nel rispetto della legge.',
    required: 'Halflight è solo per maggiorenni. Conferma la tua età per continuare.',
  },
  disclaimer: {
    title: 'Ho capito che questo è un diario',
    description: 'Non è un dispositivo medico e non dà consigli medici.',
    required: 'Accetta le avvertenze per continuare.',
  },
  continue: 'Continua con Google',
  footnote: 'Niente pubblicità. Esporta o elimina i tuoi dati quando vuoi.',
  expired: {
    title: 'Accedi di nuovo',
    message: 'Il diario e le modifiche non sincronizzate sono ancora su questo telefono.',
  },
  failures: {
    cancelled: { title: 'Accesso annullato', message: 'Continua quando vuoi.' },
    offline: {
      title: 'Nessuna connessione',
      message: 'Per accedere serve Internet. Dopo, il diario funziona anche offline.',
    },
    refused: {
      title: 'L’accesso non è stato accettato',
      message: 'Riprova o scegli un altro Account Google.',
    },
    unavailable: {
      title: 'L’accesso non è al momento disponibile',
      message: 'Riprova tra qualche minuto.',
    },
  },
  differentAccount: {
    title: 'Questo telefono contiene il diario di un altro account',
    message:
      'Accedi con l’account precedente per aprirlo, oppure cancella quel diario dal telefono per continuare.',
    unsyncedMessage_one:
      'Contiene {{count}} modifica non sincronizzata, che andrebbe persa. Accedi con l’account precedente per conservarla, oppure cancella quel diario dal telefono per continuare.',
    unsyncedMessage_other:
      'Contiene {{count}} modifiche non sincronizzate, che andrebbero perse. Accedi con l’account precedente per conservarle, oppure cancella quel diario dal telefono per continuare.',
    erase: 'Cancella e continua',
    keep: 'Usa l’account precedente',
  },
};
