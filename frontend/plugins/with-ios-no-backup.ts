import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';
import { insertAbove, IOS_LAUNCH } from './insert-code.ts';

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`;

/** Signing out erases the saved messages, notes and roster, but could not reach a copy in iCloud. */
const withIosNoBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const swift = mod.modResults.contents;
    mod.modResults.contents = insertAbove(IOS_LAUNCH, 'no-backup', EXCLUDE_DOCUMENTS, swift);
    return mod;
  });

export default withIosNoBackup;
