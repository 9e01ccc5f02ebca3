import type { Translation } from '@/i18n/translation';

export const wallpaper: Translation<'wallpaper'> = {
  previewLabel: 'Vista previa del fondo. {{text}}',
  previewHint: 'Abre la pantalla completa',
  fullScreen: 'Pantalla completa',
  timeLabel: 'Momento de las próximas 24 horas',
  style: 'Estilo',
  styles: {
    story: 'Cuento',
    realistic: 'Realista',
    dailyMix: 'Mix diario',
  },
  lockedLabel: '{{label}}, requiere Plus',
  scene: 'Escena',
  dailyMixNote: 'Cambia a medianoche',
  dayLabel: '{{date}}: {{scene}}',
  textPosition: 'Posición del texto',
  positions: {
    top: 'Arriba',
    center: 'Centro',
    bottom: 'Abajo',
  },
  place: 'Lugar del fondo',
  placeLabel: 'Lugar del fondo: {{place}}',
  noForecast: 'La vista previa muestra la hora del día, sin datos del tiempo.',
  set: 'Usar como fondo animado',
  setFailed: 'No se pudo aplicar el fondo. Puede que este teléfono no admita fondos animados.',
  active: {
    title: 'Skysill es tu fondo de pantalla',
    body: 'Los cambios se aplican al instante.',
  },
  save: 'Guardar como imagen',
  saveFailed: 'No se pudo guardar la imagen. Inténtalo de nuevo.',
  stillNote:
    'Las apps de iPhone no pueden poner fondos animados. Guarda esta vista como imagen, sin el texto, y elígela en Ajustes, en Fondo de pantalla.',
};
