import type { Translation } from '@/i18n/translation';

export const wallpaper: Translation<'wallpaper'> = {
  previewLabel: 'Aperçu du fond d’écran. {{text}}',
  previewHint: 'Ouvre le plein écran',
  fullScreen: 'Plein écran',
  timeLabel: 'Moment dans les 24 prochaines heures',
  style: 'Style',
  styles: {
    story: 'Conte',
    realistic: 'Réaliste',
    dailyMix: 'Mix du jour',
  },
  lockedLabel: '{{label}}, nécessite Plus',
  scene: 'Scène',
  dailyMixNote: 'Change à minuit',
  dayLabel: '{{date}}\u00a0: {{scene}}',
  textPosition: 'Position du texte',
  positions: {
    top: 'Haut',
    center: 'Centre',
    bottom: 'Bas',
  },
  place: 'Lieu du fond d’écran',
  placeLabel: 'Lieu du fond d’écran\u00a0: {{place}}',
  noForecast: 'L’aperçu montre le moment de la journée, sans la météo.',
  set: 'Définir comme fond animé',
  setFailed:
    'Impossible de définir le fond d’écran. Ce téléphone n’accepte peut-être pas les fonds animés.',
  active: {
    title: 'Skysill est votre fond d’écran',
    body: 'Vos changements s’appliquent aussitôt.',
  },
  save: 'Enregistrer l’image',
  saveFailed: 'Impossible d’enregistrer l’image. Réessayez.',
  stillNote:
    'Sur iPhone, une app ne peut pas définir de fond animé. Enregistrez cette vue, sans son texte, puis choisissez-la dans Réglages, sous Fond d’écran.',
};
