/** Isolated forms of vowel marks. NFKD would turn each into a space and split its word. */
const ISOLATED_MARKS = /[\uFC5E-\uFC63\uFE70-\uFE7F]/g

const IGNORED_CHARACTERS = new RegExp(
  `[${[
    "\\u0300-\\u036F", // Latin accents
    "\\u0610-\\u061A\\u064B-\\u065F\\u0670", // Vowel marks, combining hamza, superscript alef
    "\\u06D6-\\u06ED\\u0898-\\u089F\\u08CA-\\u08FF", // Quranic marks
    "\\u0640", // Tatweel
    "\\u00AD\\u061C\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u2069\\uFEFF", // Direction and joining
    "\\uFE00-\\uFE0F", // Variation selectors
  ].join("")}]+`,
  "g"
)

/** Each key replaces every character of its value. */
const VARIANTS: Record<string, string> = {
  ا: "ٱٲٳ",
  ي: "ىیےې",
  ه: "ةۃہھە",
  ك: "کڪ",
  "0": "٠۰",
  "1": "١۱",
  "2": "٢۲",
  "3": "٣۳",
  "4": "٤۴",
  "5": "٥۵",
  "6": "٦۶",
  "7": "٧۷",
  "8": "٨۸",
  "9": "٩۹",
  "'": "‘’",
  '"': "“”",
  i: "ı",
  l: "ł",
  o: "ø",
  ss: "ß",
  σ: "ς",
}

const REPLACEMENTS = new Map(
  Object.entries(VARIANTS).flatMap(([base, variants]) =>
    Array.from(variants, variant => [variant, base] as const)
  )
)
const VARIANT_PATTERN = new RegExp(`[${Object.values(VARIANTS).join("")}]`, "g")
/** Every run of separators except a single space, which needs no replacement. */
const SEPARATORS = /[\s\0]{2,}|[^\S ]|\0/g

/** Splits presentation forms into letters, and accented or hamza-bearing letters into a base and marks. */
export function decomposeText(text: string): string {
  return text.replace(ISOLATED_MARKS, "").normalize("NFKD")
}

/**
 * The form in which texts are compared: without marks or invisible characters, in lower case, with
 * one form of each letter and digit and single spaces.
 *
 * The search index and the ids of custom sciences are derived from it, so a change needs a migration.
 */
export function normalizeText(text: string): string {
  return normalizeDecomposedText(decomposeText(text))
}

/** `normalizeText` for a result of `decomposeText`. */
export function normalizeDecomposedText(text: string): string {
  return text
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, "")
    .replace(VARIANT_PATTERN, variant => REPLACEMENTS.get(variant) ?? variant)
    .replace(SEPARATORS, " ")
    .trim()
}
