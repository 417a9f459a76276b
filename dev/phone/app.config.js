// The name, slug and scheme must match app.config.ts, from which the development build is made.
module.exports = {
  name: 'Crewpin',
  slug: 'crewpin',
  scheme: 'crewpin',
  platforms: ['ios', 'android'],
  extra: {
    apiUrl: process.env.API_URL,
    hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
  },
};
