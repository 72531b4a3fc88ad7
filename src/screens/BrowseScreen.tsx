import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SourceGroups } from "@/components/browse/SourceGroups"
import { SpecialtyGroups } from "@/components/browse/SpecialtyGroups"
import { TitleGroups } from "@/components/browse/TitleGroups"
import { TabHeader } from "@/components/ui/Header"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { useViewport } from "@/theme/viewport"

const SEGMENTS = [
  { value: "source", icon: "book-open" },
  { value: "science", icon: "tags" },
  { value: "title", icon: "type" },
] as const

type Segment = (typeof SEGMENTS)[number]["value"]

export function BrowseScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isWide } = useViewport()
  const [segment, setSegment] = useState<Segment>("source")
  const segmentedControl = (
    <SegmentedControl
      label={t("browse.segmentsLabel")}
      segments={SEGMENTS.map(item => ({ ...item, label: t(`browse.segments.${item.value}`) }))}
      value={segment}
      onChange={setSegment}
    />
  )

  return (
    <Screen>
      <TabHeader title={t("common.tabs.Browse")}>
        {isWide && <View className="max-w-120 flex-1">{segmentedControl}</View>}
        <IconButton
          icon="folder-cog"
          label={t("browse.manageSources")}
          className="-me-2.5"
          onPress={() => navigation.navigate("Sources")}
        />
      </TabHeader>
      {!isWide && <View className="px-4 pb-2.5">{segmentedControl}</View>}
      {segment === "source" && <SourceGroups />}
      {segment === "science" && <SpecialtyGroups />}
      {segment === "title" && <TitleGroups />}
    </Screen>
  )
}
