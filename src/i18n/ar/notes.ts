import type { notes as english } from "../en/notes"
import type { ArabicCatalogue } from "../types"

export const notes: ArabicCatalogue<typeof english> = {
  newNote: "فائدة جديدة",
  emptyTitle: "أضف فائدتك الأولى",
  emptyMessage: "اكتبها، أو صوّر صفحتها، أو سجّلها بصوتك. تُحفظ حتى دون اتصال.",
  types: {
    text: "نص",
    image: "صورة",
    audio: "صوت",
  },
  untitled: {
    text: "فائدة",
    image: "فائدة مصوّرة",
    audio: "فائدة صوتية",
  },
  periods: {
    today: "اليوم",
    yesterday: "أمس",
    week: "هذا الأسبوع",
  },
  syncStates: {
    pending: "بانتظار الرفع",
    failed: "تعذّر الرفع",
    conflict: "نسخة متعارضة",
  },
  draftFound: "مسودة لم تُحفظ: {{title}}",
  resumeDraft: "أكمل",
  copy: "نسخ النص",
  copied: "نُسخ النص",
  deleted: "حُذفت الفائدة",
  goBack: "عودة",
  missingTitle: "حُذفت هذه الفائدة",
  missingMessage: "أُزيلت من هذا الجهاز أو من جهاز آخر.",
}
