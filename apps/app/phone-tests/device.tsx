// Stand-ins for the phone's hardware and its system services. Everything above them is the app's own code.
Object.assign(globalThis, realNetwork);

globalThis.device = { keychain: new Map(), launchUrl: null, camera: null, shared: [], render: null };

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => globalThis.device.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void globalThis.device.keychain.set(key, value),
  deleteItemAsync: async (key) => void globalThis.device.keychain.delete(key),
}));

jest.mock("expo-location", () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 35.658581, longitude: 139.745433 } }),
}));

jest.mock("expo-camera", () => ({
  useCameraPermissions: () => [{ granted: true }],
  CameraView: ({ onBarcodeScanned }) => {
    globalThis.device.camera = (data) => onBarcodeScanned({ data });
    return null;
  },
}));

jest.mock("expo-print", () => ({
  printToFileAsync: async ({ html }) => ({ uri: globalThis.device.render(html) }),
}));
jest.mock("expo-file-system", () => ({
  File: class {
    constructor(content) {
      this.bytes = async () => new Uint8Array(content);
    }
  },
}));

jest.mock("react-native-maps", () => ({ __esModule: true, default: "NativeMap", Marker: "Marker" }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("react-native-webview", () => ({ __esModule: true, default: "WebView" }));

const { Linking, Share } = require("react-native");
Linking.getInitialURL = async () => globalThis.device.launchUrl;
Share.share = async ({ message }) => globalThis.device.shared.push(message);
