import type { Catalog } from '../catalog';

export const legal: Catalog['legal'] = {
  disclaimer: {
    title: 'Avertissement',
    sections: {
      diary: {
        title: 'Un journal, pas un avis médical',
        body: 'Halflight enregistre le plan et les doses que vous saisissez. Ce n’est pas un dispositif médical. L’app ne pose aucun diagnostic, ne traite rien et ne recommande jamais de substance, de quantité ni de planning. Prenez ces décisions avec votre médecin.',
      },
      estimates: {
        title: 'Les estimations ne sont pas des mesures',
        body: 'Les niveaux proviennent d’une formule simple et d’une demi-vie. Ce ne sont pas des taux sanguins. L’IMC et les courbes de tendance sont aussi des modèles. N’utilisez aucune de ces valeurs pour décider d’une dose.',
      },
      reminders: {
        title: 'Les rappels ne sont pas infaillibles',
        body: 'Un téléphone peut retarder ou masquer une notification, et un téléphone hors ligne ignore ce que vous avez noté ailleurs. Si vous ne savez plus si vous avez injecté une dose, demandez conseil à votre médecin ou à votre pharmacien avant d’en injecter une autre.',
      },
      coach: {
        title: 'Le Coach IA peut se tromper',
        body: 'Il décrit des tendances dans vos données et peut faire des erreurs. Comparez ses réponses aux entrées qu’il cite.',
      },
      adults: {
        title: 'Réservé aux adultes',
        body: 'Halflight s’adresse aux personnes de 18 ans ou plus qui utilisent leurs médicaments légalement. Une substance de la liste n’est pas nécessairement autorisée, sûre ou légale là où vous vivez.',
      },
      emergency: {
        title: 'Si vous ne vous sentez pas bien',
        body: 'Contactez votre médecin. En cas de surdosage possible, ou pour toute urgence, appelez le numéro d’urgence local ou un centre antipoison.',
      },
    },
  },
  privacy: {
    title: 'Confidentialité',
    sections: {
      records: {
        title: 'Ce qui est conservé',
        body: 'Ce que vous saisissez est stocké sous forme chiffrée sur votre téléphone. Ces données sont aussi envoyées par une connexion chiffrée au serveur Halflight, qui en garde une copie pour synchroniser vos appareils. Cette copie n’est pas chiffrée de bout en bout.',
      },
      account: {
        title: 'Votre compte Google',
        body: 'Halflight ne conserve que le numéro de compte fourni par Google, et ne stocke ni votre nom ni votre adresse e-mail.',
      },
      coach: {
        title: 'Le Coach IA',
        body: 'Vos questions et jusqu’à 200 entrées sont envoyées à un fournisseur de modèles, uniquement après votre accord et sans aucun identifiant de compte. Les notes sont exclues, sauf si vous les incluez. Vous pouvez voir ce qui sera envoyé et retirer votre consentement dans Réglages.',
      },
      analytics: {
        title: 'Statistiques d’utilisation',
        body: 'Elles sont désactivées tant que vous ne les activez pas. Elles comptent le nombre d’ouvertures de chaque écran, sans identifiant ni rien de ce que vous avez noté.',
      },
      advertising: {
        title: 'Ni publicité ni vente de données',
        body: 'Halflight ne contient ni publicité ni traceur tiers, et ne vend pas vos données.',
      },
      control: {
        title: 'Export et suppression',
        body: 'Vous pouvez à tout moment exporter toutes vos données ou supprimer votre compte dans Réglages. La suppression efface vos données du serveur et de ce téléphone, puis de vos autres appareils à leur prochaine connexion. Les sauvegardes du serveur les conservent jusqu’à l’expiration de ces sauvegardes.',
      },
    },
  },
  terms: {
    title: 'Conditions',
    sections: {
      use: {
        title: 'Utilisation de Halflight',
        body: 'Vous pouvez utiliser Halflight pour votre suivi personnel si vous avez 18 ans ou plus et utilisez vos médicaments légalement. L’avertissement fait partie des présentes conditions.',
      },
      records: {
        title: 'Vos données vous appartiennent',
        body: 'Vous autorisez Halflight à les stocker et à les traiter dans le seul but de vous fournir l’app. Vous êtes responsable de ce que vous saisissez, et il vous revient de le comparer à votre ordonnance.',
      },
      subscription: {
        title: 'Halflight Pro',
        body: 'Pro est facturé par votre boutique d’applications et se renouvelle tant que vous ne l’y avez pas résilié. Supprimer votre compte ou l’app ne le résilie pas. Les remboursements suivent les règles de la boutique.',
      },
      availability: {
        title: 'Disponibilité',
        body: 'La synchronisation et le Coach IA peuvent être interrompus. Dans la mesure permise par la loi, Halflight est fourni en l’état, sans garantie. Vos droits de consommateur ne sont pas affectés.',
      },
      ending: {
        title: 'Fin de l’utilisation',
        body: 'Vous pouvez cesser d’utiliser l’app à tout moment en supprimant votre compte. Un compte utilisé pour nuire au service ou à autrui peut être fermé.',
      },
    },
  },
};
