import type { Translation } from '@/i18n/translation';

export const search: Translation<'search'> = {
  title: 'Ort hinzufügen',
  placeholder: 'Name der Stadt',
  clear: 'Text löschen',
  saved: 'Gespeichert',
  credit: 'Ortsnamen von GeoNames',
  tooShort: {
    title: 'Finde jede Stadt',
    description: 'Gib den örtlichen Namen oder die internationale Schreibweise ein.',
  },
  tooLong: { title: 'Der Name ist zu lang', description: 'Verwende höchstens {{limit}} Zeichen.' },
  noResults: {
    title: 'Keine Stadt gefunden',
    description: 'Versuche die internationale Schreibweise oder einen größeren Ort in der Nähe.',
  },
  offline: {
    title: 'Keine Verbindung',
    description: 'Die Suche braucht Internet. Prüfe deine Verbindung.',
  },
  server: {
    title: 'Die Suche funktioniert gerade nicht',
    description: 'Das liegt an uns. Versuche es gleich noch einmal.',
  },
  limitReached: {
    title: 'Du hast schon {{limit}} Orte',
    description: 'Lösche einen unter „Orte“, um Platz zu schaffen.',
  },
  location: {
    denied: {
      title: 'Standortzugriff nicht erlaubt',
      description: 'Suche stattdessen nach deiner Stadt.',
    },
    blocked: {
      title: 'Standortzugriff ist aus',
      description: 'Erlaube ihn in den Einstellungen oder suche deine Stadt.',
    },
    servicesOff: {
      title: 'Die Ortung ist ausgeschaltet',
      description: 'Schalte sie ein oder suche deine Stadt.',
    },
    timeout: {
      title: 'Standort nicht gefunden',
      description: 'Versuche es am Fenster erneut oder suche deine Stadt.',
    },
  },
};
