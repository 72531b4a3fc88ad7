import type { conflicts as english } from "../en/conflicts"
import type { ArabicCatalogue } from "../types"

export const conflicts: ArabicCatalogue<typeof english> = {
  title: "نسختان",
  bothEdited: "عُدّلت على جهازين، وحفظنا النسختين",
  editedAndDeleted: "عُدّلت على جهاز وحُذفت من آخر",
  explanation: "عُدّلت هذه الفائدة على جهازين. الكلمات المختلفة مظلَّلة.",
  deletedExplanation: "حُذفت هذه الفائدة من جهاز بعد تعديلها على آخر، فاحتفظنا لك بالتعديل.",
  original: "النسخة الحالية",
  copy: "النسخة الأخرى",
  keepOriginal: "أبقِ النسخة الحالية",
  keepCopy: "أبقِ النسخة الأخرى",
  keepBoth: "أبقِ النسختين",
  keepEdit: "أبقِ الفائدة",
  deleteEdit: "احذف الفائدة",
  differences: "في هذه النسخة وحدها: {{words}}",
  fields: {
    source: "المصدر",
    speaker: "القائل",
    chapter: "الباب",
    pageReference: "الصفحة",
    subjects: "العلوم",
  },
  none: "لا يوجد",
  confirmTitle: "هل تحذف النسخة التي لم تخترها؟",
  confirmMessage: "ستُزال من كل أجهزتك.",
  resolved: "تمت المراجعة",
  resolvedMessage: "رُوجعت هاتان النسختان من قبل.",
}
