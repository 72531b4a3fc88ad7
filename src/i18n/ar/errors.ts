import type { errors as english } from "../en/errors"
import type { ArabicCatalogue } from "../types"

export const errors: ArabicCatalogue<typeof english> = {
  network: "تعذّر الوصول إلى الخادم. تحقّق من اتصالك ثم أعد المحاولة.",
  timeout: "تأخّر ردّ الخادم. أعد المحاولة.",
  unexpected_response: "لم تصل هذه الشبكة إلى شوارد. قد تحتاج إلى تسجيل الدخول إلى شبكة الواي فاي.",
  invalid_code: "الرمز غير صحيح. راجعه ثم أعد المحاولة.",
  code_expired: "انتهت صلاحية الرمز. اطلب رمزًا جديدًا.",
  too_many_codes: "أُرسلت رموز كثيرة إلى هذا البريد. استخدم آخرها أو حاول بعد ساعة.",
  too_many_attempts: "أُدخلت رموز خاطئة كثيرة. حاول لاحقًا.",
  rate_limited: "الطلبات كثيرة. انتظر قليلًا ثم أعد المحاولة.",
  mail_unavailable: "تعذّر إرسال الرسالة. أعد المحاولة بعد قليل.",
  service_unavailable: "الخادم غير متاح الآن. أعد المحاولة بعد قليل.",
  internal_error: "حدث خلل في الخادم. أعد المحاولة بعد قليل.",
  validation_failed: "لم يقبل الخادم هذه البيانات. عدّلها ثم أعد المحاولة.",
  payload_too_large: "الحجم أكبر من الحد المسموح برفعه.",
  unsupported_media_type: "لا يمكن رفع هذا النوع من الملفات.",
  media_missing: "لم تعد الصورة أو التسجيل متاحًا. النص محفوظ، فعدّل الفائدة لتستبدل الملف أو تزيله.",
  disk_full: "امتلأت مساحة الجهاز. أفرغ بعضها ثم أعد المحاولة.",
  unknown: "لم تتم العملية. أعد المحاولة.",
}
