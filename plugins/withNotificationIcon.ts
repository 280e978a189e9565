import { cp } from 'node:fs/promises';
import path from 'node:path';
import { AndroidConfig, type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

/** An app resource replaces a library's resource of the same name. */
const OVERRIDDEN_DRAWABLES = [
  // ExoPlayer's default, which both notifications of react-native-track-player use.
  'exo_notification_small_icon',
  // modules/cue-audio.
  'timer_notification_small_icon',
];

/** Sets the small icon of every Android notification. `image` is a 96 px PNG, white on transparent. */
const withNotificationIcon: ConfigPlugin<{ image: string }> = (config, { image }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(
        path.resolve(projectRoot, image),
        path.join(resourceDirectory, 'drawable-xxxhdpi/notification_icon.png'),
      );
      const aliases = OVERRIDDEN_DRAWABLES.map((name) => ({
        $: { name },
        _: '@drawable/notification_icon',
      }));
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'values/drawables.xml'),
        xml: { resources: { drawable: aliases } },
      });
      return modConfig;
    },
  ]);

export default withNotificationIcon;
