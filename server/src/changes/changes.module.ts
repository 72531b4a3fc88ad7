import { Module } from "@nestjs/common"
import { AccountWriter } from "./account-writer.js"
import { ChangeListener } from "./change-listener.js"

@Module({ providers: [AccountWriter, ChangeListener], exports: [AccountWriter, ChangeListener] })
export class ChangesModule {}
