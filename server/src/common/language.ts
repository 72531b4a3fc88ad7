import { createParamDecorator } from "@nestjs/common"
import type { Request } from "express"

export type Language = "ar" | "en"

/** The language that `Accept-Language` prefers. English is the default. */
export const RequestLanguage = createParamDecorator((_data, context): Language => {
  const request = context.switchToHttp().getRequest<Request>()
  return request.acceptsLanguages("en", "ar") === "ar" ? "ar" : "en"
})
