import type { Translation } from '@/i18n/translation';

export const settings: Translation<'settings'> = {
  displayTitle: 'Pantalla',
  temperature: 'Temperatura',
  wind: 'Viento',
  language: 'Idioma',
  theme: 'Tema',
  units: {
    celsius: 'Celsius (°C)',
    fahrenheit: 'Fahrenheit (°F)',
    kmh: 'km/h',
    mph: 'mph',
    ms: 'm/s',
  },
  themes: {
    system: 'Como el teléfono',
    light: 'Claro',
    dark: 'Oscuro',
  },
  dataFooter: 'Skysill no usa cuentas. Tus lugares y ajustes se quedan en este teléfono.',
  deleteData: {
    label: 'Eliminar todos los datos',
    title: '¿Eliminar todos los datos?',
    description:
      'Se eliminarán tus lugares, pronósticos, ajustes y notificaciones, y se restablecerán el widget y el fondo de pantalla. No se puede deshacer. No cancela la suscripción a Plus.',
  },
  about: {
    title: 'Acerca de Skysill',
    version: 'Versión {{version}}',
    officialWarnings:
      'Con tiempo peligroso, sigue las indicaciones del servicio meteorológico nacional y de las autoridades locales.',
    creditsTitle: 'Fuentes de datos',
    credits: {
      weather: 'Datos del tiempo',
      airQuality: 'Calidad del aire, a través de Open-Meteo',
      places: 'Nombres de lugares',
      licence: 'Licencia de los datos',
    },
    modified: 'Skysill redondea y resume estos datos para dar sus recomendaciones.',
  },
  privacy: {
    title: 'Privacidad',
    device: {
      title: 'Tus datos se quedan en este teléfono',
      body: 'Skysill no tiene cuentas, publicidad ni analítica. Tus lugares, pronósticos y ajustes se guardan solo en este teléfono.',
    },
    requests: {
      title: 'Qué se envía',
      body: 'Para un pronóstico, la app envía al servidor de Skysill una posición redondeada a 1\u00a0km aproximadamente. Para una búsqueda, envía el texto y tu idioma. El servidor los pasa a Open-Meteo sin tu dirección IP y guarda las respuestas hasta 7 días, sin vincularlas a ti. Registra tu dirección IP, sin la posición ni el texto, y la usa para limitar abusos. Open-Meteo conserva sus registros de solicitudes durante 90 días.',
    },
    location: {
      title: 'Ubicación',
      body: 'Si lo permites, Skysill lee tu ubicación aproximada mientras la app está abierta, nunca en segundo plano. El nombre del lugar lo da el servicio de ubicación de tu teléfono.',
    },
    purchases: {
      title: 'Compras',
      body: 'Tu tienda de apps gestiona el pago. Skysill solo sabe si Plus está activo y cuándo empezó tu prueba gratis.',
    },
    deletion: {
      title: 'Eliminar tus datos',
      body: '«Eliminar todos los datos», en Ajustes, borra todo salvo la fecha en que empezó tu prueba gratis.',
    },
  },
};
