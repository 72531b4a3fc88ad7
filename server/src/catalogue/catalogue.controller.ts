import { Controller, Get, Param } from "@nestjs/common"
import { ApiBearerAuth, ApiOkResponse } from "@nestjs/swagger"
import { bookSchema, isbnParameterSchema, type Book } from "./catalogue.schemas.js"
import { CatalogueService } from "./catalogue.service.js"

@Controller("isbn")
@ApiBearerAuth()
export class CatalogueController {
  constructor(private readonly catalogue: CatalogueService) {}

  @Get(":isbn")
  @ApiOkResponse({ standardSchema: bookSchema })
  getBook(@Param("isbn", { schema: isbnParameterSchema }) isbn: string): Promise<Book> {
    return this.catalogue.getBook(isbn)
  }
}
