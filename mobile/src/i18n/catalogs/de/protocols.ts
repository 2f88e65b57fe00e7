import type { Catalog } from '../catalog';

export const protocols: Catalog['protocols'] = {
  list: {
    title: 'Pläne',
    new: 'Neu',
    newLabel: 'Neuer Plan',
    inactiveTitle: 'Pausiert und beendet',
    pausedSince: 'Pausiert seit {{date}}',
    endedOn: 'Beendet am {{date}}',
    compoundCount_one: '{{count}} Wirkstoff',
    compoundCount_other: '{{count}} Wirkstoffe',
  },
  status: { active: 'Aktiv', paused: 'Pausiert', ended: 'Beendet', complete: 'Abgeschlossen' },
  detail: {
    edit: 'Plan bearbeiten',
    reminderOff: 'Erinnerung aus',
    reminderAtTime: 'Erinnerung zur geplanten Zeit',
    reminderBefore: 'Erinnerung {{duration}} vorher',
    stageLabel: 'Phase {{number}}',
    finishedStageLabel: 'Phase {{number}}, abgeschlossen',
    repeats: 'Beginnt danach von vorn',
    nextDoses_one: 'Nächste Dosis',
    nextDoses_other: 'Nächste {{count}} Dosen',
    doses: 'Dosen',
    history: 'Verlauf',
    stageNotStarted: 'Nicht begonnen',
    stageStarts: 'Phase {{number}} beginnt',
  },
  empty: {
    paused: {
      title: 'Keine Dosen während der Pause',
      message:
        'Erinnerungen sind aus, und nichts zählt als verpasst. Wenn du den Plan fortsetzt, geht es in deinen Phasen dort weiter, wo du pausiert hast.',
    },
    ended: {
      title: 'Dieser Plan ist beendet',
      message: 'Die bisherigen Dosen bleiben im Kalender und im Verlauf.',
    },
    active: {
      title: 'Dieser Plan ist abgeschlossen',
      message:
        'In der letzten Phase steht keine Dosis mehr an. Falls dein Plan weitergeht, bearbeite ihn und füge eine Phase hinzu.',
    },
  },
  pause: {
    action: 'Pausieren',
    title: 'Diesen Plan pausieren?',
    message:
      'Noch nicht fällige Dosen werden zurückgestellt, bis du den Plan fortsetzt. Du wirst nicht an sie erinnert, und sie zählen nicht als verpasst.',
    previewTitle: '{{name}}, wenn du nicht pausierst',
    confirm: 'Plan pausieren',
    done: 'Plan pausiert',
  },
  resume: {
    action: 'Fortsetzen',
    title: 'Diesen Plan fortsetzen?',
    message:
      'Deine Phasen gehen dort weiter, wo du pausiert hast, mit den von dir eingegebenen Mengen. Prüfe, ob das noch dein Plan ist.',
    confirm: 'Plan fortsetzen',
    done: 'Plan fortgesetzt',
  },
  end: {
    action: 'Beenden',
    title: 'Diesen Plan beenden?',
    message:
      'Seine Dosen und Erinnerungen enden dauerhaft, und er lässt sich nicht fortsetzen. Die bisherigen Dosen bleiben im Kalender und im Verlauf.',
    confirm: 'Plan beenden',
    done: 'Plan beendet',
  },
  delete: {
    title: 'Diesen Plan löschen?',
    message:
      'Sein Zeitplan, seine Erinnerungen sowie verpasste und ausgelassene Dosen werden entfernt. Eingetragene Dosen bleiben im Verlauf.',
    confirm: 'Plan löschen',
    done: 'Plan gelöscht',
  },
  move: {
    title: 'Dosis verschieben',
    dueOn: 'Geplant: {{dateTime}}',
    newDate: 'Neues Datum',
    earlier: 'Einen Tag früher',
    later: 'Einen Tag später',
    hint: 'Alle späteren Dosen und Phasen verschieben sich um ebenso viele Tage.',
    dateRequired: 'Wähle ein anderes Datum.',
    dateRange: 'Wähle ein Datum vom {{startDate}} bis zum {{endDate}} aus.',
    submit: 'Dosen verschieben',
    done: 'Dosen verschoben',
    unavailableTitle: 'Diese Dosis lässt sich nicht verschieben',
    unavailableMessage:
      'Verschieben kannst du die nächste offene Dosis eines Zeitplans mit festem Abstand in Tagen, wenn sie die erste des Tages ist. Für andere Änderungen bearbeite den Plan.',
  },
  changeAmount: {
    title: 'Menge ändern',
    current: '{{amount}} geplant für {{date}}',
    newAmount: 'Neue Menge',
    hint: 'Gilt in dieser Phase ab dieser Dosis. Frühere Dosen bleiben unverändert.',
    submit: 'Menge speichern',
    done: 'Menge geändert',
    unavailableTitle: 'Ab dieser Dosis lässt sich die Menge nicht ändern',
    unavailableMessage: 'Wähle deine nächste offene Dosis oder bearbeite die Phasen des Plans.',
  },
  openProtocol: 'Plan öffnen',
  currentTitle: 'Bisher geplant',
  previewTitle: 'Nach der Änderung',
  conflict: {
    title: 'Welcher Zeitplan für {{compound}} stimmt?',
    message:
      '„{{protocol}}“ wurde auf mehreren Geräten geändert. Bis du wählst, wird keine Menge vorausgefüllt.',
    version: 'Gespeichert: {{dateTime}}',
    nextDose: 'Nächste Dosis: {{amount}} · {{dateTime}}',
    removed: 'Aus dem Plan entfernt',
    choiceRequired: 'Wähle einen Zeitplan.',
    confirm: 'Zeitplan übernehmen',
    done: 'Zeitplan bestätigt',
    blockedTitle: 'Wähle zuerst einen Zeitplan',
    blockedMessage:
      'Dieser Plan wurde auf mehreren Geräten geändert. Wähle den richtigen Zeitplan, bevor du den Plan erneut änderst.',
  },
};
