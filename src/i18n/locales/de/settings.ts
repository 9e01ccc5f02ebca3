import type { Translation } from '@/i18n/translation';

export const settings: Translation<'settings'> = {
  displayTitle: 'Anzeige',
  temperature: 'Temperatur',
  wind: 'Wind',
  language: 'Sprache',
  theme: 'Design',
  units: {
    celsius: 'Celsius (°C)',
    fahrenheit: 'Fahrenheit (°F)',
    kmh: 'km/h',
    mph: 'mph',
    ms: 'm/s',
  },
  themes: { system: 'Wie das Handy', light: 'Hell', dark: 'Dunkel' },
  dataFooter: 'Skysill hat keine Konten. Deine Orte und Einstellungen bleiben auf diesem Handy.',
  deleteData: {
    label: 'Alle Daten löschen',
    title: 'Alle Daten löschen?',
    description:
      'Das entfernt deine Orte, Prognosen, Einstellungen und Mitteilungen und setzt Widget und Hintergrund zurück. Es lässt sich nicht rückgängig machen. Ein Plus-Abo wird dadurch nicht gekündigt.',
  },
  about: {
    title: 'Über Skysill',
    version: 'Version {{version}}',
    officialWarnings:
      'Halte dich bei gefährlichem Wetter an den amtlichen Wetterdienst und die Behörden.',
    creditsTitle: 'Datenquellen',
    credits: {
      weather: 'Wetterdaten',
      airQuality: 'Luftqualität, über Open-Meteo',
      places: 'Ortsnamen',
      licence: 'Lizenz der Daten',
    },
    modified: 'Skysill rundet diese Daten und fasst sie für seine Empfehlungen zusammen.',
  },
  privacy: {
    title: 'Datenschutz',
    device: {
      title: 'Deine Daten bleiben auf diesem Handy',
      body: 'Skysill hat keine Konten, keine Werbung und keine Nutzungsanalyse. Deine Orte, Prognosen und Einstellungen liegen nur auf diesem Handy.',
    },
    requests: {
      title: 'Was gesendet wird',
      body: 'Für eine Prognose sendet die App eine auf etwa 1 km gerundete Position an den Skysill-Server, für eine Suche den Text und deine Sprache. Der Server gibt beides ohne deine Internetadresse an Open-Meteo weiter und speichert die Antworten bis zu 7 Tage, ohne Bezug zu dir. Deine Internetadresse protokolliert er ohne Position und Text und nutzt sie, um Missbrauch zu begrenzen. Open-Meteo bewahrt seine Protokolle 90 Tage auf.',
    },
    location: {
      title: 'Standort',
      body: 'Wenn du es erlaubst, liest Skysill deinen ungefähren Standort, solange die App geöffnet ist, nie im Hintergrund. Den Ortsnamen liefert der Ortungsdienst deines Handys.',
    },
    purchases: {
      title: 'Käufe',
      body: 'Die Zahlung wickelt dein App-Store ab. Skysill erfährt nur, ob Plus aktiv ist und wann deine Gratis-Vorschau begonnen hat.',
    },
    deletion: {
      title: 'Daten löschen',
      body: '„Alle Daten löschen“ in den Optionen entfernt alles außer dem Datum, an dem deine Gratis-Vorschau begonnen hat.',
    },
  },
};
