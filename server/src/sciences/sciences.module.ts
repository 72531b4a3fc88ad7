import { Module } from "@nestjs/common"
import { RecordsModule } from "../records/records.module.js"
import { SciencesController } from "./sciences.controller.js"
import { SciencesService } from "./sciences.service.js"

@Module({
  imports: [RecordsModule],
  controllers: [SciencesController],
  providers: [SciencesService],
})
export class SciencesModule {}
