import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { StackHeader } from "@/components/ui/Header"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { showToast } from "@/components/ui/toastStore"
import { type CardText, MAX_CARD_LENGTH } from "@/lib/share/cardText"
import { useServices } from "@/services/context"
import { useViewport } from "@/theme/viewport"

import { useCardDesign } from "./cardDesign"
import { CardPreview } from "./CardPreview"
import { CardSnapshot } from "./CardSnapshot"
import { DesignControls } from "./DesignControls"

const PREVIEW_HEIGHT_RATIO = 0.41

export function CardDesigner({ text }: { text: CardText }): ReactNode {
  const { t } = useTranslation()
  const { shareFile } = useServices()
  const { isWide, height, hasLargeText } = useViewport()
  const design = useCardDesign()
  const [isSharing, setIsSharing] = useState(false)

  async function shareImage(pendingUri: Promise<string>): Promise<void> {
    try {
      await shareFile({ uri: await pendingUri, mimeType: "image/png", fileName: "shawarid.png" })
    } catch {
      const action = { label: t("common.retry"), onPress: () => setIsSharing(true) }
      showToast({ message: t("share.failed"), action })
    }
    setIsSharing(false)
  }

  return (
    <>
      {isSharing && <CardSnapshot text={text} design={design} onCapture={shareImage} />}
      <StackHeader title={t("share.title")}>
        <Button
          size="compact"
          icon="share-2"
          label={t("share.share")}
          isIconOnly={hasLargeText}
          isBusy={isSharing}
          className="me-2.5"
          onPress={() => setIsSharing(true)}
        />
      </StackHeader>
      <View className={isWide ? "flex-1 flex-row" : "flex-1"}>
        <View
          className={isWide ? "flex-1 ps-4 pb-4" : "px-4 pb-2.5"}
          style={!isWide && { height: height * PREVIEW_HEIGHT_RATIO }}
        >
          <CardPreview text={text} design={design} />
        </View>
        <View className="flex-1">
          <ScrollContent>
            {text.isTruncated && (
              <Banner
                icon="scissors"
                hue="amber"
                message={t("share.truncated", { limit: MAX_CARD_LENGTH })}
              />
            )}
            <DesignControls hasSource={text.sourceLine !== ""} />
          </ScrollContent>
        </View>
      </View>
    </>
  )
}
