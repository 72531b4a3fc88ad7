const fs = require("node:fs")
const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")

const projectRoot = path.dirname(__dirname)

// The SQLite worker loads these files at run time, so they are served as static files.
const sqliteDirectory = path.dirname(require.resolve("@sqlite.org/sqlite-wasm/package.json"))
for (const fileName of ["sqlite3.mjs", "sqlite3.wasm"]) {
  fs.cpSync(
    path.join(sqliteDirectory, "sqlite-wasm/jswasm", fileName),
    path.join(__dirname, "public/sqlite", fileName)
  )
}

const config = getDefaultConfig(__dirname)
config.watchFolders = [projectRoot]
config.resolver.blockList.push(
  new RegExp(`^${path.join(projectRoot, "(server|\\.data|screenshots|test-results)")}/`)
)

module.exports = withUniwindConfig(config, {
  cssEntryFile: path.relative(process.cwd(), path.join(projectRoot, "src/theme/tokens.css")),
  dtsFile: path.join(projectRoot, "uniwind-env.d.ts"),
})
