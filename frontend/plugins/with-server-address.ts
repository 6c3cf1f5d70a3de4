import type { ConfigPlugin } from 'expo/config-plugins';

// Store builds refuse plain HTTP, and every path that the app adds begins with a slash.
const USABLE_ADDRESS = /^https:\/\/\S*[^\s/]$/;

/** Stops a build that would install, start, and have no server to talk to. */
const withServerAddress: ConfigPlugin = (config) => {
  if (!USABLE_ADDRESS.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
    throw new Error(
      'Set EXPO_PUBLIC_SERVER_URL to the HTTPS address of the Wellmet server, with no slash at the end, such as https://wellmet.example.com.',
    );
  }
  return config;
};

export default withServerAddress;
