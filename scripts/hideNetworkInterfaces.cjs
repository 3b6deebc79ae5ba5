// Preloaded into the Expo CLI, which otherwise probes the network for this computer's LAN address.
require('node:os').networkInterfaces = () => ({});
