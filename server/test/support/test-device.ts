import { randomUUID } from "node:crypto"
import request, { type Agent, type Test } from "supertest"
import type { User } from "../../src/account/account.schemas.js"
import * as notes from "../../src/notes/notes.schemas.js"
import type { DeleteMutation } from "../../src/records/record.schemas.js"
import * as sciences from "../../src/sciences/sciences.schemas.js"
import * as series from "../../src/series/series.schemas.js"
import * as sources from "../../src/sources/sources.schemas.js"
import { syncPageSchema, type SyncPage } from "../../src/sync/sync.schemas.js"
import {
  createDeleteQuery,
  createNoteRequest,
  createRecording,
  createScienceRequest,
  createSeriesRequest,
  createSourceRequest,
} from "./factories.js"

type Deletion = Partial<DeleteMutation>

/** A signed-in client. Its record methods expect 200, and check the body against the API's schema. */
export class TestDevice {
  constructor(
    private readonly url: string,
    readonly token: string,
    readonly user: User
  ) {}

  get http(): Agent {
    return request.agent(this.url).auth(this.token, { type: "bearer" })
  }

  /** The same session on another server process. */
  connectTo(url: string): TestDevice {
    return new TestDevice(url, this.token, this.user)
  }

  async pull(since = 0, timeoutSeconds = 0): Promise<SyncPage> {
    const { body } = await this.http.get("/sync").query({ since, timeoutSeconds }).expect(200)
    return syncPageSchema.parse(body)
  }

  async putNote(id: string, fields?: Partial<notes.PutNoteRequest>): Promise<notes.NoteResult> {
    return notes.noteResultSchema.parse(await this.put(`/notes/${id}`, createNoteRequest(fields)))
  }

  async deleteNote(id: string, query?: Deletion): Promise<notes.NoteResult> {
    return notes.noteResultSchema.parse(await this.delete(`/notes/${id}`, query))
  }

  async putSource(
    id: string,
    fields?: Partial<sources.PutSourceRequest>
  ): Promise<sources.SourceResult> {
    const body = await this.put(`/sources/${id}`, createSourceRequest(fields))
    return sources.sourceResultSchema.parse(body)
  }

  async deleteSource(id: string, query?: Deletion): Promise<sources.SourceResult> {
    return sources.sourceResultSchema.parse(await this.delete(`/sources/${id}`, query))
  }

  async putScience(
    id: string,
    fields?: Partial<sciences.PutScienceRequest>
  ): Promise<sciences.ScienceResult> {
    const body = await this.put(`/sciences/${id}`, createScienceRequest(fields))
    return sciences.scienceResultSchema.parse(body)
  }

  async deleteScience(id: string, query?: Deletion): Promise<sciences.ScienceResult> {
    return sciences.scienceResultSchema.parse(await this.delete(`/sciences/${id}`, query))
  }

  async putSeries(
    id: string,
    fields?: Partial<series.PutSeriesRequest>
  ): Promise<series.SeriesResult> {
    const body = await this.put(`/series/${id}`, createSeriesRequest(fields))
    return series.seriesResultSchema.parse(body)
  }

  async deleteSeries(id: string, query?: Deletion): Promise<series.SeriesResult> {
    return series.seriesResultSchema.parse(await this.delete(`/series/${id}`, query))
  }

  postMedia(fields: Record<string, string>, file: Buffer, filename = "upload"): Test {
    return this.http.post("/media").field(fields).attach("file", file, filename)
  }

  /** Uploads `file`, and returns its media id. */
  async uploadMedia(file = createRecording()): Promise<string> {
    const { body } = await this.postMedia({ id: randomUUID() }, file).expect(200)
    return body.remoteId
  }

  getMedia(id: string): Test {
    return this.http.get(`/media/${id}`).responseType("blob")
  }

  private async put(path: string, body: object): Promise<unknown> {
    return (await this.http.put(path).send(body).expect(200)).body
  }

  private async delete(path: string, query?: Deletion): Promise<unknown> {
    return (await this.http.delete(path).query(createDeleteQuery(query)).expect(200)).body
  }
}
