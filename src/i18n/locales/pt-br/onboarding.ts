import type { Translation } from '@/i18n/translation';

export const onboarding: Translation<'onboarding'> = {
  tagline: 'Guarda-chuva ou não, em uma frase.',
  languageTitle: 'Escolha seu idioma',
  continue: 'Continuar',
  placeTitle: 'Onde fica o seu céu?',
  searchCity: 'Buscar uma cidade',
  benefits: {
    advice: {
      title: 'Saiba antes de sair',
      description: 'O que levar e o que vestir.',
    },
    sky: {
      title: 'Seu céu, ao vivo',
      description: 'Paisagens que mudam com o tempo.',
    },
    privacy: {
      title: 'Sem cadastro',
      description: 'Seus locais ficam neste celular.',
    },
  },
};
