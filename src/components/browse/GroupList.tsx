import { useNavigation, useScrollToTop } from "@react-navigation/native"
import { type ComponentProps, type ReactNode, useRef } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { CardList, type CardListProps, type CardListRef } from "@/components/ui/CardList"
import { EmptyState } from "@/components/ui/EmptyState"
import { QueryView } from "@/components/ui/QueryView"

interface GroupListProps<Group> extends Omit<CardListProps<Group>, "items"> {
  query: ComponentProps<typeof QueryView<Group[]>>["query"]
}

/** The groups of one Browse segment. Every note is in a group, so none means an empty account. */
export function GroupList<Group>({ query, ...props }: GroupListProps<Group>): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const listRef = useRef<CardListRef<Group>>(null)
  useScrollToTop(listRef)
  return (
    <QueryView query={query}>
      {groups =>
        groups.length > 0 ? (
          <CardList ref={listRef} items={groups} {...props} />
        ) : (
          <EmptyState
            icon="library"
            title={t("browse.emptyTitle")}
            message={t("browse.emptyMessage")}
          >
            <Button
              icon="plus"
              label={t("notes.newNote")}
              className="self-center"
              onPress={() => navigation.navigate("NoteEditor", {})}
            />
          </EmptyState>
        )
      }
    </QueryView>
  )
}
