export const auth = {
  tagline: "Catch the point before it strays",
  purpose:
    "Keep what you read and hear as text, photo or voice. Classify it, then find it again on all your devices.",
  signIn: "Sign in",
  otherLanguage: "العربية",
  connectionNeeded:
    "A connection is needed for the first sign-in. After that, Shawarid works offline.",
  sessionExpired:
    "You were signed out. Sign in again, and any notes that were waiting will upload.",
  emailTitle: "What is your email?",
  emailMessage:
    "We will send you a code. There is no password, and your first sign-in creates your account.",
  email: "Email address",
  invalidEmail: "Enter an address such as name@example.com.",
  sendCode: "Send code",
  codeTitle: "Enter the code",
  codeMessage: "We sent six digits, valid for 10 minutes, to",
  code: "Sign-in code",
  incompleteCode: "Enter all six digits.",
  confirm: "Continue",
  paste: "Paste",
  resend: "Send a new code",
  resendIn: "New code in {{time}}",
  resent: "A new code is on its way",
}
