import type { Translation } from '@/i18n/translation';

export const settings: Translation<'settings'> = {
  displayTitle: 'Exibição',
  temperature: 'Temperatura',
  wind: 'Vento',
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
    system: 'Igual ao celular',
    light: 'Claro',
    dark: 'Escuro',
  },
  dataFooter: 'O Skysill não tem cadastro. Seus locais e ajustes ficam neste celular.',
  deleteData: {
    label: 'Excluir todos os dados',
    title: 'Excluir todos os dados?',
    description:
      'Isso remove seus locais, previsões, ajustes e notificações e redefine o widget e o papel de parede. Não é possível desfazer. A assinatura do Plus não é cancelada.',
  },
  about: {
    title: 'Sobre o Skysill',
    version: 'Versão {{version}}',
    officialWarnings:
      'Em caso de tempo severo, siga as orientações do serviço nacional de meteorologia e das autoridades locais.',
    creditsTitle: 'Fontes de dados',
    credits: {
      weather: 'Dados do tempo',
      airQuality: 'Qualidade do ar, via Open-Meteo',
      places: 'Nomes de locais',
      licence: 'Licença dos dados',
    },
    modified: 'O Skysill arredonda e resume esses dados para dar suas recomendações.',
  },
  privacy: {
    title: 'Privacidade',
    device: {
      title: 'Seus dados ficam neste celular',
      body: 'O Skysill não tem cadastro, anúncios nem análise de uso. Seus locais, previsões e ajustes são guardados só neste celular.',
    },
    requests: {
      title: 'O que é enviado',
      body: 'Para uma previsão, o app envia ao servidor do Skysill uma posição arredondada para cerca de 1\u00a0km. Para uma busca, envia o texto e o seu idioma. O servidor repassa esses dados ao Open-Meteo sem o seu endereço IP e guarda as respostas por até 7 dias, sem vínculo com você. Ele registra seu endereço IP, sem a posição nem o texto, e o usa para limitar abusos. O Open-Meteo guarda seus registros de solicitações por 90 dias.',
    },
    location: {
      title: 'Localização',
      body: 'Se você permitir, o Skysill lê sua localização aproximada enquanto o app está aberto, nunca em segundo plano. O nome do local vem do serviço de localização do seu celular.',
    },
    purchases: {
      title: 'Compras',
      body: 'Sua loja de apps cuida do pagamento. O Skysill só sabe se o Plus está ativo e quando seu teste grátis começou.',
    },
    deletion: {
      title: 'Exclusão dos seus dados',
      body: '“Excluir todos os dados”, em Ajustes, remove tudo, exceto a data em que seu teste grátis começou.',
    },
  },
};
