import type { Translation } from '@/i18n/translation';

export const settings: Translation<'settings'> = {
  displayTitle: 'Affichage',
  temperature: 'Température',
  wind: 'Vent',
  language: 'Langue',
  theme: 'Thème',
  units: {
    celsius: 'Celsius (°C)',
    fahrenheit: 'Fahrenheit (°F)',
    kmh: 'km/h',
    mph: 'mph',
    ms: 'm/s',
  },
  themes: {
    system: 'Comme le téléphone',
    light: 'Clair',
    dark: 'Sombre',
  },
  dataFooter: 'Skysill fonctionne sans compte. Vos lieux et réglages restent sur ce téléphone.',
  deleteData: {
    label: 'Supprimer toutes les données',
    title: 'Supprimer toutes les données\u00a0?',
    description:
      'Vos lieux, prévisions, réglages et notifications seront supprimés, le widget et le fond d’écran réinitialisés. Cette action est définitive. Elle ne résilie pas l’abonnement Plus.',
  },
  about: {
    title: 'À propos de Skysill',
    version: 'Version {{version}}',
    officialWarnings:
      'En cas de phénomène dangereux, suivez les consignes du service météo national et des autorités locales.',
    creditsTitle: 'Sources des données',
    credits: {
      weather: 'Données météo',
      airQuality: 'Qualité de l’air, via Open-Meteo',
      places: 'Noms de lieux',
      licence: 'Licence des données',
    },
    modified: 'Skysill arrondit et résume ces données pour formuler ses conseils.',
  },
  privacy: {
    title: 'Confidentialité',
    device: {
      title: 'Vos données restent sur ce téléphone',
      body: 'Skysill n’a ni compte, ni publicité, ni mesure d’audience. Vos lieux, prévisions et réglages ne sont stockés que sur ce téléphone.',
    },
    requests: {
      title: 'Ce qui est envoyé',
      body: 'Pour une prévision, l’app envoie au serveur Skysill une position arrondie à environ 1\u00a0km. Pour une recherche, elle envoie le texte et votre langue. Le serveur les transmet à Open-Meteo sans votre adresse IP et conserve les réponses 7 jours au plus, sans lien avec vous. Il consigne votre adresse IP, sans la position ni le texte, et s’en sert pour limiter les abus. Open-Meteo conserve ses journaux de requêtes pendant 90 jours.',
    },
    location: {
      title: 'Position',
      body: 'Si vous l’autorisez, Skysill lit votre position approximative quand l’app est ouverte, jamais en arrière-plan. Le nom du lieu est fourni par le service de localisation de votre téléphone.',
    },
    purchases: {
      title: 'Achats',
      body: 'Votre boutique d’applications gère le paiement. Skysill sait seulement si Plus est actif et quand votre essai gratuit a commencé.',
    },
    deletion: {
      title: 'Supprimer vos données',
      body: '«\u00a0Supprimer toutes les données\u00a0», dans Réglages, efface tout sauf la date de début de votre essai gratuit.',
    },
  },
};
