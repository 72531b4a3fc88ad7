import { Module } from "@nestjs/common"
import { ChangesModule } from "../changes/changes.module.js"
import { MutationService } from "./mutation.service.js"

@Module({ imports: [ChangesModule], providers: [MutationService], exports: [MutationService] })
export class RecordsModule {}
