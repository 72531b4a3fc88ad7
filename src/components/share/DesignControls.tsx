import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { Group } from "@/components/ui/Group"
import { Icon } from "@/components/ui/Icon"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { Slider } from "@/components/ui/Slider"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { i18n } from "@/i18n"
import { useFormat } from "@/i18n/useFormat"
import { type BackgroundId, BACKGROUNDS } from "@/lib/share/backgrounds"

import { CardArtwork } from "./CardArtwork"
import { useCardDesign } from "./cardDesign"
import { CARD_FONTS, type CardFontId } from "./cardFonts"

const SHAPES = [
  { value: "square", icon: "square" },
  { value: "portrait", icon: "rectangle-vertical" },
  { value: "story", icon: "smartphone" },
] as const
const FONT_SIZE_RANGE = { minimumValue: 16, maximumValue: 48, step: 1, accessibilityStep: 2 }
/** A swatch shows a corner of a card of this size, so its ornament can be made out. */
const SWATCH_CARD_SIZE = 130

function OptionStrip({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-1">
      <SectionTitle>{label}</SectionTitle>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
        <View role="radiogroup" aria-label={label} className="flex-row gap-1.5 px-4">
          {children}
        </View>
      </ScrollView>
    </View>
  )
}

function BackgroundOption({ id }: { id: BackgroundId }): ReactNode {
  const { t } = useTranslation()
  const isSelected = useCardDesign(design => design.backgroundId === id)
  return (
    <Touchable
      role="radio"
      label={t(`share.backgrounds.${id}`)}
      aria-checked={isSelected}
      className={`rounded-card border-2 p-0.5 ${isSelected ? "border-teal-text" : "border-transparent"}`}
      onPress={() => useCardDesign.setState({ backgroundId: id })}
    >
      <View className="size-13 [direction:ltr] overflow-hidden rounded-control border border-border">
        <View className="absolute start-0 bottom-0">
          <CardArtwork
            background={BACKGROUNDS[id]}
            width={SWATCH_CARD_SIZE}
            height={SWATCH_CARD_SIZE}
          />
        </View>
      </View>
    </Touchable>
  )
}

function FontOption({ id }: { id: CardFontId }): ReactNode {
  const { t } = useTranslation()
  const isSelected = useCardDesign(design => design.fontId === id)
  return (
    <Touchable
      role="radio"
      label={t(`share.fonts.${id}`)}
      aria-checked={isSelected}
      className={`justify-center rounded-control px-4 ${isSelected ? "bg-teal-tint" : "bg-card"}`}
      onPress={() => useCardDesign.setState({ fontId: id })}
    >
      <Text
        variant="heading"
        color={isSelected ? "teal-text" : "foreground"}
        style={{ fontFamily: CARD_FONTS[id].fontFamily, fontSize: 19, lineHeight: 46 }}
      >
        {i18n.t(`share.fonts.${id}`, { lng: "ar" })}
      </Text>
    </Touchable>
  )
}

export function DesignControls({ hasSource }: { hasSource: boolean }): ReactNode {
  const { t } = useTranslation()
  const { formatNumber } = useFormat()
  const { shape, fontSize, showsSource } = useCardDesign()

  function setFontSize(size: number): void {
    useCardDesign.setState({ fontSize: Math.round(size) })
  }

  return (
    <>
      <SegmentedControl
        label={t("share.shape")}
        segments={SHAPES.map(item => ({ ...item, label: t(`share.shapes.${item.value}`) }))}
        value={shape}
        onChange={value => useCardDesign.setState({ shape: value })}
      />
      <OptionStrip label={t("share.background")}>
        {(Object.keys(BACKGROUNDS) as BackgroundId[]).map(id => (
          <BackgroundOption key={id} id={id} />
        ))}
      </OptionStrip>
      <OptionStrip label={t("share.font")}>
        {(Object.keys(CARD_FONTS) as CardFontId[]).map(id => (
          <FontOption key={id} id={id} />
        ))}
      </OptionStrip>
      <Group>
        <View className="flex-row items-center gap-2.5 px-4 py-1">
          <Icon name="a-large-small" />
          <Slider
            {...FONT_SIZE_RANGE}
            label={t("share.fontSize")}
            value={fontSize}
            valueText={formatNumber(fontSize)}
            onValueChange={setFontSize}
            onCommit={setFontSize}
          />
          <Text aria-hidden variant="label" align="center" className="min-w-6">
            {formatNumber(fontSize)}
          </Text>
        </View>
        <ChoiceRow
          role="checkbox"
          title={t("share.showSource")}
          subtitle={hasSource ? null : t("share.noSource")}
          disabled={!hasSource}
          isChecked={hasSource && showsSource}
          onPress={() => useCardDesign.setState({ showsSource: !showsSource })}
        />
      </Group>
    </>
  )
}
