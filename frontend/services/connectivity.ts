import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports now and on every change, until the function that it gives back is called. */
  watch: (onChange: (hasNetwork: boolean) => void) => () => void;
}

export const phoneConnectivity: Connectivity = {
  watch(onChange) {
    // The library would ping a third party. What matters is our server, and requests tell us that.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};
