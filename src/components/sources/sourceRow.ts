import type { TFunction } from "i18next"

import type { ListRowProps } from "@/components/ui/ListRow"
import type { Source } from "@/lib/sources/types"

import { getSourceHue, getSourceIcon } from "./sourceIcons"

/** The props that show `source` as a card in a `ListRow` or a `ChoiceRow`. */
export function getSourceRowProps(
  { name, kind, author }: Source,
  t: TFunction
): Pick<ListRowProps, "icon" | "hue" | "title" | "subtitle" | "className"> {
  return {
    icon: getSourceIcon(kind),
    hue: getSourceHue(kind),
    title: name,
    subtitle: [kind && t(`sources.kinds.${kind}`), author].filter(Boolean).join(" · "),
    className: "min-h-16 grow rounded-card bg-card",
  }
}
