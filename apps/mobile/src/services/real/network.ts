import { addEventListener, configure } from '@react-native-community/netinfo';

export function watchNetwork(listener: () => void, serverAddress: string): void {
  // Left alone, NetInfo probes a Google address. Sync itself shows whether our server answers.
  configure({ reachabilityUrl: `${serverAddress}/health`, reachabilityShouldRun: () => false });
  addEventListener(listener);
}
