import type { ReactNode } from "react"

import type { Hue } from "@/theme/colors"

import { Group } from "./Group"
import type { IconName } from "./Icon"
import { ListRow } from "./ListRow"
import { Sheet } from "./Sheet"

export interface MenuItem {
  title: string
  subtitle?: string
  icon: IconName
  hue?: Hue
  onPress(): void
}

interface MenuSheetProps {
  title: string
  items: MenuItem[]
  /** Also called before the `onPress` of the chosen item. */
  onClose(): void
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Group>
        {items.map(item => (
          <ListRow
            key={item.title}
            {...item}
            titleColor={item.hue === "red" ? "red-text" : undefined}
            trailing={null}
            onPress={() => {
              onClose()
              item.onPress()
            }}
          />
        ))}
      </Group>
    </Sheet>
  )
}
