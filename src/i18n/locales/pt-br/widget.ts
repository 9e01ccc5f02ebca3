import type { Translation } from '@/i18n/translation';

export const widget: Translation<'widget'> = {
  am: 'Manhã',
  pm: 'Tarde',
  tomorrowAm: '{{weekday}} manhã',
  tomorrowPm: '{{weekday}} tarde',
  stale: 'Antiga',
  noPlace: {
    headline: 'Adicione um local',
    detail: 'Toque para escolher o primeiro',
  },
  noForecast: {
    headline: 'Ainda sem previsão',
    detail: 'Toque para carregar',
  },
  expired: {
    headline: 'Hora de atualizar',
    detail: 'Toque para ver a nova previsão',
  },
  settings: {
    title: 'Widget',
    place: 'Local do widget',
    footer: 'Para adicionar, toque e segure a tela inicial e procure o Skysill entre os widgets.',
  },
  spoken: {
    message: '{{title}}. {{headline}}. {{detail}}.',
    conditions: '{{place}}, {{temperature}}, {{condition}}. {{headline}}. {{reason}}.',
    rainToday: 'Chance de chuva: {{am}} de manhã, {{pm}} à tarde.',
    rainTomorrow: 'Chance de chuva amanhã: {{am}} de manhã, {{pm}} à tarde.',
    stale: 'Esta previsão tem mais de um dia.',
  },
};
