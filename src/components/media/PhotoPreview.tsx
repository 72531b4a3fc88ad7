import { useNavigation } from "@react-navigation/native"
import { Image } from "expo-image"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Touchable } from "@/components/ui/Touchable"

const PAGE_ASPECT_RATIO = 3 / 4

interface PhotoPreviewProps {
  mediaId: string
  uri: string
  maxHeight: number
}

/** The whole photo at the width of its parent. Pressing it opens the viewer. */
export function PhotoPreview({ mediaId, uri, maxHeight }: PhotoPreviewProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [width, setWidth] = useState(0)
  const [aspectRatio, setAspectRatio] = useState(PAGE_ASPECT_RATIO)
  return (
    <Touchable
      label={t("media.photo.open")}
      className="overflow-hidden rounded-card bg-canvas"
      style={{ height: width > 0 ? Math.min(width / aspectRatio, maxHeight) : maxHeight }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onPress={() => navigation.navigate("PhotoViewer", { mediaId })}
    >
      <Image
        source={uri}
        contentFit="contain"
        accessibilityLabel={t("media.photo.label")}
        style={{ flex: 1 }}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
      <View className="absolute end-2 top-2 rounded-chip bg-black/50 p-1.5">
        <Icon name="maximize-2" size={16} color="white" />
      </View>
    </Touchable>
  )
}
