import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // Left on, NetInfo keeps calling a Google address to see whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Reports the present state and each change. A state not yet known counts as online. */
    watch: (onChange) => NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
  };
}
