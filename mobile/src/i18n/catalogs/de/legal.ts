import type { Catalog } from '../catalog';

export const legal: Catalog['legal'] = {
  disclaimer: {
    title: 'Wichtige Hinweise',
    sections: {
      diary: {
        title: 'Ein Tagebuch, kein medizinischer Rat',
        body: 'Halflight hält den Plan und die Dosen fest, die du eingibst. Die App ist kein Medizinprodukt. Sie stellt keine Diagnosen, behandelt nichts und empfiehlt nie einen Wirkstoff, eine Menge oder einen Zeitplan. Triff diese Entscheidungen mit deiner Ärztin oder deinem Arzt.',
      },
      estimates: {
        title: 'Schätzungen sind keine Messungen',
        body: 'Die Spiegel ergeben sich aus einer einfachen Formel und einer Halbwertszeit. Sie sind keine Blutspiegel. Auch BMI und Trendlinien sind Modelle. Nutze nichts davon, um über eine Dosis zu entscheiden.',
      },
      reminders: {
        title: 'Erinnerungen können ausbleiben',
        body: 'Ein Gerät kann eine Benachrichtigung verzögern oder ausblenden, und offline weiß es nicht, was du anderswo eingetragen hast. Wenn du unsicher bist, ob du eine Dosis gespritzt hast, frag deine Ärztin, deinen Arzt oder in deiner Apotheke, bevor du eine weitere spritzt.',
      },
      coach: {
        title: 'Der KI-Coach kann sich irren',
        body: 'Er beschreibt Muster in deinen Einträgen und kann Fehler machen. Prüfe seine Antworten anhand der Einträge, die er nennt.',
      },
      adults: {
        title: 'Für Erwachsene',
        body: 'Halflight ist für Menschen ab 18 Jahren, die ihre Medikamente rechtmäßig anwenden. Ein Wirkstoff in der Liste ist nicht unbedingt sicher oder an deinem Wohnort zugelassen oder legal.',
      },
      emergency: {
        title: 'Wenn es dir nicht gut geht',
        body: 'Wende dich an deine Ärztin oder deinen Arzt. Wenn du möglicherweise zu viel gespritzt hast oder ein anderer Notfall vorliegt, ruf den örtlichen Notruf oder den Giftnotruf an.',
      },
    },
  },
  privacy: {
    title: 'Datenschutz',
    sections: {
      records: {
        title: 'Was gespeichert wird',
        body: 'Deine Eingaben werden verschlüsselt auf deinem Gerät gespeichert. Außerdem gehen sie über eine verschlüsselte Verbindung an den Halflight-Server, der eine Kopie aufbewahrt, damit deine Geräte synchron bleiben. Diese Kopie ist nicht Ende-zu-Ende-verschlüsselt.',
      },
      account: {
        title: 'Dein Google-Konto',
        body: 'Halflight speichert nur die Kontokennung, die Google übermittelt. Dein Name und deine E-Mail-Adresse werden nicht gespeichert.',
      },
      coach: {
        title: 'Der KI-Coach',
        body: 'Erst nach deiner Einwilligung gehen deine Fragen und bis zu 200 Einträge an einen KI-Anbieter, ohne jede Kontokennung. Notizen werden nur gesendet, wenn du das einschaltest. Du kannst ansehen, was gesendet wird, und deine Einwilligung in den Einstellungen widerrufen.',
      },
      analytics: {
        title: 'Nutzungsstatistik',
        body: 'Sie ist aus, solange du sie nicht einschaltest. Sie zählt, wie oft jede Ansicht geöffnet wird, ohne Kennung und ohne deine Einträge.',
      },
      advertising: {
        title: 'Keine Werbung, kein Datenverkauf',
        body: 'Halflight enthält weder Werbung noch Tracker von Dritten und verkauft deine Daten nicht.',
      },
      control: {
        title: 'Export und Löschung',
        body: 'In den Einstellungen kannst du jederzeit alle Einträge exportieren oder dein Konto löschen. Beim Löschen werden deine Einträge vom Server und von diesem Gerät entfernt, von deinen anderen Geräten bei deren nächster Verbindung. In Server-Backups bleiben sie erhalten, bis diese Backups ablaufen.',
      },
    },
  },
  terms: {
    title: 'Bedingungen',
    sections: {
      use: {
        title: 'Halflight nutzen',
        body: 'Du darfst Halflight für deine eigenen Einträge nutzen, wenn du mindestens 18 Jahre alt bist und deine Medikamente rechtmäßig anwendest. Der Text „Wichtige Hinweise“ ist Teil dieser Bedingungen.',
      },
      records: {
        title: 'Deine Einträge gehören dir',
        body: 'Du erlaubst Halflight, sie ausschließlich zu dem Zweck zu speichern und zu verarbeiten, dir die App bereitzustellen. Du bist für deine Eingaben verantwortlich und dafür, sie mit deinem Rezept abzugleichen.',
      },
      subscription: {
        title: 'Halflight Pro',
        body: 'Pro wird über deinen App-Store abgerechnet und verlängert sich, bis du es dort kündigst. Das Löschen deines Kontos oder der App ist keine Kündigung. Für Erstattungen gelten die Regeln des Stores.',
      },
      availability: {
        title: 'Verfügbarkeit',
        body: 'Synchronisierung und KI-Coach können zeitweise ausfallen. Soweit gesetzlich zulässig, wird Halflight im vorliegenden Zustand und ohne Gewährleistung bereitgestellt. Deine Verbraucherrechte bleiben unberührt.',
      },
      ending: {
        title: 'Beendigung',
        body: 'Du kannst die Nutzung jederzeit beenden, indem du dein Konto löschst. Ein Konto, mit dem der Dienst oder andere Menschen geschädigt werden, kann geschlossen werden.',
      },
    },
  },
};
