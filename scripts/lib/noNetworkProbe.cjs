// Preloaded into Expo's CLI, which otherwise aims a socket at a public address to learn the local one.
const lan = require("lan-network");

const { lanNetwork, lanNetworkSync } = lan;
const options = { noProbe: true, noDhcp: true };

Object.assign(lan, { lanNetwork: () => lanNetwork(options), lanNetworkSync: () => lanNetworkSync(options) });
