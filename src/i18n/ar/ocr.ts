import type { ocr as english } from "../en/ocr"
import type { ArabicCatalogue } from "../types"

export const ocr: ArabicCatalogue<typeof english> = {
  extract: "استخراج النص",
  needsInternet: "يتطلب الإنترنت",
  offlineMessage: "يبدأ الاستخراج حين يعود الاتصال.",
  uploading: "جارٍ إرسال الصورة…",
  recognizing: "جارٍ قراءة النص…",
  progressMessage: "تستغرق الصفحة الكاملة بضع ثوانٍ.",
  emptyTitle: "لم يُعثر على نص في هذه الصورة",
  emptyMessage:
    "يمكن قراءة المطبوع بالعربية والإنجليزية. قُصّ الصورة على النص، أو التقطها من قرب في إضاءة جيدة.",
  backToNote: "العودة إلى الفائدة",
  failedTitle: "تعذّر استخراج النص",
  failedMessage: "{{reason}} صورتك باقية في الفائدة.",
  ready: "النص جاهز للمراجعة",
  review: "راجِع النص وصحّحه",
  reviewHint: "قابِل الأسماء والأرقام بالصورة.",
  keepPhoto: "الاحتفاظ بالصورة",
  useAsText: "استخدام النص",
  applied: "أُضيف النص إلى الفائدة",
  existingTitle: "في الفائدة نص سابق",
  existingMessage: "هل تضيف النص المستخرج بعده، أم تضعه مكانه؟",
  append: "إضافته بعده",
  replace: "وضعه مكانه",
  leaveTitle: "هل تتجاهل تصحيحاتك؟",
  leaveMessage: "لم يُضَف النص إلى الفائدة بعد.",
}
