import type { Translation } from '@/i18n/translation';

export const plus: Translation<'plus'> = {
  name: 'Skysill Plus',
  summary: 'Cenários realistas, Mix do dia e seu papel de parede',
  status: {
    free: 'Assinar o Plus',
    preview: 'Teste grátis',
    plus: 'O Plus está ativo',
    previewEnded: 'Seu teste grátis terminou',
    subscriptionEnded: 'Sua assinatura terminou',
    unverified: 'Não foi possível confirmar o Plus',
  },
  timeLeft: {
    days_one: '{{count}} dia restante',
    days_other: '{{count}} dias restantes',
    hours_one: '{{count}} hora restante',
    hours_other: '{{count}} horas restantes',
    minutes_one: '{{count}} minuto restante',
    minutes_other: '{{count}} minutos restantes',
  },
  previewStatus: 'Teste grátis: {{timeLeft}}',
  manage: 'Gerenciar assinatura',
  restore: 'Restaurar compras',
  restored: 'O Plus foi restaurado.',
  headline: 'Seu céu, com a melhor vista',
  benefits: {
    realistic: {
      title: 'Cenários realistas',
      body: 'Seis paisagens sob o céu da sua região.',
    },
    dailyMix: {
      title: 'Mix do dia',
      body: 'A cada dia, uma das doze cenas.',
    },
    live: {
      title: 'Papel de parede animado',
      body: 'Sua tela inicial acompanha o céu lá fora.',
    },
    still: {
      title: 'Papéis de parede',
      body: 'Salve qualquer cena como imagem.',
    },
  },
  subscribe: 'Assinar o plano mensal',
  subscribeFor: 'Assinar por {{price}} ao mês',
  startPreview: 'Testar grátis por 3 dias',
  previewTerms: 'O teste termina sozinho e nunca é cobrado.',
  renewalTerms: 'Renova todo mês até você cancelar na loja de apps.',
  success: {
    plus: {
      title: 'Boas-vindas ao Plus',
      body: 'Todas as cenas são suas. Agradecemos o seu apoio.',
    },
    preview: {
      title: 'Seu teste grátis começou',
      body: 'Todas as cenas são suas até o fim do teste. Nada é renovado e não é preciso cancelar.',
    },
    continue: 'Continuar',
  },
  notices: {
    unreachable: {
      title: 'Sem conexão com a loja',
      body: 'Verifique sua conexão para ver o preço.',
    },
    pending: {
      title: 'Aguardando pagamento',
      body: 'O Plus é liberado assim que a loja confirmar.',
    },
    previewUsed: {
      title: 'Teste já utilizado',
      body: 'O teste grátis só pode ser usado uma vez.',
    },
    nothingToRestore: {
      title: 'Nada para restaurar',
      body: 'Esta conta da loja não tem uma assinatura ativa do Plus.',
    },
    purchaseFailed: {
      title: 'Não foi possível concluir',
      body: 'Tente de novo. Se houve cobrança, toque em Restaurar compras.',
    },
    restoreFailed: {
      title: 'Não foi possível restaurar',
      body: 'A loja não respondeu. Verifique sua conexão e tente de novo.',
    },
  },
  prompt: {
    story: 'Você voltou às cenas do estilo Conto.',
    staticWallpaper: 'Sem o Plus, seu papel de parede fica estático.',
    unverified: 'Conecte-se para a loja confirmar.',
    action: 'Ver o Plus',
  },
  terms: {
    title: 'Termos de uso',
    link: 'Termos',
    use: {
      title: 'Uso do Skysill',
      body: 'O Skysill serve para planejar o dia a dia e não é um serviço de alertas de emergência. Previsões podem errar. As cenas são para uso pessoal nos seus próprios aparelhos.',
    },
    subscription: {
      title: 'A assinatura',
      body: 'O Plus custa o preço mensal exibido antes da compra, cobrado na sua conta da loja de apps. Ele é renovado todo mês, a menos que você cancele pelo menos 24 horas antes do fim do período. Você pode cancelar quando quiser nos ajustes de assinaturas da loja e manter o Plus até o fim do mês pago.',
    },
    preview: {
      title: 'O teste grátis',
      body: 'O teste libera todo o Plus por 72 horas e pode ser usado uma vez. Ele nunca é renovado nem vira assinatura.',
    },
    ending: {
      title: 'Quando o Plus termina',
      body: 'Sua cena volta ao estilo Conto e o papel de parede animado vira uma imagem estática. Previsões, recomendações, notificações e o widget continuam grátis. Se não houver conexão com a loja, a assinatura continua funcionando por três dias.',
    },
    refunds: {
      title: 'Reembolsos',
      body: 'Sua loja de apps cuida de pagamentos e reembolsos conforme os próprios termos, que também se aplicam. Excluir o app ou seus dados não cancela a assinatura.',
    },
  },
};
