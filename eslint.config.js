const { defineConfig, globalIgnores } = require("eslint/config")
const expoConfig = require("eslint-config-expo/flat")

const TOOLING = {
  regex: "^(\\.\\./)+(dev|test|e2e|bench)/",
  message: "The app does not import development or test code.",
}
const PLATFORM = {
  regex: "^(react|expo|@expo/|@react-|@/(components|screens|navigation|services|theme|i18n))",
  message: "src/lib is plain TypeScript: it receives the platform through DeviceServices.",
}
const SCREENS = { regex: "^@/screens/", message: "Only the navigators import screens." }
const DATA_ACCESS = {
  regex: "^(@/lib/database/|openapi-fetch|expo-sqlite)",
  message: "Screens and components reach SQL and HTTP through src/lib.",
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/*.test.*"],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  }
}

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "dev/public/sqlite", "src/lib/api/schema.d.ts"]),
  expoConfig,
  {
    // TypeScript checks these, and much faster.
    rules: {
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["*.js", "dev/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
    },
  },
  {
    files: ["src/**/*.ts", "src/**/*.tsx"],
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "navigator",
        "localStorage",
        "crypto",
        "Buffer",
      ],
    },
  },
  {
    // A Jest mock factory cannot use imports.
    files: ["**/*.test.*", "test/phone/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    // A Playwright fixture is not a React hook, and must destructure its first parameter.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
  restrictImports(["src/**", "index.ts"], [TOOLING]),
  restrictImports(["src/lib/**"], [TOOLING, PLATFORM]),
  restrictImports(["src/components/**", "src/screens/**"], [TOOLING, SCREENS, DATA_ACCESS]),
])
