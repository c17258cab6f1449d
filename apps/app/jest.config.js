const ES_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "lucide-react-native",
  "arktype",
  "uqr",
  "uuid",
];

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/phone-tests/*.test.tsx"],
    testEnvironment: "<rootDir>/phone-tests/environment.js",
    setupFilesAfterEnv: ["<rootDir>/phone-tests/device.tsx"],
    transform: {
      "\\.m?[jt]sx?$": [
        "babel-jest",
        { ...preset.transform["\\.[jt]sx?$"][1], configFile: require.resolve("./babel.config.js") },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join("|")}))`],
  };
};

module.exports = { projects: [project("ios"), project("android")], testTimeout: 180_000 };
