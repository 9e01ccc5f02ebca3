const { copyFile, mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** The icon is 96 pixels wide, which is the status bar's 24 dp at this density. */
const DRAWABLE_FILE = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';
/** Only JavaScript names the drawable, so Android's resource shrinker would remove it. */
const KEEP_FILE = 'app/src/main/res/raw/notification_icon_keep.xml';
const KEEP_RULE =
  '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />\n';

/** Adds `icon` to the Android project as the drawable `notification_icon`. */
module.exports = function withNotificationIcon(config, { icon }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const drawableFile = path.join(platformProjectRoot, DRAWABLE_FILE);
      const keepFile = path.join(platformProjectRoot, KEEP_FILE);
      await mkdir(path.dirname(drawableFile), { recursive: true });
      await mkdir(path.dirname(keepFile), { recursive: true });
      await copyFile(path.join(projectRoot, icon), drawableFile);
      await writeFile(keepFile, KEEP_RULE);
      return modConfig;
    },
  ]);
};
