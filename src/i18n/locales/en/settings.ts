export const settings = {
  displayTitle: 'Display',
  temperature: 'Temperature',
  wind: 'Wind speed',
  language: 'Language',
  theme: 'Theme',
  units: {
    celsius: 'Celsius (°C)',
    fahrenheit: 'Fahrenheit (°F)',
    kmh: 'km/h',
    mph: 'mph',
    ms: 'm/s',
  },
  themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  dataFooter: 'Skysill has no accounts. Your places and settings stay on this phone.',
  deleteData: {
    label: 'Delete all data',
    title: 'Delete all data?',
    description:
      'This removes your places, forecasts, settings and notifications, and resets the widget and wallpaper. It cannot be undone. It does not cancel a Plus subscription.',
  },
  about: {
    title: 'About Skysill',
    version: 'Version {{version}}',
    officialWarnings:
      'In dangerous weather, follow your national weather service and local authorities.',
    creditsTitle: 'Data sources',
    credits: {
      weather: 'Weather data',
      airQuality: 'Air quality, through Open-Meteo',
      places: 'Place names',
      licence: 'Licence of the data',
    },
    modified: 'Skysill rounds and summarises this data to give its advice.',
  },
  privacy: {
    title: 'Privacy',
    device: {
      title: 'Your data stays on this phone',
      body: 'Skysill has no accounts, advertising or analytics. Your places, forecasts and settings are stored only on this phone.',
    },
    requests: {
      title: 'What is sent',
      body: 'For a forecast, the app sends a position rounded to about 1 km to the Skysill server. For a search, it sends the text and your language. The server passes these to Open-Meteo without your internet address and keeps the answers for up to 7 days, not linked to you. It logs your internet address, without the position or text, and uses it to limit abuse. Open-Meteo keeps its request logs for 90 days.',
    },
    location: {
      title: 'Location',
      body: 'If you allow it, Skysill reads your approximate location while the app is open, never in the background. Your phone’s own location service supplies the place name.',
    },
    purchases: {
      title: 'Purchases',
      body: 'Your app store handles payment. Skysill learns only whether Plus is active and when your free preview started.',
    },
    deletion: {
      title: 'Deleting your data',
      body: '“Delete all data” in Settings removes everything except the date on which your free preview started.',
    },
  },
};
