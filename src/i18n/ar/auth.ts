import type { auth as english } from "../en/auth"
import type { ArabicCatalogue } from "../types"

export const auth: ArabicCatalogue<typeof english> = {
  tagline: "قيِّد الفائدة قبل أن تشرد",
  purpose: "اجمع ما تقرأ وتسمع نصًّا وصورة وصوتًا، وصنّفه، ثم اعثر عليه في كل أجهزتك.",
  signIn: "تسجيل الدخول",
  otherLanguage: "English",
  connectionNeeded: "يلزم الاتصال بالإنترنت لتسجيل الدخول أول مرة، وبعدها يعمل شوارد دون اتصال.",
  sessionExpired: "انتهت جلستك. سجّل الدخول من جديد لتُرفع الفوائد التي كانت تنتظر.",
  emailTitle: "ما بريدك الإلكتروني؟",
  emailMessage: "سنرسل إليك رمزًا للدخول. لا كلمة مرور، ويُنشأ حسابك عند أول دخول.",
  email: "البريد الإلكتروني",
  invalidEmail: "اكتب بريدًا صحيحًا، مثل name@example.com",
  sendCode: "أرسل الرمز",
  codeTitle: "أدخل الرمز",
  codeMessage: "أرسلنا رمزًا من ستة أرقام، صالحًا لعشر دقائق، إلى",
  code: "رمز الدخول",
  incompleteCode: "أدخل الأرقام الستة كلها.",
  confirm: "متابعة",
  paste: "لصق",
  resend: "أرسل رمزًا جديدًا",
  resendIn: "رمز جديد بعد {{time}}",
  resent: "أرسلنا رمزًا جديدًا",
}
