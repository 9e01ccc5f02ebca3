import type { Translation } from '@/i18n/translation';

export const forecast: Translation<'forecast'> = {
  sections: {
    hours: '48 horas',
    days: '7 días',
  },
  columns: {
    am: 'Mañana',
    pm: 'Tarde',
  },
  today: 'Hoy',
  updated: 'Actualizado a las {{time}}',
  updatedOn: 'Actualizado el {{date}}, {{time}}',
  refresh: 'Actualizar',
  hourLabel:
    '{{time}}: {{condition}}, {{temperature}}, {{chance}} de probabilidad de lluvia, viento de {{wind}}',
  dayLabel:
    '{{date}}. Por la mañana: {{amCondition}}, {{amChance}} de probabilidad de lluvia. Por la tarde: {{pmCondition}}, {{pmChance}} de probabilidad de lluvia. Mínima de {{low}}, máxima de {{high}}.',
  dayHint: 'Toca un día para ver amanecer, atardecer, UV y viento.',
  details: {
    daylight: 'Luz del día',
    sunrise: 'Amanecer',
    sunset: 'Atardecer',
    uv: 'UV máximo',
    wind: 'Viento máximo',
  },
  banner: {
    offline: 'No tienes conexión',
    server: 'No se puede actualizar ahora',
    stale: 'Pronóstico desactualizado',
    offlineStale: 'Sin conexión y desactualizado',
  },
  unavailable: {
    title: 'Sin conexión. Inténtalo de nuevo',
    offline: 'El pronóstico aparecerá en cuanto vuelva la conexión.',
    server: 'El servicio del tiempo no responde. Debería volver pronto.',
  },
  expired: {
    title: 'Este pronóstico ya terminó',
    description: 'Actualiza para ver los próximos días.',
  },
};
