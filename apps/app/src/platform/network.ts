import NetInfo from "@react-native-community/netinfo";

export function watchNetwork(onChange: (online: boolean) => void) {
  // Its reachability probe would call Google. Whether our own server answers shows in each request.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
