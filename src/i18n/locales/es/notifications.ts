import type { Translation } from '@/i18n/translation';

export const notifications: Translation<'notifications'> = {
  morning: {
    body: '{{outfit}}. {{chances}}',
    rain: {
      today: 'Lluvia: {{am}} por la mañana, {{pm}} por la tarde.',
      tomorrow: 'Lluvia para mañana: {{am}} por la mañana, {{pm}} por la tarde.',
    },
    snow: {
      today: 'Nieve: {{am}} por la mañana, {{pm}} por la tarde.',
      tomorrow: 'Nieve para mañana: {{am}} por la mañana, {{pm}} por la tarde.',
    },
  },
  alerts: {
    heat: {
      title: 'Calor hoy: hasta {{value}}',
      body: 'Lleva agua y busca la sombra por la tarde.',
    },
    uv: {
      title: 'Sol fuerte hoy: índice UV {{value}}',
      body: 'Usa protector solar y sombrero, sobre todo al mediodía.',
    },
    wind: {
      title: 'Viento fuerte hoy: hasta {{value}}',
      body: 'Sujeta lo que tengas suelto fuera y ten cuidado en bici.',
    },
    colder: {
      title: 'Mañana hará {{value}} menos',
      body: 'Deja lista esta noche una prenda más de abrigo.',
    },
    warmer: {
      title: 'Mañana hará {{value}} más',
      body: 'Podrás abrigarte menos que hoy.',
    },
  },
  offer: {
    title: 'Entérate antes de salir',
    body: 'Te decimos cada día a las {{time}} si llevar paraguas y qué ponerte.',
    accept: 'Activar',
    decline: 'No, gracias',
    accepted: 'Te avisaremos a las {{time}}. Puedes cambiar la hora en Ajustes.',
  },
  denied: {
    title: 'Las notificaciones están bloqueadas',
    description: 'Permítelas para Skysill en los ajustes del teléfono.',
  },
  settings: {
    title: 'Notificaciones',
    morning: {
      label: 'Aviso de la mañana',
      description: 'Si necesitas paraguas en tu primer lugar',
    },
    time: 'Hora',
    saveTime: 'Guardar',
    preview: 'Vista previa',
    noPreview: 'La vista previa aparecerá cuando se cargue el pronóstico.',
    alertsTitle: 'Alertas del tiempo',
    alertsFooter:
      'Para todos tus lugares, cada una como máximo una vez al día. No llegan alertas entre las {{start}} y las {{end}}.',
    heat: {
      label: 'Calor',
      description: 'Máxima de {{value}} o más',
    },
    uv: {
      label: 'Sol fuerte',
      description: 'Índice UV de {{value}} o más',
    },
    wind: {
      label: 'Viento fuerte',
      description: '{{value}} o más',
    },
    swing: {
      label: 'Cambio de temperatura',
      description: 'Mañana sube o baja {{value}} o más',
    },
  },
};
