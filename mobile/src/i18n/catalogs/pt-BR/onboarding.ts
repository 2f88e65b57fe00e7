import type { Catalog } from '../catalog';

export const onboarding: Catalog['onboarding'] = {
  tagline: 'Cada dose, conforme o seu plano.',
  title: 'Antes de começar',
  age: {
    title: 'Tenho 18 anos ou mais',
    description: 'E uso meus medicamentos de acordo com a lei.',
    required: 'O Halflight é para adultos. Confirme sua idade para continuar.',
  },
  disclaimer: {
    title: 'Entendo que isto é um diário',
    description: 'Não é um dispositivo médico nem dá orientação médica.',
    required: 'Aceite o aviso legal para continuar.',
  },
  continue: 'Continuar com o Google',
  footnote: 'Sem anúncios. Exporte ou exclua seus dados quando quiser.',
  expired: {
    title: 'Entre de novo',
    message: 'Seu diário e as alterações não sincronizadas continuam neste celular.',
  },
  failures: {
    cancelled: {
      title: 'O login foi cancelado',
      message: 'Continue quando quiser.',
    },
    offline: {
      title: 'Sem conexão',
      message: 'É preciso ter internet para entrar. Depois, seu diário funciona sem conexão.',
    },
    refused: {
      title: 'O login não foi aceito',
      message: 'Tente de novo ou escolha outra Conta do Google.',
    },
    unavailable: {
      title: 'O login não está disponível no momento',
      message: 'Tente de novo em alguns minutos.',
    },
  },
  differentAccount: {
    title: 'Este celular tem o diário de outra conta',
    message: 'Entre com a conta anterior para abri-lo ou apague-o deste celular para continuar.',
    unsyncedMessage_one:
      'Ele tem {{count}} alteração não sincronizada, que seria perdida. Entre com a conta anterior para mantê-la ou apague esse diário deste celular para continuar.',
    unsyncedMessage_other:
      'Ele tem {{count}} alterações não sincronizadas, que seriam perdidas. Entre com a conta anterior para mantê-las ou apague esse diário deste celular para continuar.',
    erase: 'Apagar e continuar',
    keep: 'Usar a conta anterior',
  },
};
