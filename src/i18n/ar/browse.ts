import type { browse as english } from "../en/browse"
import type { ArabicCatalogue } from "../types"

export const browse: ArabicCatalogue<typeof english> = {
  segmentsLabel: "التصفح بحسب",
  segments: {
    source: "المصدر",
    science: "العلم",
    title: "العنوان",
  },
  manageSources: "إدارة المصادر",
  noSource: "بلا مصدر",
  unclassified: "غير مصنّفة",
  untitled: "بلا عنوان",
  noChapter: "بلا باب",
  letter: "حرف {{letter}}",
  numbers: "أرقام ورموز",
  listSeparator: "، ",
  emptyTitle: "لا شيء تتصفحه بعد",
  emptyMessage: "تجتمع فوائدك هنا تحت مصادرها وعلومها وعناوينها.",
  emptyGroupTitle: "لا فوائد هنا",
  emptyGroupMessage: "حُذفت فوائد هذا التصنيف أو نُقلت إلى غيره.",
}
