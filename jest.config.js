const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  roots: ["<rootDir>/src", "<rootDir>/test"],
}

/** Packages that ship untranspiled or as ES modules only. */
const transformedPackages = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@sentry",
  "@gorhom",
  "@shopify/flash-list",
  "uniwind",
  "uuid",
  "linkify-it",
  "uc.micro",
  "lucide-static",
]
const transformIgnorePatterns = [`/node_modules/(?!(${transformedPackages.join("|")}))`]

const nodeProject = {
  ...shared,
  testEnvironment: "node",
  transform: {
    "\\.m?[jt]sx?$": ["babel-jest", { caller: { name: "metro", platform: "ios", isServer: true } }],
  },
  transformIgnorePatterns,
}

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: ["<rootDir>/src/lib/"],
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns,
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/phone/setup.ts"],
  }
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: "lib", testMatch: ["<rootDir>/src/lib/**/*.test.ts"] },
    {
      ...nodeProject,
      displayName: "integration",
      testMatch: ["<rootDir>/test/integration/**/*.test.ts"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
}
