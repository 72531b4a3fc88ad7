import type { ComponentProps, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { getErrorMessage } from "@/i18n/errorMessage"
import type { Book } from "@/lib/sources/catalogue"

import type { BookLookupState } from "./useBookLookup"

interface BookLookupNoticeProps {
  state: BookLookupState
  /** There is an ISBN, and no connection to look it up. */
  needsConnection: boolean
  onAccept(book: Book): void
}

export function BookLookupNotice({
  state,
  needsConnection,
  onAccept,
}: BookLookupNoticeProps): ReactNode {
  const { t } = useTranslation()

  function getBanner(): ComponentProps<typeof Banner> | null {
    switch (state.status) {
      case "filled":
        return { icon: "circle-check", hue: "green", message: t("sources.catalogue.filled") }
      case "missing":
        return { icon: "search-x", hue: "amber", message: t("sources.catalogue.miss") }
      case "failed":
        return { icon: "circle-alert", hue: "red", message: getErrorMessage(state.error) }
      case "offered": {
        const book = [state.book.title, state.book.author].filter(Boolean).join(" · ")
        return {
          icon: "book-check",
          hue: "blue",
          message: t("sources.catalogue.found", { book }),
          action: { label: t("sources.catalogue.replace"), onPress: () => onAccept(state.book) },
        }
      }
      default:
        return needsConnection
          ? { icon: "cloud-off", hue: "amber", message: t("sources.catalogue.offline") }
          : null
    }
  }

  const banner = getBanner()
  useAnnouncement(banner?.message)
  return banner && <Banner {...banner} />
}
