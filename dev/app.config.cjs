const { expo } = require('../mobile/app.json');

const APPLICATION_ID = `${expo.android.package}.dev`;

/** The production configuration, with its relative paths resolved from this directory. */
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../mobile/'));

module.exports = {
  ...config,
  name: 'Halflight Dev',
  slug: 'halflight-dev',
  scheme: 'halflight-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...config.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...config.android, package: APPLICATION_ID },
  web: { output: 'single' },
};
