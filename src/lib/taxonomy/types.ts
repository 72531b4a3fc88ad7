import type codepoints from "lucide-static/font/codepoints.json"

export type SpecialtyHue = "teal" | "violet" | "orange" | "green" | "amber" | "blue" | "pink"

export interface Specialty {
  id: string
  nameAr: string
  nameEn: string
  hue: SpecialtyHue
  icon: keyof typeof codepoints
}

/** A custom science has the name that the user typed in both `nameAr` and `nameEn`. */
export interface Science {
  id: string
  specialtyId: string
  nameAr: string
  nameEn: string
  builtIn: boolean
}

/** A built-in specialty with its sciences. A science's id is `<specialty id>.<slug>`. */
export interface SpecialtyDefinition extends Specialty {
  sciences: [slug: string, nameAr: string, nameEn: string][]
}
