import {
  type CreateEntryRequest,
  createEntryRequestSchema,
  type OperatorEntry,
  type OperatorEntryQuery,
  operatorEntryQuerySchema,
  operatorEntrySchema,
  type UpdateEntryRequest,
  updateEntryRequestSchema,
} from '@holgabun/contracts/dictionary';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Body, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../http/idempotency.ts';
import { IdParam, OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { DictionaryService } from './dictionary.service.ts';
import { EntryEditorService } from './entry-editor.service.ts';

@OperatorController('dictionary-entries')
export class OperatorEntriesController {
  constructor(
    private readonly dictionary: DictionaryService,
    private readonly entryEditor: EntryEditorService,
  ) {}

  @Get()
  @Returns(createPageSchema(operatorEntrySchema))
  listEntries(
    @Query({ schema: operatorEntryQuerySchema }) query: OperatorEntryQuery,
  ): Promise<Page<OperatorEntry>> {
    return this.dictionary.listOperatorEntries(query);
  }

  @Get(':id')
  @Returns(operatorEntrySchema)
  getEntry(@IdParam() id: string): Promise<OperatorEntry> {
    return this.entryEditor.getOperatorEntry(id);
  }

  @Post()
  @Returns(operatorEntrySchema)
  createEntry(
    @OperatorId() operatorId: string,
    @NewRecordId() id: string,
    @Body({ schema: createEntryRequestSchema }) request: CreateEntryRequest,
  ): Promise<OperatorEntry> {
    return this.entryEditor.createEntry(operatorId, id, request);
  }

  @Patch(':id')
  @Returns(operatorEntrySchema)
  updateEntry(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: updateEntryRequestSchema }) request: UpdateEntryRequest,
  ): Promise<OperatorEntry> {
    return this.entryEditor.updateEntry(operatorId, id, request);
  }

  @Delete(':id')
  @Returns(operatorEntrySchema)
  deleteEntry(@OperatorId() operatorId: string, @IdParam() id: string): Promise<OperatorEntry> {
    return this.entryEditor.deleteEntry(operatorId, id);
  }
}
