import type { Catalog } from '../catalog';

export const reminders: Catalog['reminders'] = {
  title: 'Lembretes',
  next: {
    label: 'Próximo lembrete',
    none: 'Nenhum programado',
  },
  test: {
    send: 'Testar notificação',
    sent: 'Teste enviado. Se não apareceu, verifique o Foco ou o Não Perturbe.',
    failed: 'Não foi possível enviar o teste. Tente de novo.',
  },
  empty: {
    title: 'Nenhum lembrete ainda',
    message: 'Crie um protocolo, e o Halflight lembra você de cada dose prevista.',
    action: 'Criar protocolo',
  },
  deviceOff: {
    title: 'Os lembretes estão desativados neste dispositivo',
    message: 'As opções abaixo continuam valendo nos seus outros dispositivos.',
    action: 'Ativar',
  },
  compound: {
    title: 'Compostos',
    switchLabel: 'Lembrete de {{compound}} em {{protocol}}',
    paused: 'Pausado',
    leadTime: 'Antecedência',
    leadTimeLabel: 'Antecedência do lembrete de {{compound}} em {{protocol}}',
    onTime: 'Na hora',
    minutes: '{{minutes}} min',
    next: 'Próximo: {{dayAndTime}}',
    sharedNote:
      'As doses previstas para o mesmo horário têm um só lembrete, com a maior antecedência que você escolheu.',
  },
  options: {
    title: 'Opções',
    device: {
      title: 'Lembretes neste dispositivo',
      description: 'Não afeta outros dispositivos.',
    },
    followUp: {
      title: 'Segundo lembrete',
      description: 'Avisa de novo após {{duration}} se uma dose não estiver registrada.',
    },
    details: {
      title: 'Mostrar detalhes da dose',
      description: 'Mostra o composto e a quantidade, inclusive na tela de bloqueio.',
    },
  },
  problems: {
    permissionNeeded: {
      title: 'Os lembretes precisam da sua permissão',
      message:
        'Este dispositivo não pode mostrar seus lembretes até você permitir as notificações.',
      action: 'Permitir notificações',
    },
    permissionDenied: {
      title: 'Não é possível mostrar os lembretes',
      message: 'As notificações do Halflight estão desativadas nas configurações do celular.',
      action: 'Abrir configurações',
    },
    channelBlocked: {
      title: 'Não é possível mostrar os lembretes',
      message: 'A categoria Lembretes está desativada nas configurações de notificação do celular.',
      action: 'Abrir configurações',
    },
    schedulingFailed: {
      title: 'Não foi possível atualizar os lembretes',
      message: 'Alguns podem estar faltando ou desatualizados. Isso não afeta seu diário.',
      action: 'Tentar de novo',
    },
    inexactAlarms: {
      title: 'Os lembretes podem atrasar',
      message:
        'Seu celular pode atrasá-los em uma hora ou mais até você permitir alarmes e lembretes.',
      action: 'Permitir alarmes',
    },
  },
  prompt: {
    title: 'Receba seus lembretes',
    reasonTitle: 'Saiba quando há uma dose prevista',
    reason:
      'O Halflight precisa da sua permissão para enviar lembretes. Seu celular vai pedi-la em seguida.',
    privacyTitle: 'Privados por padrão',
    privacy:
      'Os lembretes não mostram o composto nem a quantidade, a menos que você ative essa opção.',
    continue: 'Continuar',
    notNow: 'Agora não',
  },
  notification: {
    logAction: 'Registrar dose',
    snoozeAction: 'Lembrar em {{minutes}} min',
    detail: '{{compound}} {{amount}}',
    due: {
      title_one: 'Dose prevista para {{time}}',
      title_other: '{{count}} doses previstas para {{time}}',
      body_one: 'Abra o Halflight para registrá-la.',
      body_other: 'Abra o Halflight para registrá-las.',
    },
    followUp: {
      title_one: 'Dose sem registro ({{time}})',
      title_other: '{{count}} doses sem registro ({{time}})',
      body_one: 'Se você já a aplicou, toque para registrar.',
      body_other: 'Se você já as aplicou, toque para registrar.',
    },
    planEnded: {
      title: 'A última etapa de um plano terminou',
      body: 'Toque para ver quais doses não estão mais programadas.',
      detailedBody: 'Esse plano não tem mais doses de {{compounds}}.',
    },
    limit: {
      title: 'Abra o Halflight para manter seus lembretes',
      body: 'Este é o último até você abrir o app.',
    },
    test: {
      title: 'Notificação de teste',
      body: 'Este dispositivo pode mostrar seus lembretes.',
    },
  },
};
