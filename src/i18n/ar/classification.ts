import type { classification as english } from "../en/classification"
import type { ArabicCatalogue } from "../types"

export const classification: ArabicCatalogue<typeof english> = {
  sciences: "العلوم",
  source: "المصدر",
  speaker: "القائل",
  chapter: "الباب",
  pageReference: "الصفحة",
  placeholders: {
    sciences: "اختر العلوم",
    source: "اختر أو أضف",
    speaker: "صاحب القول",
    chapter: "الباب أو الفصل",
    pageReference: "الجزء / الصفحة",
  },
  suggestion: "اقتراح: {{text}}",
  suggestionCount_zero: "لا اقتراحات",
  suggestionCount_one: "اقتراح واحد",
  suggestionCount_two: "اقتراحان",
  suggestionCount_few: "{{count, number}} اقتراحات",
  suggestionCount_many: "{{count, number}} اقتراحًا",
  suggestionCount_other: "{{count, number}} اقتراح",
  reuse: "مثل الفائدة السابقة",
  reused: "صُنّفت مثل الفائدة السابقة",
  recent: "المستخدمة مؤخرًا",
}
