import type { Translation } from '@/i18n/translation';

export const forecast: Translation<'forecast'> = {
  sections: {
    hours: '48 horas',
    days: '7 dias',
  },
  columns: {
    am: 'Manhã',
    pm: 'Tarde',
  },
  today: 'Hoje',
  updated: 'Atualizado às {{time}}',
  updatedOn: 'Atualizado em {{date}}, {{time}}',
  refresh: 'Atualizar',
  hourLabel:
    '{{time}}: {{condition}}, {{temperature}}, {{chance}} de chance de chuva, vento de {{wind}}',
  dayLabel:
    '{{date}}. Manhã: {{amCondition}}, {{amChance}} de chance de chuva. Tarde: {{pmCondition}}, {{pmChance}} de chance de chuva. Mínima de {{low}}, máxima de {{high}}.',
  dayHint: 'Toque em um dia para ver nascer e pôr do sol, UV e vento.',
  details: {
    daylight: 'Luz do dia',
    sunrise: 'Nascer do sol',
    sunset: 'Pôr do sol',
    uv: 'UV máximo',
    wind: 'Vento máximo',
  },
  banner: {
    offline: 'Você está sem conexão',
    server: 'Não é possível atualizar agora',
    stale: 'Previsão desatualizada',
    offlineStale: 'Sem conexão e desatualizada',
  },
  unavailable: {
    title: 'Sem conexão. Tente de novo',
    offline: 'A previsão vai aparecer assim que a conexão voltar.',
    server: 'O serviço de previsão não responde. Deve voltar em breve.',
  },
  expired: {
    title: 'Esta previsão chegou ao fim',
    description: 'Atualize para ver os próximos dias.',
  },
};
