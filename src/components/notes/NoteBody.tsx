import { openBrowserAsync } from "expo-web-browser"
import type { ReactNode } from "react"
import { Text as NativeText, View } from "react-native"

import { Text } from "@/components/ui/Text"
import { showToast } from "@/components/ui/toastStore"
import { getErrorMessage } from "@/i18n/errorMessage"
import { splitByDirection } from "@/lib/text/blocks"
import { findLinks } from "@/lib/text/links"

function openLink(url: string): void {
  openBrowserAsync(url).catch(error => showToast({ message: getErrorMessage(error) }))
}

function renderWithLinks(text: string): ReactNode[] {
  const parts: ReactNode[] = []
  let offset = 0
  for (const { url, start, end } of findLinks(text)) {
    parts.push(
      text.slice(offset, start),
      <NativeText
        key={start}
        role="link"
        className="text-teal-text underline"
        onPress={() => openLink(url)}
      >
        {text.slice(start, end)}
      </NativeText>
    )
    offset = end
  }
  return [...parts, text.slice(offset)]
}

/** A note's text for reading: selectable, with links, each paragraph in its own direction. */
export function NoteBody({ body }: { body: string }): ReactNode {
  if (body.trim() === "") return null
  return (
    <View>
      {splitByDirection(body).map((block, index) => (
        <Text key={index} selectable variant="reading" direction={block.direction}>
          {renderWithLinks(block.text)}
        </Text>
      ))}
    </View>
  )
}
