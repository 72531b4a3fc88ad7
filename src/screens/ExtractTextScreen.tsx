import { CommonActions } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { useLeaveGuard } from "@/components/editor/useLeaveGuard"
import { ExtractionLayout } from "@/components/ocr/ExtractionLayout"
import { ExtractionReview } from "@/components/ocr/ExtractionReview"
import { ExtractionStatus, ExtractionStatusAction } from "@/components/ocr/ExtractionStatus"
import { useTextExtraction } from "@/components/ocr/useTextExtraction"
import { Button } from "@/components/ui/Button"
import { ConfirmSheet } from "@/components/ui/ConfirmSheet"
import { StackHeader } from "@/components/ui/Header"
import { Screen } from "@/components/ui/Screen"
import type { Extraction } from "@/lib/ocr/extraction"
import type { RootScreenProps } from "@/navigation/routes"

export function ExtractTextScreen({
  navigation,
  route,
}: RootScreenProps<"ExtractText">): ReactNode {
  const { mediaId, editorKey, hasBody } = route.params
  const { t } = useTranslation()
  const extraction = useTextExtraction(mediaId)
  const [correctedText, setCorrectedText] = useState<string | null>(null)
  const [keepsPhoto, setKeepsPhoto] = useState(true)
  const [isAskingMode, setIsAskingMode] = useState(false)
  const recognizedText = extraction.state === "ready" ? extraction.text : ""
  const text = correctedText ?? recognizedText
  const guard = useLeaveGuard(text !== recognizedText)

  function returnText(mode: Extraction["mode"]): void {
    const accepted: Extraction = { text, mode, keepsPhoto }
    navigation.dispatch({ ...CommonActions.setParams({ extraction: accepted }), source: editorKey })
    setIsAskingMode(false)
    guard.leave()
  }

  const action =
    extraction.state === "ready" ? (
      <Button
        icon="scan-text"
        label={t("ocr.useAsText")}
        disabled={text.trim() === ""}
        onPress={() => (hasBody ? setIsAskingMode(true) : returnText("replace"))}
      />
    ) : (
      <ExtractionStatusAction extraction={extraction} />
    )

  return (
    <Screen>
      <StackHeader title={t("ocr.extract")} />
      <ExtractionLayout mediaId={mediaId} action={action}>
        {extraction.state === "ready" ? (
          <ExtractionReview
            text={text}
            keepsPhoto={keepsPhoto}
            onChangeText={setCorrectedText}
            onChangeKeepsPhoto={setKeepsPhoto}
          />
        ) : (
          <ExtractionStatus extraction={extraction} />
        )}
      </ExtractionLayout>
      {isAskingMode && (
        <ConfirmSheet
          title={t("ocr.existingTitle")}
          message={t("ocr.existingMessage")}
          confirm={{ label: t("ocr.append"), onPress: () => returnText("append") }}
          alternative={{
            label: t("ocr.replace"),
            hue: "red",
            onPress: () => returnText("replace"),
          }}
          onClose={() => setIsAskingMode(false)}
        />
      )}
      {guard.isAsking && (
        <ConfirmSheet
          title={t("ocr.leaveTitle")}
          message={t("ocr.leaveMessage")}
          confirm={{ label: t("editor.discard"), hue: "red", onPress: guard.leave }}
          cancelLabel={t("editor.keepEditing")}
          onClose={guard.stay}
        />
      )}
    </Screen>
  )
}
