// Checks the output of `expo export --source-maps`: nothing but the app is in it, and it is small enough.
import { readdirSync, readFileSync, statSync } from "node:fs"
import { join } from "node:path"

const MAX_BUNDLE_BYTES = 8_000_000
const TOOLING_PATH = /^\/?(dev|test|e2e|bench|server)\/|react-native-web|sqlite-wasm/

for (const platform of ["android", "ios"]) {
  const directory = join("dist/_expo/static/js", platform)
  const bundlePath = join(
    directory,
    readdirSync(directory).find(name => name.endsWith(".hbc"))!
  )
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"))
  const { size } = statSync(bundlePath)
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`)

  if (!sources.some(source => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`${bundlePath}.map does not list src/App.tsx, so its paths cannot be checked`)
  }
  const toolingSources = sources.filter(source => TOOLING_PATH.test(source))
  if (toolingSources.length > 0)
    throw new Error(`${bundlePath} contains ${toolingSources.join(", ")}`)
  if (size > MAX_BUNDLE_BYTES) throw new Error(`${bundlePath} exceeds ${MAX_BUNDLE_BYTES} bytes`)
}
