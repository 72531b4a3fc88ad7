type PluralForm = "zero" | "one" | "two" | "few" | "many" | "other"

type ExpandPlural<Key> = Key extends `${infer Stem}_other` ? `${Stem}_${PluralForm}` : Key

/** The keys of an English catalogue, with all six Arabic forms of each plural. */
export type ArabicCatalogue<English> = {
  [Key in keyof English as ExpandPlural<Key>]: English[Key] extends string
    ? string
    : ArabicCatalogue<English[Key]>
}
