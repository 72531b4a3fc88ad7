import { Module } from "@nestjs/common"
import { RecordsModule } from "../records/records.module.js"
import { NotesController } from "./notes.controller.js"
import { NotesService } from "./notes.service.js"

@Module({ imports: [RecordsModule], controllers: [NotesController], providers: [NotesService] })
export class NotesModule {}
