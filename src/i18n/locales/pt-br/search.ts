import type { Translation } from '@/i18n/translation';

export const search: Translation<'search'> = {
  title: 'Adicionar local',
  placeholder: 'Nome da cidade',
  clear: 'Limpar texto',
  saved: 'Salvo',
  credit: 'Nomes de locais por GeoNames',
  tooShort: {
    title: 'Encontre qualquer cidade',
    description: 'Digite o nome local ou o internacional.',
  },
  tooLong: {
    title: 'O nome é muito longo',
    description: 'Use no máximo {{limit}} caracteres.',
  },
  noResults: {
    title: 'Nenhuma cidade encontrada',
    description: 'Tente o nome internacional ou uma cidade maior na região.',
  },
  offline: {
    title: 'Sem conexão',
    description: 'A busca precisa de internet. Verifique sua conexão.',
  },
  server: {
    title: 'A busca não está funcionando',
    description: 'O problema é do nosso lado. Tente de novo em instantes.',
  },
  limitReached: {
    title: 'Você já tem {{limit}} locais',
    description: 'Exclua um em Locais para adicionar outro.',
  },
  location: {
    denied: {
      title: 'O acesso à localização não foi permitido',
      description: 'Você pode buscar sua cidade.',
    },
    blocked: {
      title: 'Sem acesso à localização',
      description: 'Permita nos ajustes ou busque sua cidade.',
    },
    servicesOff: {
      title: 'A localização do celular está desativada',
      description: 'Ative-a ou busque sua cidade.',
    },
    timeout: {
      title: 'Sua localização não foi encontrada',
      description: 'Tente perto de uma janela ou busque sua cidade.',
    },
  },
};
