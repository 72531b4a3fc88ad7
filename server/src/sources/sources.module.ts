import { Module } from "@nestjs/common"
import { RecordsModule } from "../records/records.module.js"
import { SourcesController } from "./sources.controller.js"
import { SourcesService } from "./sources.service.js"

@Module({ imports: [RecordsModule], controllers: [SourcesController], providers: [SourcesService] })
export class SourcesModule {}
