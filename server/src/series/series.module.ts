import { Module } from "@nestjs/common"
import { RecordsModule } from "../records/records.module.js"
import { SeriesController } from "./series.controller.js"
import { SeriesService } from "./series.service.js"

@Module({ imports: [RecordsModule], controllers: [SeriesController], providers: [SeriesService] })
export class SeriesModule {}
