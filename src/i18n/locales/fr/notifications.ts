import type { Translation } from '@/i18n/translation';

export const notifications: Translation<'notifications'> = {
  morning: {
    body: '{{outfit}}. {{chances}}',
    rain: {
      today: 'Pluie\u00a0: {{am}} le matin, {{pm}} l’après-midi.',
      tomorrow: 'Pluie demain\u00a0: {{am}} le matin, {{pm}} l’après-midi.',
    },
    snow: {
      today: 'Neige\u00a0: {{am}} le matin, {{pm}} l’après-midi.',
      tomorrow: 'Neige demain\u00a0: {{am}} le matin, {{pm}} l’après-midi.',
    },
  },
  alerts: {
    heat: {
      title: 'Chaleur aujourd’hui\u00a0: jusqu’à {{value}}',
      body: 'Emportez de l’eau et restez à l’ombre l’après-midi.',
    },
    uv: {
      title: 'Soleil fort aujourd’hui\u00a0: indice UV {{value}}',
      body: 'Mettez de la crème solaire et un chapeau, surtout à la mi-journée.',
    },
    wind: {
      title: 'Vent fort aujourd’hui\u00a0: jusqu’à {{value}}',
      body: 'Attachez ce qui peut s’envoler et soyez prudent à vélo.',
    },
    colder: {
      title: '{{value}} de moins demain',
      body: 'Préparez une couche de plus dès ce soir.',
    },
    warmer: {
      title: '{{value}} de plus demain',
      body: 'Prévoyez une couche de moins qu’aujourd’hui.',
    },
  },
  offer: {
    title: 'L’essentiel avant de sortir',
    body: 'Chaque jour à {{time}}, recevez le conseil parapluie et la tenue du jour.',
    accept: 'Activer',
    decline: 'Non merci',
    accepted: 'Rendez-vous à {{time}}. L’heure se modifie dans Réglages.',
  },
  denied: {
    title: 'Les notifications sont bloquées',
    description: 'Autorisez-les pour Skysill dans les réglages du téléphone.',
  },
  settings: {
    title: 'Notifications',
    morning: {
      label: 'Notification du matin',
      description: 'Le conseil parapluie pour votre premier lieu',
    },
    time: 'Heure',
    saveTime: 'Enregistrer',
    preview: 'Aperçu',
    noPreview: 'L’aperçu s’affichera une fois les prévisions chargées.',
    alertsTitle: 'Alertes météo',
    alertsFooter:
      'Pour tous vos lieux, chacune une fois par jour au plus. Aucune alerte entre {{start}} et {{end}}.',
    heat: {
      label: 'Chaleur',
      description: 'Maximale de {{value}} ou plus',
    },
    uv: {
      label: 'Soleil fort',
      description: 'Indice UV de {{value}} ou plus',
    },
    wind: {
      label: 'Vent fort',
      description: '{{value}} ou plus',
    },
    swing: {
      label: 'Écart de température',
      description: 'Au moins {{value}} de plus ou de moins demain',
    },
  },
};
