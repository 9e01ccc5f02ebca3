import type { Translation } from '@/i18n/translation';

export const widget: Translation<'widget'> = {
  am: 'Mañana',
  pm: 'Tarde',
  tomorrowAm: '{{weekday}} mañana',
  tomorrowPm: '{{weekday}} tarde',
  stale: 'Antiguo',
  noPlace: {
    headline: 'Añade un lugar',
    detail: 'Toca para elegir el primero',
  },
  noForecast: {
    headline: 'Aún sin pronóstico',
    detail: 'Toca para cargarlo',
  },
  expired: {
    headline: 'Hay que actualizar',
    detail: 'Toca para ver el pronóstico',
  },
  settings: {
    title: 'Widget',
    place: 'Lugar del widget',
    footer:
      'Para añadirlo, mantén pulsada la pantalla de inicio y busca Skysill entre los widgets.',
  },
  spoken: {
    message: '{{title}}. {{headline}}. {{detail}}.',
    conditions: '{{place}}, {{temperature}}, {{condition}}. {{headline}}. {{reason}}.',
    rainToday: 'Probabilidad de lluvia: {{am}} por la mañana, {{pm}} por la tarde.',
    rainTomorrow: 'Probabilidad de lluvia para mañana: {{am}} por la mañana, {{pm}} por la tarde.',
    stale: 'Este pronóstico tiene más de un día.',
  },
};
