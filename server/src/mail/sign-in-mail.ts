import type { Language } from "../common/language.js"
import type { MailContent } from "./mailer.js"

const MESSAGES = {
  ar: {
    direction: "rtl",
    appName: "شوارد",
    subject: (code: string): string => `رمز الدخول إلى شوارد: ${code}`,
    heading: "رمز الدخول",
    instruction: "أدخل هذا الرمز في التطبيق لتصل إلى فوائدك.",
    validity: (minutes: number): string =>
      `الرمز صالح لمرة واحدة خلال ${minutes.toLocaleString("ar-EG")} دقائق. لا تشاركه مع أحد.`,
    footer: "إن لم تطلب هذا الرمز فتجاهل الرسالة؛ لن يدخل أحد إلى حسابك من دونه.",
  },
  en: {
    direction: "ltr",
    appName: "Shawarid",
    subject: (code: string): string => `Your Shawarid sign-in code: ${code}`,
    heading: "Your sign-in code",
    instruction: "Enter this code in the app to open your notes.",
    validity: (minutes: number): string =>
      `It works once, within ${minutes} minutes. Don't share it with anyone.`,
    footer: "If you didn't ask for this code, ignore this email. Nobody can sign in without it.",
  },
}

const FONT_FAMILY = "'IBM Plex Sans Arabic',-apple-system,'Segoe UI',Roboto,Tahoma,sans-serif"

/** The HTML uses tables and inline styles, which every mail client supports. */
export function renderSignInMail(
  code: string,
  lifetimeMinutes: number,
  language: Language
): MailContent {
  const { direction, appName, heading, instruction, footer, ...messages } = MESSAGES[language]
  const subject = messages.subject(code)
  const validity = messages.validity(lifetimeMinutes)

  const html = `<!doctype html>
<html lang="${language}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${subject}</title>
<style>
@media (prefers-color-scheme: dark) {
  .canvas { background: #141418 !important; }
  .card { background: #222228 !important; color: #f6f6f8 !important; }
  .muted { color: #a5a5b0 !important; }
  .brand { color: #84d5d9 !important; }
  .code { background: #17383a !important; color: #84d5d9 !important; }
}
</style>
</head>
<body class="canvas" style="margin:0;background:#f2f2f5">
<table role="presentation" dir="${direction}" width="100%" cellpadding="0" cellspacing="0" style="max-width:472px;margin:0 auto;padding:32px 16px;font-family:${FONT_FAMILY};line-height:1.7;text-align:center">
<tr><td class="brand" style="padding-bottom:20px;font-size:28px;font-weight:700;color:#0d7c82">${appName}</td></tr>
<tr><td class="card" style="padding:28px 24px;border-radius:18px;background:#ffffff;color:#16161b">
<h1 style="margin:0 0 4px;font-size:22px">${heading}</h1>
<p style="margin:0 0 20px;font-size:17px">${instruction}</p>
<p class="code" dir="ltr" style="margin:0 0 20px;padding:12px 0 12px 8px;border-radius:14px;background:#dbf0f0;color:#0a5d62;font-size:36px;font-weight:700;letter-spacing:8px">${code}</p>
<p class="muted" style="margin:0;font-size:15px;color:#65656f">${validity}</p>
</td></tr>
<tr><td class="muted" style="padding:20px 24px 0;font-size:13px;color:#65656f">${footer}</td></tr>
</table>
</body>
</html>`

  return { subject, html, text: [instruction, code, validity, footer].join("\n\n") }
}
