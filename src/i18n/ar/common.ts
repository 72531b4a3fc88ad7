import type { common as english } from "../en/common"
import type { ArabicCatalogue } from "../types"

export const common: ArabicCatalogue<typeof english> = {
  appName: "شوارد",
  back: "رجوع",
  close: "إغلاق",
  cancel: "إلغاء",
  clear: "مسح",
  save: "حفظ",
  done: "تم",
  edit: "تعديل",
  delete: "حذف",
  undo: "تراجع",
  retry: "أعد المحاولة",
  more: "إجراءات أخرى",
  loading: "جارٍ التحميل",
  loadFailedTitle: "تعذّر العرض",
  loadFailedMessage: "لم يتغيّر شيء ولم يُحذف شيء. أعد المحاولة.",
  tooLong: "النص أطول من الحد، وأقصى عدد للأحرف {{limit, number}}.",
  noteCount_zero: "لا فوائد",
  noteCount_one: "فائدة واحدة",
  noteCount_two: "فائدتان",
  noteCount_few: "{{count, number}} فوائد",
  noteCount_many: "{{count, number}} فائدة",
  noteCount_other: "{{count, number}} فائدة",
  tabs: {
    Home: "الفوائد",
    Search: "البحث",
    Browse: "التصفح",
    Series: "السلاسل",
    Settings: "الإعدادات",
  },
}
