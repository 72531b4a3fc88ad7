import type { editor as english } from "../en/editor"
import type { ArabicCatalogue } from "../types"

export const editor: ArabicCatalogue<typeof english> = {
  title: "عنوان الفائدة",
  body: "نص الفائدة",
  bodyPlaceholder: "اكتب الفائدة…",
  counterLabel: "عدد الأحرف {{length, number}} من {{limit, number}}",
  contentRequired: "أضف نصًّا أو صورة أو تسجيلًا أولًا.",
  saved: "حُفظت الفائدة",
  leaveTitle: "هل تحفظ التغييرات؟",
  leaveMessage: "إن خرجت دون حفظ فستضيع.",
  saveAndClose: "احفظ وأغلق",
  discard: "تجاهل التغييرات",
  keepEditing: "واصل التحرير",
}
