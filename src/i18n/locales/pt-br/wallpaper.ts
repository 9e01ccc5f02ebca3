import type { Translation } from '@/i18n/translation';

export const wallpaper: Translation<'wallpaper'> = {
  previewLabel: 'Prévia do papel de parede. {{text}}',
  previewHint: 'Abre em tela cheia',
  fullScreen: 'Tela cheia',
  timeLabel: 'Horário nas próximas 24 horas',
  style: 'Estilo',
  styles: {
    story: 'Conto',
    realistic: 'Realista',
    dailyMix: 'Mix do dia',
  },
  lockedLabel: '{{label}}, requer o Plus',
  scene: 'Cena',
  dailyMixNote: 'Muda à meia-noite',
  dayLabel: '{{date}}: {{scene}}',
  textPosition: 'Posição do texto',
  positions: {
    top: 'Topo',
    center: 'Centro',
    bottom: 'Base',
  },
  place: 'Local do papel de parede',
  placeLabel: 'Local do papel de parede: {{place}}',
  noForecast: 'A prévia mostra a hora do dia, sem dados do tempo.',
  set: 'Usar como papel de parede',
  setFailed: 'Não foi possível aplicar. Este celular pode não aceitar papéis de parede animados.',
  active: {
    title: 'O Skysill é seu papel de parede',
    body: 'As mudanças valem na hora.',
  },
  save: 'Salvar como imagem',
  saveFailed: 'Não foi possível salvar a imagem. Tente de novo.',
  stillNote:
    'Apps de iPhone não podem definir papel de parede animado. Salve esta cena como imagem, sem o texto, e escolha-a em Ajustes, em Imagem de Fundo.',
};
