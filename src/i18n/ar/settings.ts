import type { settings as english } from "../en/settings"
import type { ArabicCatalogue } from "../types"

export const settings: ArabicCatalogue<typeof english> = {
  appearance: "المظهر",
  theme: "السمة",
  themes: {
    system: "النظام",
    light: "فاتح",
    dark: "داكن",
  },
  textSize: "حجم النص",
  yourNotes: "فوائدك",
  sources: "المصادر",
  app: "التطبيق",
  language: "اللغة",
  languages: {
    system: "لغة الجهاز",
    ar: "العربية",
    en: "English",
  },
  storage: "مساحة التخزين",
  storageUsed: "الصور والتسجيلات على هذا الجهاز",
  storageEvictable: "المرفوع منها إلى حسابك",
  storageMessage: "يمكن إزالة الملفات المرفوعة من هذا الجهاز، وتُنزَّل من جديد عند فتح فوائدها.",
  freeUpSpace: "أفرغ المساحة",
  spaceFreed: "أُفرغت المساحة",
  about: "الإصدار والتراخيص",
  version: "الإصدار {{version}}",
  licences: "الخطوط والمكتبات المفتوحة المصدر",
  signOut: "تسجيل الخروج",
  signOutTitle: "هل تسجّل الخروج؟",
  signOutMessage: "تبقى فوائدك في حسابك، وتُزال من هذا الجهاز.",
  signOutPending_zero: "لا تغييرات بانتظار الرفع.",
  signOutPending_one: "تغيير واحد لم يُرفع بعد، وسيبقى على هذا الجهاز حتى تسجّل الدخول منه مرة أخرى.",
  signOutPending_two: "تغييران لم يُرفعا بعد، وسيبقيان على هذا الجهاز حتى تسجّل الدخول منه مرة أخرى.",
  signOutPending_few:
    "{{count, number}} تغييرات لم تُرفع بعد، وستبقى على هذا الجهاز حتى تسجّل الدخول منه مرة أخرى.",
  signOutPending_many:
    "{{count, number}} تغييرًا لم تُرفع بعد، وستبقى على هذا الجهاز حتى تسجّل الدخول منه مرة أخرى.",
  signOutPending_other:
    "{{count, number}} تغيير لم تُرفع بعد، وستبقى على هذا الجهاز حتى تسجّل الدخول منه مرة أخرى.",
  deleteAccount: "حذف الحساب",
  deleteTitle: "هل تحذف حسابك؟",
  deleteMessage:
    "ستُمحى كل الفوائد والصور والتسجيلات نهائيًّا من كل أجهزتك. صدّر فوائدك أولًا إن أردت نسخة منها.",
  deleteWord: "حذف",
  deletePrompt: "اكتب «{{word}}» للتأكيد",
  deleteForever: "احذف نهائيًّا",
  deleteOffline: "يلزم الاتصال بالإنترنت لحذف الحساب.",
}
