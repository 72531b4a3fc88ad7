import { StatusBar } from "expo-status-bar"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { DownloadStatus } from "@/components/media/DownloadStatus"
import { useMedia, useMediaFile } from "@/components/media/useMediaFile"
import { ZoomablePhoto } from "@/components/media/ZoomablePhoto"
import { IconButton } from "@/components/ui/IconButton"
import { useSideInset } from "@/components/ui/useSideInset"
import type { RootScreenProps } from "@/navigation/routes"

export function PhotoViewerScreen({
  route,
  navigation,
}: RootScreenProps<"PhotoViewer">): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const sideInset = useSideInset()
  const { mediaId } = route.params
  const file = useMediaFile(mediaId, useMedia(mediaId))
  return (
    <View className="flex-1 bg-black" onAccessibilityEscape={navigation.goBack}>
      <StatusBar style="light" />
      <View
        className="absolute inset-x-0 z-10 flex-row"
        style={{
          top: insets.top + 8,
          paddingHorizontal: sideInset + 12,
          pointerEvents: "box-none",
        }}
      >
        <IconButton
          icon="x"
          color="white"
          label={t("common.close")}
          className="bg-black/70"
          onPress={navigation.goBack}
        />
      </View>
      {file.state === "ready" ? (
        <ZoomablePhoto uri={file.uri} />
      ) : (
        <View className="flex-1 justify-center p-4">
          {file.state !== "loading" && <DownloadStatus kind="image" file={file} />}
        </View>
      )}
    </View>
  )
}
