import { extendTailwindMerge } from "tailwind-merge"

/** Joins class names; of two that set the same property, the later one wins. */
export const mergeClassNames = extendTailwindMerge({
  extend: { theme: { radius: ["chip", "tile", "control", "card", "sheet"] } },
})
