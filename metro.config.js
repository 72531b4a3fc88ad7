const path = require("node:path")
const { getSentryExpoConfig } = require("@sentry/react-native/metro")
const { withUniwindConfig } = require("uniwind/metro")

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false })
config.resolver.blockList.push(new RegExp(`^${path.join(__dirname, "(server|\\.data)")}/`))

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./src/theme/tokens.css",
  dtsFile: "./uniwind-env.d.ts",
})
