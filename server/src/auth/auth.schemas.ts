import { z } from "zod"
import { userSchema } from "../account/account.schemas.js"

/** Text pasted from a right-to-left context often includes invisible direction marks. */
function removeFormatCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, "")
}

/** The low four bits of an Arabic-Indic or Persian digit's code point are its value. */
function convertToAsciiDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
}

const emailSchema = z
  .string()
  .overwrite(removeFormatCharacters)
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email())

const codeSchema = z
  .string()
  .overwrite(code => convertToAsciiDigits(removeFormatCharacters(code)).replace(/\s/g, ""))
  .regex(/^\d{6}$/, "must be six digits")

export const startSignInSchema = z.object({ email: emailSchema }).meta({ id: "StartSignInRequest" })
export type StartSignInRequest = z.infer<typeof startSignInSchema>

export const verifyCodeSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: "VerifyCodeRequest" })
export type VerifyCodeRequest = z.infer<typeof verifyCodeSchema>

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "SignInResult" })
export type SignInResult = z.infer<typeof signInResultSchema>
