import { Body, Controller, Delete, Param, Put, Query } from "@nestjs/common"
import { ApiBearerAuth, ApiOkResponse } from "@nestjs/swagger"
import { OwnerId } from "../auth/session.js"
import { idSchema } from "../common/field-schemas.js"
import { RequestLanguage, type Language } from "../common/language.js"
import { deleteMutationSchema, type DeleteMutation } from "../records/record.schemas.js"
import {
  putNoteSchema,
  noteResultSchema,
  type PutNoteRequest,
  type NoteResult,
} from "./notes.schemas.js"
import { NotesService } from "./notes.service.js"

@Controller("notes")
@ApiBearerAuth()
export class NotesController {
  constructor(private readonly notes: NotesService) {}

  @Put(":id")
  @ApiOkResponse({ standardSchema: noteResultSchema })
  putNote(
    @OwnerId() ownerId: string,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: putNoteSchema }) request: PutNoteRequest,
    @RequestLanguage() language: Language
  ): Promise<NoteResult> {
    return this.notes.putNote(ownerId, id, request, language)
  }

  @Delete(":id")
  @ApiOkResponse({ standardSchema: noteResultSchema })
  deleteNote(
    @OwnerId() ownerId: string,
    @Param("id", { schema: idSchema }) id: string,
    @Query({ schema: deleteMutationSchema }) request: DeleteMutation,
    @RequestLanguage() language: Language
  ): Promise<NoteResult> {
    return this.notes.deleteNote(ownerId, id, request, language)
  }
}
