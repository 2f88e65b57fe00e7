import type { Catalog } from '../catalog';

export const settings: Catalog['settings'] = {
  title: 'Ajustes',
  sections: {
    diary: 'Diário',
    preferences: 'Preferências',
    privacy: 'Privacidade',
    data: 'Seus dados',
    account: 'Conta',
  },
  reminders: {
    title: 'Lembretes',
    description: 'Quando e como você os recebe',
  },
  supplies: { description: 'Quanto resta e quando acaba' },
  sites: { description: 'Quando você usou cada um pela última vez' },
  report: { description: 'Um PDF de qualquer período' },
  export: {
    title: 'Exportar',
    description: 'Todos os seus registros, em CSV ou JSON',
  },
  import: {
    title: 'Importar',
    description: 'De outro app ou de uma planilha',
  },
  weightUnit: {
    title: 'Unidade de peso',
    kg: 'Quilogramas',
    lb: 'Libras',
  },
  language: {
    title: 'Idioma',
  },
  theme: {
    title: 'Aparência',
    light: 'Clara',
    dark: 'Escura',
  },
  sameAsPhone: 'Igual ao celular',
  analytics: {
    title: 'Compartilhar estatísticas de uso',
    description: 'Opcional. Nunca suas doses nem suas notas.',
  },
  about: {
    title: 'Sobre o Halflight',
    version: 'Versão {{version}}',
    summary:
      'Um diário para seus próprios registros. Não é um dispositivo médico nem dá orientação médica.',
    sources: 'Fontes das meias-vidas',
    sourcesIntroduction:
      'As estimativas de nível partem destes valores publicados. Alguns foram conferidos com uma citação da fonte, não com a fonte original. Você pode substituir qualquer um deles em Níveis.',
  },
};
