import { createHash, randomBytes, randomInt } from "node:crypto"

export function createSignInCode(): string {
  return String(randomInt(1_000_000)).padStart(6, "0")
}

export function createToken(): string {
  return randomBytes(32).toString("base64url")
}

export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("base64url")
}
