import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Unless it is asked for a source map, Hermes keeps its debug tables in the bundle, which makes
 * that a fifth larger. Gradle asks by default, and Xcode only with this setting.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(PROJECT_DIR)/main.jsbundle.map"',
      'Release',
    );
    return mod;
  });

export default withIosSourceMap;
