export const onboarding = {
  tagline: 'Umbrella or not, in one line.',
  languageTitle: 'Choose your language',
  continue: 'Continue',
  placeTitle: 'Where is your sky?',
  searchCity: 'Search a city',
  benefits: {
    advice: { title: 'Know at the door', description: 'What to carry and what to wear.' },
    sky: { title: 'Your sky, alive', description: 'Landscapes that follow your weather.' },
    privacy: { title: 'No account', description: 'Your places stay on this phone.' },
  },
};
