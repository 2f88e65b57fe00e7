import type { Catalog } from '../catalog';

export const coach: Catalog['coach'] = {
  title: 'Coach de IA',
  disclaimer:
    'São padrões do seu diário, não orientação médica. Fale sobre o tratamento com seu profissional de saúde.',
  consent: {
    title: 'Antes de perguntar',
    message:
      'Para responder, o Halflight envia parte do seu diário a um provedor externo de modelos de IA sempre que você faz uma pergunta.',
    sent: {
      title: 'O que é enviado',
      description:
        'Sua pergunta, as mensagens recentes e até {{maxCount}} registros de doses, peso, check-ins e treinos, com os respectivos nomes e marcadores.',
    },
    withheld: {
      title: 'O que fica de fora',
      description: 'Seu nome, e-mail e dados da conta. As notas também, a menos que você as ative.',
    },
    limits: {
      title: 'Ele pode errar',
      description: 'O Coach descreve padrões. Ele não orienta sobre o que usar, quanto nem quando.',
    },
    preview: 'Ver tudo o que é enviado',
    privacyPolicy: 'Política de privacidade',
    agree: 'Aceitar e continuar',
    footnote: 'Você pode retirar seu consentimento em Ajustes.',
  },
  withdraw: {
    title: 'Retirar consentimento do Coach de IA',
    description: 'Parar de compartilhar com o provedor do modelo',
    confirmTitle: 'Retirar seu consentimento?',
    confirmMessage:
      'Nada mais será enviado ao provedor do modelo, a menos que você aceite de novo. Sua conversa é mantida até você apagá-la.',
    confirm: 'Retirar consentimento',
    done: 'Consentimento retirado',
  },
  clear: {
    title: 'Apagar conversa com o Coach',
    description_one: '{{count}} mensagem',
    description_other: '{{count}} mensagens',
    confirmTitle: 'Apagar a conversa?',
    confirmMessage:
      'As mensagens são removidas de todos os seus dispositivos. Seu diário não muda.',
    confirm: 'Apagar conversa',
    done: 'Conversa apagada',
  },
  empty: {
    title: 'Pergunte sobre seu diário',
    message: 'O Coach procura padrões e mostra os registros por trás de cada resposta.',
    noRecords:
      'Ainda não há registros neste período. Primeiro registre uma dose, seu peso ou um check-in.',
  },
  suggestions: {
    sideEffects: 'Quando tenho efeitos colaterais?',
    weight: 'Como meu peso mudou?',
    appetite: 'Como anda meu apetite?',
    doses: 'Perdi alguma dose?',
  },
  contextSummary_one: 'Últimos {{windowDays}} dias · {{count}} registro',
  contextSummary_other: 'Últimos {{windowDays}} dias · {{count}} registros',
  truncatedSummary: '{{windowDays}} dias · últimos {{sentCount}} registros',
  questionLabel: 'Pergunte sobre seu diário',
  questionTooLong: 'Reduza sua pergunta para até {{maxLength}} caracteres.',
  send: 'Enviar',
  pending: 'Lendo seus registros',
  showEarlier: 'Ver mensagens anteriores',
  refusalTitle: 'Uma pergunta para seu profissional de saúde',
  uncertainty: {
    low: 'Incerteza: baixa',
    medium: 'Incerteza: média',
    high: 'Incerteza: alta',
  },
  citations: {
    title: 'Com base nestes registros',
    none: 'Esta resposta não se baseia em nenhum registro.',
    showAll: 'Ver todos ({{total}})',
    showFewer: 'Ver menos',
    missing_one: '{{count}} registro citado foi alterado ou excluído depois.',
    missing_other: '{{count}} registros citados foram alterados ou excluídos depois.',
  },
  failures: {
    offline: {
      title: 'Requer conexão',
      message: 'Você poderá enviar sua pergunta quando a conexão voltar.',
    },
    timeout: {
      title: 'O Coach demorou demais',
      message: 'Sua pergunta continua aqui. Tente de novo.',
    },
    declined: {
      title: 'O Coach não pôde responder a isso',
      message: 'Tente perguntar de outro jeito.',
    },
    quotaExceeded: {
      title: 'Você atingiu o limite diário',
      message:
        'Você pode fazer {{quota}} perguntas por dia. O limite é renovado neste horário: {{time}}.',
    },
    notConfigured: {
      title: 'O Coach não está disponível',
      message: 'Ele ainda não foi configurado para esta versão do Halflight.',
    },
    proRequired: {
      title: 'O Coach requer o Halflight Pro',
      message: 'Sua assinatura não está mais ativa.',
    },
    failed: {
      title: 'Sem resposta desta vez',
      message: 'Sua pergunta continua aqui. Tente de novo.',
    },
  },
  context: {
    title: 'O que é enviado',
    period: 'Período',
    notes: 'Incluir minhas notas',
    notesDescription: 'O que você escreveu em doses e check-ins',
    explanation:
      'Tudo o que aparece abaixo vai para o provedor do modelo com sua próxima pergunta, junto com as datas do período e seu idioma. Nenhum dado da conta é incluído.',
    truncatedTitle: 'São enviados {{sentCount}} de {{totalCount}} registros',
    truncatedMessage:
      'Doses, pesagens, check-ins e treinos dividem o espaço, começando pelos mais recentes. Os mais antigos ficam de fora.',
    messages: 'Mensagens recentes',
    roles: {
      user: 'Você',
      assistant: 'Coach',
    },
    records_one: '{{count}} registro',
    records_other: '{{count}} registros',
  },
  records: {
    title: '{{name}}, {{date}}',
    equivalent: 'Equivale a {{amount}}',
    missed: 'Dose perdida',
    skipped: 'Dose pulada',
    weight: 'Peso',
    checkIn: 'Check-in',
    doseDay: 'Dia de dose',
    daysSinceDose_one: '{{count}} dia após uma dose',
    daysSinceDose_other: '{{count}} dias após uma dose',
    note: '“{{note}}”',
  },
};
