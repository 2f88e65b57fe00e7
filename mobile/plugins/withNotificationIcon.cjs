const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const SOURCE_PATH = path.join(__dirname, '../assets/notification-icon.png');
/** The source is 96 px, which is 24 dp at xxxhdpi. Android scales it for lower densities. */
const RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds the drawable that the notifications adapter passes to Notifee as `smallIcon`. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await fs.cp(SOURCE_PATH, path.join(modConfig.modRequest.platformProjectRoot, RESOURCE_PATH));
      return modConfig;
    },
  ]);
};
