import { Body, Controller, Delete, HttpCode, Put } from "@nestjs/common"
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger"
import { OwnerId } from "../auth/session.js"
import {
  putAccountSchema,
  userSchema,
  type PutAccountRequest,
  type User,
} from "./account.schemas.js"
import { AccountService } from "./account.service.js"

@Controller("account")
@ApiBearerAuth()
export class AccountController {
  constructor(private readonly accounts: AccountService) {}

  @Put()
  @ApiOkResponse({ standardSchema: userSchema })
  putAccount(
    @OwnerId() ownerId: string,
    @Body({ schema: putAccountSchema }) settings: PutAccountRequest
  ): Promise<User> {
    return this.accounts.updateSettings(ownerId, settings)
  }

  @Delete()
  @HttpCode(204)
  @ApiNoContentResponse({ description: "The account's rows, files and sessions are deleted." })
  deleteAccount(@OwnerId() ownerId: string): Promise<void> {
    return this.accounts.deleteAccount(ownerId)
  }
}
