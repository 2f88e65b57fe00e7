import type { Catalog } from '../catalog';

export const account: Catalog['account'] = {
  signOut: {
    title: 'Sair',
    description: 'Remove seu diário deste celular',
    syncing: 'Sincronizando antes suas últimas alterações',
    confirmTitle: 'Sair da conta neste celular?',
    confirmMessage:
      'Seu diário está salvo na sua conta e volta quando você entrar de novo. Você deixará de receber lembretes neste celular.',
    unsyncedTitle_one: '{{formattedCount}} alteração seria perdida',
    unsyncedTitle_other: '{{formattedCount}} alterações seriam perdidas',
    unsyncedMessage_one:
      'Ela ainda não chegou à sua conta e será apagada deste celular se você sair. Para mantê-la, continue na conta até que seja sincronizada.',
    unsyncedMessage_other:
      'Elas ainda não chegaram à sua conta e serão apagadas deste celular se você sair. Para mantê-las, continue na conta até que sejam sincronizadas.',
    unsyncedConfirm: 'Sair mesmo assim',
    cancel: 'Continuar na conta',
  },
  deletion: {
    title: 'Excluir conta',
    description: 'Apaga seu diário em todos os lugares',
    heading: 'Não é possível desfazer',
    message:
      'Seus protocolos, doses e todos os outros registros são apagados da sua conta e deste celular. Nos outros dispositivos, são apagados na próxima sincronização.',
    exportTitle: 'Exportar uma cópia antes',
    exportDescription: 'Todos os seus registros, em CSV ou JSON',
    subscriptionTitle: 'Se você tem uma assinatura',
    subscriptionMessage:
      'Excluir sua conta não cancela o Halflight Pro. A assinatura continua até você cancelá-la na loja onde a comprou.',
    fieldLabel: 'Digite {{word}} para confirmar',
    fieldError: 'Digite {{word}} em letras maiúsculas.',
    submit: 'Excluir minha conta',
    failureTitle: 'O servidor não confirmou a exclusão',
    failureMessage: 'Nada foi apagado neste celular. Verifique sua conexão e tente de novo.',
    sessionExpired: 'Sua conta não foi excluída. Entre e tente de novo.',
    done: 'Sua conta foi excluída',
  },
};
