import type { ReactNode } from "react"

import { StatusCard, type StatusCardProps } from "@/components/ui/StatusCard"
import { useAnnouncement } from "@/components/ui/useAnnouncement"

/** A state of an export or an import, which the screen reader speaks when it appears. */
export function JobCard(props: StatusCardProps): ReactNode {
  useAnnouncement(`${props.title}. ${props.message}`)
  return <StatusCard {...props} />
}
