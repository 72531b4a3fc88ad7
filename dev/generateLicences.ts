// Collects the licences of the app's direct dependencies, fonts first, for the About screen.
import { readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"

import { dependencies } from "../package.json"

const OUTPUT_PATH = "src/components/settings/licences.generated.json"
const FONT_SCOPE = "@expo-google-fonts/"

interface Licence {
  title: string
  licenceId: string
  text: string
}

/** Joins hard-wrapped lines, so paragraphs reflow on a narrow screen. */
function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, " "))
    .join("\n\n")
}

function readLicence(packageName: string): Licence {
  const directory = join("node_modules", packageName)
  const { license } = JSON.parse(readFileSync(join(directory, "package.json"), "utf8"))
  const isFont = packageName.startsWith(FONT_SCOPE)
  const fileName = isFont
    ? "LICENSE_FONT"
    : readdirSync(directory).find(name => /^licen[cs]e/i.test(name))
  return {
    title: packageName.replace(FONT_SCOPE, "").replace(/^@/, ""),
    licenceId: isFont ? "OFL-1.1" : license,
    text: fileName
      ? unwrapLines(readFileSync(join(directory, fileName), "utf8"))
      : `${packageName} is distributed under the ${license} licence.`,
  }
}

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify(Object.keys(dependencies).sort().map(readLicence), null, 2)}\n`
)
