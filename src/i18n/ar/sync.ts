import type { sync as english } from "../en/sync"
import type { ArabicCatalogue } from "../types"

export const sync: ArabicCatalogue<typeof english> = {
  badge: {
    synced: "تمت المزامنة",
    pending: "{{total, number}} بانتظار الرفع",
    offline: "دون اتصال",
    offlinePending: "دون اتصال · {{total, number}} بالانتظار",
    attention: "تحتاج مراجعتك",
    receiving: "جارٍ المزامنة",
  },
  initialTitle: "جارٍ جلب فوائدك",
  initialProgress: "{{received, number}} من {{total, number}}",
}
