import { Body, Controller, HttpCode, Post } from "@nestjs/common"
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger"
import { RequestLanguage, type Language } from "../common/language.js"
import {
  signInResultSchema,
  startSignInSchema,
  verifyCodeSchema,
  type SignInResult,
  type StartSignInRequest,
  type VerifyCodeRequest,
} from "./auth.schemas.js"
import { AuthService } from "./auth.service.js"
import { CurrentSession, Public, type Session } from "./session.js"

@Controller("auth")
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post("start")
  @Public()
  @HttpCode(204)
  @ApiNoContentResponse({ description: "A code was mailed, whether or not the account exists." })
  startSignIn(
    @Body({ schema: startSignInSchema }) body: StartSignInRequest,
    @RequestLanguage() language: Language
  ): Promise<void> {
    return this.auth.sendCode(body.email, language)
  }

  @Post("verify")
  @Public()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: signInResultSchema })
  verifyCode(@Body({ schema: verifyCodeSchema }) body: VerifyCodeRequest): Promise<SignInResult> {
    return this.auth.verifyCode(body.email, body.code)
  }

  @Post("sign-out")
  @HttpCode(204)
  @ApiBearerAuth()
  @ApiNoContentResponse({ description: "The token is revoked." })
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.auth.revokeSession(session)
  }
}
