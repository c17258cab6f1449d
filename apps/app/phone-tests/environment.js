const NativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const { WebSocket } = require("ws");

/** The presets replace the network with stubs. These tests talk to the real server, so they get Node's. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.realNetwork = { fetch, WebSocket, AbortController };
  }
};
