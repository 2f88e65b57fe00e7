import type { Catalog } from '../catalog';

export const shell: Catalog['shell'] = {
  tabs: {
    index: 'Início',
    calendar: 'Calendário',
    levels: 'Níveis',
    'check-in': 'Check-in',
    insights: 'Análises',
  },
  crash: {
    title: 'Algo deu errado',
    message: 'Não foi possível mostrar esta tela. Tudo o que você salvou continua no seu diário.',
  },
  startupFailure: {
    title: 'Não foi possível abrir seu diário',
    message:
      'Nada foi alterado nem apagado. Tente de novo e, se o problema continuar, reinicie o celular. Não exclua o app: as alterações não sincronizadas estão apenas neste celular.',
    storageFullMessage:
      'O Halflight precisa de um pouco de espaço livre para abrir seu diário. Nada foi alterado nem apagado. Libere espaço, mas não exclua o app, e tente de novo.',
  },
  notFound: {
    header: 'Não encontrado',
    title: 'Isto não está mais aqui',
    message: 'Pode ter sido excluído neste ou em outro dispositivo.',
    action: 'Ir para Início',
  },
};
