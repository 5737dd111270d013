import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';
import { PRIVATE_FOLDER_NAME } from '../../src/device/privateFolder';

const EXCLUDE_PRIVATE_FOLDER = `    do {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("${PRIVATE_FOLDER_NAME}", isDirectory: true)
      try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try folder.setResourceValues(values)
    } catch {
      NSLog("The private folder was not excluded from backups: %@", error.localizedDescription)
    }`;

/** Keeps traces and videos out of iCloud. No Expo module can, so the app does it at each launch. */
const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_PRIVATE_FOLDER,
      tag: 'stintbook-no-icloud-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutICloudBackup;
