module.exports = {
  name: 'Skysill',
  slug: 'skysill',
  scheme: 'skysill',
  version: require('../package.json').version,
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: process.env.SKYSILL_API_URL },
};
