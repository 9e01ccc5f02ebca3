import type { Translation } from '@/i18n/translation';

export const notifications: Translation<'notifications'> = {
  morning: {
    body: '{{outfit}}. {{chances}}',
    rain: {
      today: 'Chuva: {{am}} de manhã, {{pm}} à tarde.',
      tomorrow: 'Chuva amanhã: {{am}} de manhã, {{pm}} à tarde.',
    },
    snow: {
      today: 'Neve: {{am}} de manhã, {{pm}} à tarde.',
      tomorrow: 'Neve amanhã: {{am}} de manhã, {{pm}} à tarde.',
    },
  },
  alerts: {
    heat: {
      title: 'Calor hoje: até {{value}}',
      body: 'Leve água e fique na sombra à tarde.',
    },
    uv: {
      title: 'Sol forte hoje: índice UV {{value}}',
      body: 'Use protetor solar e chapéu, principalmente perto do meio-dia.',
    },
    wind: {
      title: 'Vento forte hoje: até {{value}}',
      body: 'Prenda objetos soltos lá fora e tenha cuidado de bicicleta.',
    },
    colder: {
      title: 'Amanhã esfria {{value}}',
      body: 'Já separe um agasalho a mais hoje à noite.',
    },
    warmer: {
      title: 'Amanhã esquenta {{value}}',
      body: 'Dá para usar menos roupa que hoje.',
    },
  },
  offer: {
    title: 'Saiba antes de sair',
    body: 'Todo dia às {{time}}, saiba o que vestir e se precisa de guarda-chuva.',
    accept: 'Ativar',
    decline: 'Agora não',
    accepted: 'Avisaremos às {{time}}. Você pode mudar o horário em Ajustes.',
  },
  denied: {
    title: 'As notificações estão bloqueadas',
    description: 'Permita as do Skysill nos ajustes do celular.',
  },
  settings: {
    title: 'Notificações',
    morning: {
      label: 'Aviso da manhã',
      description: 'Se precisa de guarda-chuva no seu primeiro local',
    },
    time: 'Horário',
    saveTime: 'Salvar',
    preview: 'Prévia',
    noPreview: 'A prévia aparece quando a previsão carregar.',
    alertsTitle: 'Alertas do tempo',
    alertsFooter:
      'Para todos os seus locais, cada um no máximo uma vez por dia. Nenhum alerta chega das {{start}} às {{end}}.',
    heat: {
      label: 'Calor',
      description: 'Máxima de {{value}} ou mais',
    },
    uv: {
      label: 'Sol forte',
      description: 'Índice UV de {{value}} ou mais',
    },
    wind: {
      label: 'Vento forte',
      description: '{{value}} ou mais',
    },
    swing: {
      label: 'Mudança de temperatura',
      description: 'Amanhã sobe ou cai {{value}} ou mais',
    },
  },
};
