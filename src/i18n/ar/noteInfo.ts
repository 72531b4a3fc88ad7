import type { noteInfo as english } from "../en/noteInfo"
import type { ArabicCatalogue } from "../types"

export const noteInfo: ArabicCatalogue<typeof english> = {
  title: "معلومات الفائدة",
  expand: "توسيع بملء الشاشة",
  collapse: "تصغير",
  fields: {
    source: "المصدر",
    author: "المؤلف",
    chapter: "الباب",
    page: "الصفحة",
    speaker: "القائل",
    specialty: "التخصص",
    science: "العلم",
    created: "أُضيفت",
    updated: "عُدّلت",
    sync: "المزامنة",
  },
  synced: "محفوظة في حسابك",
  failed: "تعذّر رفع هذه الفائدة، وهي محفوظة على هذا الجهاز.",
  conflict: "حُفظت هذه النسخة لأن الفائدة تغيّرت على جهازين.",
  review: "مراجعة",
  compare: "مقارنة",
  copyWithCitation: "نسخ مع العزو",
}
