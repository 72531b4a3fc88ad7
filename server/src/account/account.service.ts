import { Injectable } from "@nestjs/common"
import { deleteCodesOfAddress } from "../auth/sign-in-codes.repository.js"
import { AccountWriter } from "../changes/account-writer.js"
import { notifyAccount } from "../changes/change-channel.js"
import { FileRemover } from "../media/file-remover.js"
import { deleteUser, updateUser } from "./account.repository.js"
import type { PutAccountRequest, User } from "./account.schemas.js"

@Injectable()
export class AccountService {
  constructor(
    private readonly writer: AccountWriter,
    private readonly fileRemover: FileRemover
  ) {}

  updateSettings(ownerId: string, settings: PutAccountRequest): Promise<User> {
    return this.writer.runTransaction(ownerId, transaction => updateUser(transaction, settings))
  }

  async deleteAccount(ownerId: string): Promise<void> {
    await this.writer.runTransaction(ownerId, async transaction => {
      const { connection } = transaction
      const user = await deleteUser(transaction)
      await deleteCodesOfAddress(connection, user.email)
      // The account's id is the prefix of all its storage keys.
      await this.fileRemover.scheduleRemoval(connection, ownerId)
      await notifyAccount(connection, ownerId)
    })
    await this.fileRemover.removeFile(ownerId)
  }
}
