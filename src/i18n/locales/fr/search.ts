import type { Translation } from '@/i18n/translation';

export const search: Translation<'search'> = {
  title: 'Ajouter un lieu',
  placeholder: 'Nom de la ville',
  clear: 'Effacer le texte',
  saved: 'Enregistré',
  credit: 'Noms de lieux\u00a0: GeoNames',
  tooShort: {
    title: 'Trouvez votre ville',
    description: 'Saisissez son nom local ou international.',
  },
  tooLong: {
    title: 'Ce nom est trop long',
    description: 'Saisissez {{limit}} caractères au plus.',
  },
  noResults: {
    title: 'Aucune ville trouvée',
    description: 'Essayez le nom international ou une plus grande ville proche.',
  },
  offline: {
    title: 'Pas de connexion',
    description: 'La recherche nécessite Internet. Vérifiez votre connexion.',
  },
  server: {
    title: 'La recherche est indisponible',
    description: 'Le problème vient de chez nous. Réessayez dans un instant.',
  },
  limitReached: {
    title: 'Vous avez déjà {{limit}} lieux',
    description: 'Supprimez-en un dans Lieux pour en ajouter un autre.',
  },
  location: {
    denied: {
      title: 'L’accès à la position a été refusé',
      description: 'Recherchez plutôt votre ville.',
    },
    blocked: {
      title: 'Pas d’accès à la position',
      description: 'Autorisez-le dans les réglages ou recherchez votre ville.',
    },
    servicesOff: {
      title: 'La localisation du téléphone est désactivée',
      description: 'Activez-la ou recherchez votre ville.',
    },
    timeout: {
      title: 'Votre position est introuvable',
      description: 'Réessayez près d’une fenêtre ou recherchez votre ville.',
    },
  },
};
