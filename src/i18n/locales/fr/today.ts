import type { Translation } from '@/i18n/translation';

export const today: Translation<'today'> = {
  temperatureSummary: 'Ressenti {{feelsLike}} · {{low}} à {{high}}',
  explainHint: 'Affiche les raisons, heure par heure',
  airQuality: 'Qualité de l’air\u00a0: {{band}}',
  tip: 'Astuce du jour',
  tiles: {
    today: {
      am: 'Matin',
      pm: 'Après-midi',
    },
    tomorrow: {
      am: 'Demain matin',
      pm: 'Demain apr.-m.',
    },
    label: '{{title}}\u00a0: {{condition}}, {{chance}} de risque de pluie',
    passedLabel: '{{title}}, déjà passé\u00a0: {{condition}}, {{chance}} de risque de pluie',
  },
  explanation: {
    title: 'Pourquoi ce conseil',
    hours: 'Heure par heure',
    tomorrow: 'Demain',
    rule: 'Comment Skysill décide',
    decidingHour: 'L’heure décisive',
    hourLabel: '{{time}}\u00a0: {{condition}}, risque de {{chance}}, {{amount}}',
  },
};
