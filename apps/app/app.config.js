const { version } = require("../../package.json");
const en = require("./locales/en.json");

const FOREST = "#1F5138";
const identifier = process.env.APP_IDENTIFIER ?? "jp.gamemeat.trading";
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

module.exports = {
  name: "Game Meat Trading",
  slug: "game-meat-trading",
  version,
  scheme: "gamemeat",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
  locales: { en: "./locales/en.json", ja: "./locales/ja.json" },
  extra: { hasGoogleMapsKey: googleMapsKey !== undefined },
  ios: { bundleIdentifier: identifier, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: identifier,
    // Drafts hold the positions of traps.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: FOREST },
    blockedPermissions: [
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "VIBRATE",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single", bundler: "metro" },
  plugins: [
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: FOREST }],
    [
      "expo-camera",
      { cameraPermission: en.ios.NSCameraUsageDescription, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "ja"] }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
    "@react-native-community/datetimepicker",
  ],
};
