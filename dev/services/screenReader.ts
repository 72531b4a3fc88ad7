import type { ScreenReader } from "@/services/types"

export const screenReader: ScreenReader = {
  announce(message) {
    const line = document.createElement("p")
    line.textContent = message
    document.getElementById("announcements")?.append(line)
  },
  focus(view) {
    // Unlike a screen reader's focus, the browser's would take the cursor out of a field.
    if (document.activeElement?.matches("input, textarea")) return
    const element = view as unknown as HTMLElement
    if (!element.hasAttribute("tabindex")) element.tabIndex = -1
    element.focus({ preventScroll: true })
  },
}
