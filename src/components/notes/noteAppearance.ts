import type { IconName } from "@/components/ui/Icon"
import type { NoteType } from "@/lib/notes/types"
import type { Hue } from "@/theme/colors"

export const NOTE_TYPE_APPEARANCE: Record<NoteType, { icon: IconName; hue: Hue }> = {
  text: { icon: "type", hue: "teal" },
  image: { icon: "camera", hue: "violet" },
  audio: { icon: "mic", hue: "orange" },
}
