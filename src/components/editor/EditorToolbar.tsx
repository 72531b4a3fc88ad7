import type { ReactNode } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"

import { Text } from "@/components/ui/Text"
import { useBottomInset } from "@/components/ui/useBottomInset"
import { useSideInset } from "@/components/ui/useSideInset"
import { useFormat } from "@/i18n/useFormat"
import { countCharacters, MAX_BODY_LENGTH } from "@/lib/notes/limits"
import { useViewport } from "@/theme/viewport"

import type { NoteForm } from "./useNoteForm"

interface EditorToolbarProps {
  form: NoteForm
  /** Controls before the counter. */
  children?: ReactNode
}

/** Floats at the bottom of the editor, and above the keyboard while it is open. */
export function EditorToolbar({ form, children }: EditorToolbarProps): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormat()
  const bottomInset = useBottomInset()
  const { isWide } = useViewport()
  const sideInset = useSideInset()
  const length = countCharacters(useWatch({ control: form.control, name: "body" }))
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={{
        position: "absolute",
        bottom: bottomInset + 10,
        // In two panes it stays under the text, clear of the classification fields.
        alignSelf: isWide ? "flex-start" : "center",
        marginHorizontal: isWide ? sideInset + 16 : 0,
        maxWidth: "94%",
      }}
    >
      <View className="min-h-13 flex-row items-center rounded-card border border-border bg-card px-1.5 shadow-[0_6px_20px_#00000022]">
        {children}
        <Text
          variant="tab"
          color={length > MAX_BODY_LENGTH ? "red-text" : "muted"}
          aria-label={t("editor.counterLabel", { length, limit: MAX_BODY_LENGTH })}
          className="shrink px-3"
        >
          {`${formatNumber(length)} / ${formatNumber(MAX_BODY_LENGTH)}`}
        </Text>
      </View>
    </KeyboardStickyView>
  )
}
