import { Injectable, StandardSchemaValidationPipe, type ArgumentMetadata } from "@nestjs/common"
import { ApiError } from "../common/api-error.js"

const MAX_REPORTED_ISSUE_COUNT = 10

/** Refuses invalid input with `validation_failed` and a message that names each field. */
@Injectable()
export class ValidationPipe extends StandardSchemaValidationPipe {
  override async transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value> {
    if (!metadata.schema) return value
    const result = await this.validate<Value>(value, metadata.schema)
    if (!result.issues) return result.value

    const messages = result.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(({ path, message }) => {
      const field = path?.map(String).join(".") || metadata.data || `request ${metadata.type}`
      return `${field}: ${message}`
    })
    throw new ApiError("validation_failed", messages.join("; "))
  }
}
