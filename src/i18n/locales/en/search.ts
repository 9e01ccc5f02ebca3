export const search = {
  title: 'Add a place',
  placeholder: 'City name',
  clear: 'Clear text',
  saved: 'Saved',
  credit: 'Place names by GeoNames',
  tooShort: {
    title: 'Find any city',
    description: 'Type its local name or its international spelling.',
  },
  tooLong: { title: 'That name is too long', description: 'Use at most {{limit}} characters.' },
  noResults: {
    title: 'No city found',
    description: 'Try the international spelling, or a larger town nearby.',
  },
  offline: {
    title: 'No connection',
    description: 'Searching needs the internet. Check your connection.',
  },
  server: {
    title: 'Search is not working',
    description: 'The problem is on our side. Try again in a moment.',
  },
  limitReached: {
    title: 'You have {{limit}} places already',
    description: 'Delete one in Places to add another.',
  },
  location: {
    denied: {
      title: 'Location access was not allowed',
      description: 'Search for your city instead.',
    },
    blocked: {
      title: 'Location access is off',
      description: 'Allow it in settings, or search for your city.',
    },
    servicesOff: {
      title: 'Location is turned off on this phone',
      description: 'Turn it on, or search for your city.',
    },
    timeout: {
      title: 'Your location could not be found',
      description: 'Try again near a window, or search for your city.',
    },
  },
};
