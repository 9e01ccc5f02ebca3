export const notifications = {
  morning: {
    // {{chances}} is one of the four sentences below.
    body: '{{outfit}}. {{chances}}',
    rain: {
      today: 'Rain: {{am}} morning, {{pm}} afternoon.',
      tomorrow: 'Rain tomorrow: {{am}} morning, {{pm}} afternoon.',
    },
    snow: {
      today: 'Snow: {{am}} morning, {{pm}} afternoon.',
      tomorrow: 'Snow tomorrow: {{am}} morning, {{pm}} afternoon.',
    },
  },
  alerts: {
    heat: {
      title: 'Hot today: up to {{value}}',
      body: 'Carry water and keep to the shade in the afternoon.',
    },
    uv: {
      title: 'Strong sun today: UV index {{value}}',
      body: 'Wear sunscreen and a hat, especially around midday.',
    },
    wind: {
      title: 'Strong wind today: up to {{value}}',
      body: 'Secure loose things outside and take care on a bike.',
    },
    colder: { title: '{{value}} colder tomorrow', body: 'Lay out an extra layer tonight.' },
    warmer: { title: '{{value}} warmer tomorrow', body: 'Plan on one layer fewer than today.' },
  },
  offer: {
    title: 'Know before you leave',
    body: 'Get the umbrella call and what to wear each day at {{time}}.',
    accept: 'Turn on',
    decline: 'No thanks',
    accepted: 'Set for {{time}}. You can change the time in Settings.',
  },
  denied: {
    title: 'Notifications are blocked',
    description: 'Allow them for Skysill in your phone’s settings.',
  },
  settings: {
    title: 'Notifications',
    morning: {
      label: 'Morning notification',
      description: 'The umbrella call for your first place',
    },
    time: 'Time',
    saveTime: 'Save',
    preview: 'Preview',
    noPreview: 'The preview appears once the forecast has loaded.',
    alertsTitle: 'Weather alerts',
    alertsFooter:
      'For all your places, at most once a day each. No alert arrives between {{start}} and {{end}}.',
    heat: { label: 'Heat', description: 'A high of {{value}} or more' },
    uv: { label: 'Strong sun', description: 'A UV index of {{value}} or more' },
    wind: { label: 'Strong wind', description: '{{value}} or more' },
    swing: {
      label: 'Temperature swing',
      description: 'At least {{value}} warmer or colder tomorrow',
    },
  },
};
