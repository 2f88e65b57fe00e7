import type { Catalog } from '../catalog';

export const legal: Catalog['legal'] = {
  disclaimer: {
    title: 'Aviso legal',
    sections: {
      diary: {
        title: 'Um diário, não orientação médica',
        body: 'O Halflight registra o plano e as doses que você informa. Não é um dispositivo médico. Não diagnostica nem trata nada e nunca recomenda um composto, uma quantidade ou uma programação. Tome essas decisões com seu profissional de saúde.',
      },
      estimates: {
        title: 'Estimativas não são medições',
        body: 'Os níveis vêm de uma fórmula simples e de uma meia-vida. Não são níveis no sangue. O IMC e as linhas de tendência também são modelos. Não use nenhum desses dados para decidir uma dose.',
      },
      reminders: {
        title: 'Os lembretes podem falhar',
        body: 'Um celular pode atrasar ou ocultar uma notificação e, sem conexão, não sabe o que você registrou em outro dispositivo. Se não tiver certeza de que aplicou uma dose, consulte seu profissional de saúde ou farmacêutico antes de aplicar outra.',
      },
      coach: {
        title: 'O Coach de IA pode errar',
        body: 'Ele descreve padrões nos seus registros e pode cometer erros. Compare as respostas com os registros que ele cita.',
      },
      adults: {
        title: 'Para adultos',
        body: 'O Halflight é para pessoas com 18 anos ou mais que usam seus medicamentos de acordo com a lei. Um composto da lista não é necessariamente aprovado, seguro ou permitido por lei onde você mora.',
      },
      emergency: {
        title: 'Se você se sentir mal',
        body: 'Entre em contato com seu profissional de saúde. Se houver a possibilidade de ter aplicado em excesso, ou em qualquer emergência, ligue para o número de emergência local ou para um centro de intoxicações.',
      },
    },
  },
  privacy: {
    title: 'Privacidade',
    sections: {
      records: {
        title: 'O que é armazenado',
        body: 'O que você informa é armazenado com criptografia no seu celular. Também é enviado por uma conexão criptografada ao servidor do Halflight, que guarda uma cópia para manter seus dispositivos sincronizados. Essa cópia não tem criptografia de ponta a ponta.',
      },
      account: {
        title: 'Sua Conta do Google',
        body: 'O Halflight guarda apenas o número de conta fornecido pelo Google. Não armazena seu nome nem seu e-mail.',
      },
      coach: {
        title: 'O Coach de IA',
        body: 'Só depois que você aceita, suas perguntas e até 200 registros são enviados a um provedor de modelos, sem nenhum identificador de conta. As notas ficam de fora, a menos que você as inclua. Você pode ver o que será enviado e retirar seu consentimento em Ajustes.',
      },
      analytics: {
        title: 'Estatísticas de uso',
        body: 'Ficam desativadas, a menos que você as ative. Contam quantas vezes cada tela é aberta, sem identificadores e sem nada do que você registrou.',
      },
      advertising: {
        title: 'Sem anúncios nem venda de dados',
        body: 'O Halflight não tem anúncios nem rastreadores de terceiros e não vende seus dados.',
      },
      control: {
        title: 'Exportação e exclusão',
        body: 'Você pode exportar todos os seus registros ou excluir sua conta em Ajustes a qualquer momento. A exclusão apaga seus registros do servidor e deste celular, e dos seus outros dispositivos na próxima vez que se conectarem. Os backups do servidor os mantêm até que esses backups expirem.',
      },
    },
  },
  terms: {
    title: 'Termos',
    sections: {
      use: {
        title: 'Uso do Halflight',
        body: 'Você pode usar o Halflight para seus próprios registros se tiver 18 anos ou mais e usar seus medicamentos de acordo com a lei. O aviso legal faz parte destes termos.',
      },
      records: {
        title: 'Seus registros são seus',
        body: 'Você autoriza o Halflight a armazená-los e processá-los apenas para fornecer o app a você. Você é responsável pelo que informa e por conferir esses dados com sua receita.',
      },
      subscription: {
        title: 'Halflight Pro',
        body: 'A assinatura Pro é cobrada pela sua loja de apps e renovada até você cancelá-la lá. Excluir sua conta ou o app não a cancela. Os reembolsos seguem as regras da loja.',
      },
      availability: {
        title: 'Disponibilidade',
        body: 'A sincronização e o Coach de IA podem sofrer interrupções. Na medida permitida por lei, o Halflight é fornecido no estado em que se encontra, sem garantia. Seus direitos de consumidor não são afetados.',
      },
      ending: {
        title: 'Encerramento',
        body: 'Você pode deixar de usar o Halflight a qualquer momento excluindo sua conta. Uma conta usada para prejudicar o serviço ou outras pessoas pode ser encerrada.',
      },
    },
  },
};
