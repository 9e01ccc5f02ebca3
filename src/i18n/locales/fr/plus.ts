import type { Translation } from '@/i18n/translation';

export const plus: Translation<'plus'> = {
  name: 'Skysill Plus',
  summary: 'Paysages réalistes, Mix du jour et votre fond d’écran',
  status: {
    free: 'Passer à Plus',
    preview: 'Essai gratuit',
    plus: 'Plus est actif',
    previewEnded: 'Votre essai gratuit est terminé',
    subscriptionEnded: 'Votre abonnement est terminé',
    unverified: 'Impossible de confirmer Plus',
  },
  timeLeft: {
    days_one: '{{count}} jour restant',
    days_other: '{{count}} jours restants',
    hours_one: '{{count}} heure restante',
    hours_other: '{{count}} heures restantes',
    minutes_one: '{{count}} minute restante',
    minutes_other: '{{count}} minutes restantes',
  },
  previewStatus: 'Essai gratuit\u00a0: {{timeLeft}}',
  manage: 'Gérer l’abonnement',
  restore: 'Restaurer les achats',
  restored: 'Plus a été restauré.',
  headline: 'Votre météo, avec vue',
  benefits: {
    realistic: {
      title: 'Paysages réalistes',
      body: 'Six paysages, sous votre ciel du moment.',
    },
    dailyMix: {
      title: 'Mix du jour',
      body: 'Chaque jour, l’une des douze scènes.',
    },
    live: {
      title: 'Fond d’écran animé',
      body: 'Votre écran d’accueil suit le ciel.',
    },
    still: {
      title: 'Fonds d’écran',
      body: 'Enregistrez chaque scène en image.',
    },
  },
  subscribe: 'S’abonner au mois',
  subscribeFor: 'S’abonner pour {{price}} par mois',
  startPreview: 'Essayer 3 jours gratuitement',
  previewTerms: 'L’essai s’arrête seul et n’est jamais facturé.',
  renewalTerms: 'Renouvelé chaque mois, résiliable dans la boutique.',
  success: {
    plus: {
      title: 'Bienvenue dans Plus',
      body: 'Toutes les scènes sont à vous. Merci de votre soutien.',
    },
    preview: {
      title: 'Votre essai gratuit a commencé',
      body: 'Toutes les scènes sont à vous jusqu’à la fin de l’essai. Aucun renouvellement, rien à résilier.',
    },
    continue: 'Continuer',
  },
  notices: {
    unreachable: {
      title: 'La boutique est injoignable',
      body: 'Vérifiez votre connexion pour voir le prix.',
    },
    pending: {
      title: 'Paiement en attente',
      body: 'Plus s’activera dès que la boutique l’aura confirmé.',
    },
    previewUsed: {
      title: 'Essai déjà utilisé',
      body: 'L’essai gratuit n’est valable qu’une fois.',
    },
    nothingToRestore: {
      title: 'Rien à restaurer',
      body: 'Ce compte n’a aucun abonnement Plus actif.',
    },
    purchaseFailed: {
      title: 'L’opération n’a pas abouti',
      body: 'Réessayez. En cas de débit, choisissez Restaurer les achats.',
    },
    restoreFailed: {
      title: 'Restauration impossible',
      body: 'La boutique n’a pas répondu. Vérifiez votre connexion et réessayez.',
    },
  },
  prompt: {
    story: 'Vous revenez aux scènes du style Conte.',
    staticWallpaper: 'Sans Plus, votre fond d’écran est une image fixe.',
    unverified: 'Connectez-vous à Internet pour le confirmer.',
    action: 'Découvrir Plus',
  },
  terms: {
    title: 'Conditions d’utilisation',
    link: 'Conditions',
    use: {
      title: 'Utiliser Skysill',
      body: 'Skysill sert à organiser votre quotidien et n’est pas un service d’alerte d’urgence. Les prévisions peuvent se tromper. Les scènes sont réservées à votre usage personnel, sur vos propres appareils.',
    },
    subscription: {
      title: 'L’abonnement',
      body: 'Plus coûte le prix mensuel affiché avant l’achat, débité sur le compte de votre boutique d’applications. Il est renouvelé chaque mois, sauf résiliation au moins 24 heures avant l’échéance. Vous pouvez résilier à tout moment dans les réglages d’abonnement de la boutique et garder Plus jusqu’à la fin du mois payé.',
    },
    preview: {
      title: 'L’essai gratuit',
      body: 'L’essai débloque tout Plus pendant 72 heures, une seule fois. Il n’est jamais renouvelé et ne devient jamais un abonnement.',
    },
    ending: {
      title: 'Quand Plus prend fin',
      body: 'Votre scène revient au style Conte et le fond d’écran animé devient une image fixe. Les prévisions, les conseils, les notifications et le widget restent gratuits. Si la boutique est injoignable, l’abonnement reste actif trois jours.',
    },
    refunds: {
      title: 'Remboursements',
      body: 'Votre boutique d’applications gère les paiements et les remboursements selon ses propres conditions, qui s’appliquent aussi. Supprimer l’app ou ses données ne résilie pas l’abonnement.',
    },
  },
};
