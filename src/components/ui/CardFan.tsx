import type { ReactNode } from "react"
import { View } from "react-native"

import type { Hue } from "@/theme/colors"

import { Icon, type IconName } from "./Icon"

const WIDTH = 310
const HEIGHT = 180

interface FanCardProps {
  hue: Hue
  icon: IconName
  /** -1 is the left card, 0 the front one and 1 the right one. */
  position: number
}

function FanCard({ hue, icon, position }: FanCardProps): ReactNode {
  const transform = [
    { translateX: position * 84 },
    { translateY: Math.abs(position) * 15 },
    { rotate: `${position * 12}deg` },
  ]
  return (
    <View
      className={`absolute h-37 w-29 rounded-card pb-1.25 bg-${hue}-edge`}
      style={{ transform }}
    >
      <View className={`flex-1 gap-2.25 rounded-card p-4 bg-${hue}-solid`}>
        <View className="items-center pb-1">
          <Icon name={icon} size={30} color="white" />
        </View>
        <View className="h-1.75 rounded-full bg-white opacity-40" />
        <View className="h-1.75 w-4/5 rounded-full bg-white opacity-40" />
        <View className="h-1.75 w-1/2 rounded-full bg-white opacity-40" />
      </View>
    </View>
  )
}

interface CardFanProps {
  icon?: IconName
  scale?: number
}

/** The brand illustration: a text card in front of a photo card and a voice card. */
export function CardFan({ icon = "quote", scale = 1 }: CardFanProps): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: WIDTH * scale, height: HEIGHT * scale }}
    >
      <View
        className="items-center"
        style={{ width: WIDTH, height: HEIGHT, transform: [{ scale }] }}
      >
        <FanCard hue="violet" icon="image" position={-1} />
        <FanCard hue="orange" icon="mic" position={1} />
        <FanCard hue="teal" icon={icon} position={0} />
      </View>
    </View>
  )
}
