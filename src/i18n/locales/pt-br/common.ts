import type { Translation } from '@/i18n/translation';

export const common: Translation<'common'> = {
  tabs: {
    today: 'Hoje',
    forecast: 'Previsão',
    places: 'Locais',
    wallpaper: 'Wallpaper',
    settings: 'Ajustes',
  },
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  loading: 'Carregando',
  now: 'Agora',
  tryAgain: 'Tentar de novo',
  openSettings: 'Abrir ajustes',
  useMyLocation: 'Usar minha localização',
  locating: 'Buscando sua localização',
  saveFailed: 'Não foi possível salvar. Libere espaço e tente de novo.',
  planningNotice: 'Para planejar o dia a dia; não é um serviço de alertas de emergência.',
  providerCredit: 'Dados do tempo por Open-Meteo.com',
  failure: {
    title: 'Algo deu errado',
    description: 'Seus locais e ajustes não foram alterados.',
  },
};
