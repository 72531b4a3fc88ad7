import type { ReactNode } from "react"

import { Group } from "@/components/ui/Group"

import { InfoRow, type InfoRowProps } from "./InfoRow"

interface InfoGroupProps {
  rows: InfoRowProps[]
  numberOfLines?: number
}

export function InfoGroup({ rows, numberOfLines }: InfoGroupProps): ReactNode {
  if (rows.length === 0) return null
  return (
    <Group>
      {rows.map((row, index) => (
        <InfoRow key={index} {...row} numberOfLines={numberOfLines} />
      ))}
    </Group>
  )
}
