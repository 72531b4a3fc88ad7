import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { Group } from "@/components/ui/Group"
import { ListRow } from "@/components/ui/ListRow"
import { Sheet } from "@/components/ui/Sheet"
import { type LanguageSetting, useLanguage, useLanguageSetting } from "@/i18n/language"

const SETTINGS: LanguageSetting[] = ["system", "ar", "en"]

export function LanguageRow(): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  const currentSetting = useLanguageSetting(state => state.language)
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        icon="languages"
        hue="pink"
        title={t("settings.language")}
        value={t(`settings.languages.${language}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("settings.language")} onClose={() => setIsOpen(false)}>
          <Group>
            {SETTINGS.map(setting => (
              <ChoiceRow
                key={setting}
                role="radio"
                title={t(`settings.languages.${setting}`)}
                isChecked={setting === currentSetting}
                onPress={() => {
                  setIsOpen(false)
                  useLanguageSetting.setState({ language: setting })
                }}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  )
}
