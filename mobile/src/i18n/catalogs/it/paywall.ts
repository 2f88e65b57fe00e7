import type { Catalog } from '../catalog';

export const paywall: Catalog['paywall'] = {
  title: 'Halflight Pro',
  subtitle: 'Scopri cosa è cambiato in ogni fase.',
  benefits: {
    stages: { title: 'Tendenze per fase', description: 'Peso e allenamento, fase per fase' },
    summaries: { title: 'Aderenza e riepiloghi', description: 'Ogni settimana in una scheda' },
    coach: { title: 'Coach IA', description: 'Risposte che citano le voci del tuo diario' },
  },
  plans: {
    label: 'Abbonamento',
    saving: '−{{percent}}',
    annual: {
      name: 'Annuale',
      description: '{{monthlyPrice}} al mese, con addebito annuale',
      subscribe: 'Abbonati a {{price}} all’anno',
    },
    monthly: {
      name: 'Mensile',
      description: 'Addebito ogni mese',
      subscribe: 'Abbonati a {{price}} al mese',
    },
  },
  freeFeatures: 'Diario, promemoria, livelli ed esportazione restano gratuiti.',
  renewal: 'Si rinnova finché non lo annulli nello store.',
  restore: 'Ripristina acquisti',
  terms: 'Termini',
  privacy: 'Privacy',
  activated: 'Halflight Pro è attivo',
  checking: 'Verifica dell’abbonamento',
  loadingPlans: 'Caricamento degli abbonamenti',
  offline: {
    title: 'Serve una connessione',
    message: 'Le funzioni Pro richiedono Internet. Diario e promemoria funzionano anche senza.',
  },
  plansFailed: {
    title: 'Impossibile caricare gli abbonamenti',
    message: 'Lo store non ha risposto.',
  },
  noPlans: {
    title: 'Gli acquisti non sono disponibili in questa versione',
    message: 'Se il tuo account ha già Pro, puoi ripristinarlo.',
  },
  expired: {
    title: 'Il tuo abbonamento è scaduto in data {{date}}',
    message: 'Tutto ciò che hai registrato è ancora qui.',
  },
  notices: {
    cancelled: { title: 'Acquisto annullato', message: 'Non ti è stato addebitato nulla.' },
    purchaseFailed: {
      title: 'L’acquisto non è andato a buon fine',
      message: 'Riprova. Se hai ricevuto un addebito, scegli Ripristina acquisti.',
    },
    nothingToRestore: {
      title: 'Niente da ripristinare',
      message: 'Questo account non ha un abbonamento attivo.',
    },
    restoreFailed: {
      title: 'Impossibile ripristinare gli acquisti',
      message: 'Controlla la connessione e riprova.',
    },
  },
  manage: {
    title: 'Gestisci abbonamento',
    plans: {
      annual: 'Abbonamento annuale',
      monthly: 'Abbonamento mensile',
      none: 'Versione gratuita',
    },
    activeUntil: 'Il periodo in corso termina in data {{date}}.',
    included: 'Incluso in Pro',
    seePlans: 'Vedi abbonamenti Pro',
    openStore: 'Cambia o annulla nello store',
    storeFailed: 'Impossibile aprire lo store. Cerca Abbonamenti nella sua app.',
    storeNote: 'Eliminare l’app o l’account non annulla l’abbonamento.',
  },
};
