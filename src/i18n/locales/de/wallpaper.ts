import type { Translation } from '@/i18n/translation';

export const wallpaper: Translation<'wallpaper'> = {
  previewLabel: 'Vorschau des Hintergrunds. {{text}}',
  previewHint: 'Öffnet das Vollbild',
  fullScreen: 'Vollbild',
  timeLabel: 'Uhrzeit in den nächsten 24 Stunden',
  style: 'Stil',
  styles: { story: 'Bilderbuch', realistic: 'Realistisch', dailyMix: 'Tagesmix' },
  lockedLabel: '{{label}}, nur mit Plus',
  scene: 'Szene',
  dailyMixNote: 'Wechselt um Mitternacht',
  dayLabel: '{{date}}: {{scene}}',
  textPosition: 'Textposition',
  positions: { top: 'Oben', center: 'Mitte', bottom: 'Unten' },
  place: 'Ort des Hintergrunds',
  placeLabel: 'Ort des Hintergrunds: {{place}}',
  noForecast: 'Die Vorschau zeigt die Tageszeit, ohne Wetter.',
  set: 'Als Live-Hintergrund nutzen',
  setFailed:
    'Der Hintergrund ließ sich nicht festlegen. Vielleicht unterstützt dieses Handy keine Live-Hintergründe.',
  active: { title: 'Skysill ist dein Hintergrund', body: 'Änderungen gelten sofort.' },
  save: 'Als Bild sichern',
  saveFailed: 'Das Bild ließ sich nicht sichern. Versuch es noch einmal.',
  stillNote:
    'iPhone-Apps können keinen bewegten Hintergrund festlegen. Sichere diese Ansicht als Bild, ohne den Text, und wähle es in den Einstellungen unter Hintergrundbild.',
};
