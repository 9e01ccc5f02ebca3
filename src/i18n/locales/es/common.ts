import type { Translation } from '@/i18n/translation';

export const common: Translation<'common'> = {
  tabs: {
    today: 'Hoy',
    forecast: 'Pronóstico',
    places: 'Lugares',
    wallpaper: 'Fondo',
    settings: 'Ajustes',
  },
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  loading: 'Cargando',
  now: 'Ahora',
  tryAgain: 'Reintentar',
  openSettings: 'Abrir ajustes',
  useMyLocation: 'Usar mi ubicación',
  locating: 'Buscando tu ubicación',
  saveFailed: 'No se pudo guardar. Libera espacio e inténtalo de nuevo.',
  planningNotice: 'Para planear el día; no es un servicio de alertas de emergencia.',
  providerCredit: 'Datos del tiempo de Open-Meteo.com',
  failure: {
    title: 'Algo salió mal',
    description: 'Tus lugares y ajustes no han cambiado.',
  },
};
