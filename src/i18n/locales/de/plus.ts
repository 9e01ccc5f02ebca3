import type { Translation } from '@/i18n/translation';

export const plus: Translation<'plus'> = {
  name: 'Skysill Plus',
  summary: 'Realistische Szenen, Tagesmix und dein Hintergrund',
  status: {
    free: 'Plus holen',
    preview: 'Gratis-Vorschau',
    plus: 'Plus ist aktiv',
    previewEnded: 'Deine Gratis-Vorschau ist vorbei',
    subscriptionEnded: 'Dein Abo ist beendet',
    unverified: 'Plus ließ sich nicht bestätigen',
  },
  timeLeft: {
    days_one: 'Noch {{count}} Tag',
    days_other: 'Noch {{count}} Tage',
    hours_one: 'Noch {{count}} Stunde',
    hours_other: 'Noch {{count}} Stunden',
    minutes_one: 'Noch {{count}} Minute',
    minutes_other: 'Noch {{count}} Minuten',
  },
  previewStatus: 'Gratis-Vorschau: {{timeLeft}}',
  manage: 'Abo verwalten',
  restore: 'Wiederherstellen',
  restored: 'Plus ist wiederhergestellt.',
  headline: 'Dein Wetter, mit Aussicht',
  benefits: {
    realistic: {
      title: 'Realistische Szenen',
      body: 'Sechs Landschaften im Licht deines Wetters.',
    },
    dailyMix: { title: 'Tagesmix', body: 'Jeden Tag eine andere von zwölf Szenen.' },
    live: { title: 'Live-Hintergrund', body: 'Dein Startbildschirm folgt dem Himmel.' },
    still: { title: 'Hintergrundbilder', body: 'Sichere jede Szene als Standbild.' },
  },
  subscribe: 'Monatlich abonnieren',
  subscribeFor: 'Für {{price}} im Monat abonnieren',
  startPreview: '3 Tage Gratis-Vorschau starten',
  previewTerms: 'Die Vorschau endet von selbst und kostet nichts.',
  renewalTerms: 'Verlängert sich monatlich, bis du im Store kündigst.',
  success: {
    plus: {
      title: 'Willkommen bei Plus',
      body: 'Alle Szenen gehören dir. Danke für deine Unterstützung.',
    },
    preview: {
      title: 'Deine Gratis-Vorschau läuft',
      body: 'Bis zu ihrem Ende gehören dir alle Szenen. Nichts verlängert sich, und du musst nichts kündigen.',
    },
    continue: 'Weiter',
  },
  notices: {
    unreachable: {
      title: 'Store nicht erreichbar',
      body: 'Prüfe deine Verbindung, um den Preis zu sehen.',
    },
    pending: {
      title: 'Zahlung steht noch aus',
      body: 'Plus startet, sobald der Store sie bestätigt.',
    },
    previewUsed: {
      title: 'Vorschau schon genutzt',
      body: 'Die Gratis-Vorschau gibt es nur einmal.',
    },
    nothingToRestore: {
      title: 'Nichts wiederherzustellen',
      body: 'Dieses Store-Konto hat kein aktives Plus-Abo.',
    },
    purchaseFailed: {
      title: 'Das hat nicht geklappt',
      body: 'Versuch es noch einmal. Wurde etwas abgebucht, wähle Wiederherstellen.',
    },
    restoreFailed: {
      title: 'Nicht wiederhergestellt',
      body: 'Der Store antwortet nicht. Prüfe deine Verbindung und versuch es noch einmal.',
    },
  },
  prompt: {
    story: 'Du siehst wieder Bilderbuch-Szenen.',
    staticWallpaper: 'Ohne Plus ist dein Hintergrund ein Standbild.',
    unverified: 'Geh online, damit der Store es bestätigen kann.',
    action: 'Zu Plus',
  },
  terms: {
    title: 'Nutzungsbedingungen',
    link: 'Bedingungen',
    use: {
      title: 'Skysill nutzen',
      body: 'Skysill hilft bei der Alltagsplanung und ist kein Warndienst für Notfälle. Prognosen können falsch sein. Die Szenen sind für den privaten Gebrauch auf deinen eigenen Geräten bestimmt.',
    },
    subscription: {
      title: 'Das Abo',
      body: 'Plus kostet den vor dem Kauf angezeigten Monatspreis, der über dein App-Store-Konto abgerechnet wird. Es verlängert sich jeden Monat, wenn du nicht mindestens 24 Stunden vor Ablauf kündigst. Du kannst jederzeit in den Abo-Einstellungen deines App-Stores kündigen und behältst Plus bis zum Ende des bezahlten Monats.',
    },
    preview: {
      title: 'Die Gratis-Vorschau',
      body: 'Die Vorschau schaltet Plus für 72 Stunden frei und lässt sich einmal starten. Sie verlängert sich nie und wird nie zu einem Abo.',
    },
    ending: {
      title: 'Wenn Plus endet',
      body: 'Deine Szene wechselt zurück zu Bilderbuch, und ein Live-Hintergrund wird zum Standbild. Prognosen, Tipps, Mitteilungen und das Widget bleiben gratis. Ist der Store nicht erreichbar, gilt ein Abo drei Tage weiter.',
    },
    refunds: {
      title: 'Erstattungen',
      body: 'Zahlungen und Erstattungen wickelt dein App-Store nach seinen eigenen Bedingungen ab, die ebenfalls gelten. Das Löschen der App oder ihrer Daten kündigt kein Abo.',
    },
  },
};
