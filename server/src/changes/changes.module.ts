import { Module } from "@nestjs/common"
import { AccountWriter } from "./account-writer.js"
import { ChangeListener } from "./change-listener.js"
import { ChangeWaiters } from "./change-waiters.js"

@Module({
  providers: [AccountWriter, ChangeListener, ChangeWaiters],
  exports: [AccountWriter, ChangeWaiters],
})
export class ChangesModule {}
