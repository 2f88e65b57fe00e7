import type { Catalog } from '../catalog';

export const levels: Catalog['levels'] = {
  title: 'Spiegel',
  estimateLabel: 'Schätzung, keine Messung',
  currentAmount: 'Geschätzte Menge im Körper, jetzt',
  estimatedAmount: '{{value}} {{unit}}',
  dosesInUnit: 'Dosen in {{unit}}',
  span: { label: 'Zeitraum des Diagramms', full: '45 Tage', week: '7 Tage' },
  legend: {
    logged: 'Eingetragene Dosen',
    decay: 'Ohne weitere Dosen',
    projected: 'Mit geplanten Dosen',
  },
  chartSummary:
    'Diagramm der geschätzten Menge von {{compound}} im Körper ({{dates}}). Die Schätzung ergibt {{current}} für jetzt und höchstens {{peak}} für die Zeit davor.',
  separateUnits:
    'Deine Dosen sind in {{units}} angegeben, was sich nicht umrechnen lässt. Jedes Diagramm zählt nur die Dosen in seiner Einheit, keines zeigt also die Gesamtmenge.',
  conflict:
    'Dieser Plan wurde auf zwei Geräten geändert. Seine geplanten Dosen sind daher nicht berücksichtigt. Den richtigen Plan kannst du unter „Start“ wählen.',
  noCompounds: {
    title: 'Noch keine Schätzung',
    message:
      'Erstelle einen Plan oder trage eine Dosis ein, um zu sehen, wie sich die geschätzte Menge im Körper entwickelt.',
    createProtocol: 'Plan erstellen',
  },
  noDoses: {
    title: 'Keine Dosis in letzter Zeit',
    message:
      'Hier erscheint eine Schätzung, sobald eine Dosis {{compound}} eingetragen ist oder ansteht.',
  },
  logDose: 'Dosis eintragen',
  noHalfLife: {
    title: 'Gib Halbwertszeit und Quelle an, um eine Schätzung zu sehen',
    message:
      'Halflight kennt keine Halbwertszeit für {{compound}}. Vielleicht findest du sie im Beipackzettel oder erfährst sie in deiner Apotheke.',
    action: 'Halbwertszeit angeben',
  },
  halfLife: {
    title: 'Halbwertszeit',
    value: 'Halbwertszeit: {{duration}}',
    userSource: 'Deine Quelle: {{source}}',
    edit: 'Halbwertszeit ändern',
    explanation:
      'Die Zeit, in der sich die Menge im Körper halbiert. Sie wirkt sich nur auf deine geschätzten Spiegel aus, nie auf deinen Zeitplan oder deine Einträge.',
    bundled: 'Hinterlegter Wert: {{duration}}',
    reset: 'Hinterlegten Wert nutzen',
    save: 'Halbwertszeit speichern',
    saved: 'Halbwertszeit gespeichert',
  },
  method: {
    title: 'So wird geschätzt',
    description: 'Ein einfaches Modell deiner eingetragenen Dosen',
    modelTitle: 'Das Modell',
    model:
      'Jede eingetragene Dosis zählt ab dem Zeitpunkt der Injektion voll und halbiert sich dann mit jeder Halbwertszeit. Die Schätzung addiert, was von allen Dosen übrig ist.',
    formulaTitle: 'Was von einer Dosis übrig ist',
    formula: 'Menge × 0,5 ^ (vergangene Zeit / Halbwertszeit)',
    linesTitle: 'Die Linien',
    lines: {
      logged: 'Bis jetzt, aus allen eingetragenen Dosen, auch denen vor Beginn des Diagramms.',
      decay: 'So sinkt die Schätzung ab jetzt, wenn nichts mehr eingetragen wird.',
      projected:
        'Rechnet die künftigen Dosen deines eigenen Plans hinzu. Überfällige und ausgelassene Dosen zählen nicht mit.',
    },
    limitsTitle: 'Die Grenzen',
    limits: {
      absorption: {
        title: 'Die Aufnahme wird nicht berücksichtigt',
        message:
          'Der Körper nimmt eine Injektion erst nach und nach auf. Der Höchstwert der Schätzung liegt daher früher und höher als in deinem Körper.',
      },
      variation: {
        title: 'Halbwertszeiten sind Mittelwerte',
        message: 'Deine kann je nach Körper, Gesundheit und verwendetem Produkt abweichen.',
      },
      measurement: {
        title: 'Die Schätzung ist kein Blutspiegel',
        message:
          'Sie ist eine Menge in der Einheit deiner Dosen und sagt nichts über Wirkung oder Sicherheit aus.',
      },
      units: {
        title: 'Nur mg und µg werden addiert',
        message:
          'Dosen in I.E., ml oder Einheiten erhalten jeweils ein eigenes Diagramm. Eine Dosis in ml oder Einheiten zählt mit ihrem mg-Wert, wenn du ihn angegeben hast.',
      },
    },
    warning:
      'Entscheide nicht anhand dieser Schätzung, wann oder wie viel du spritzt. Besprich deine Behandlung mit deiner Ärztin oder deinem Arzt.',
  },
};
