import NetInfo from "@react-native-community/netinfo";

// NetInfo would probe a host that the operator did not name. Only our own server's answer says that we are online.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A cue to ask the server again: the phone joined, left or changed its network. */
export function onNetworkChange(listener: () => void): () => void {
  let known: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (known !== undefined && network !== known) listener();
    known = network;
  });
}
