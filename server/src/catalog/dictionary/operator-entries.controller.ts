import {
  type CreateEntryRequest,
  createEntryRequestSchema,
  type DeleteEntryQuery,
  deleteEntryQuerySchema,
  type OperatorEntry,
  type OperatorEntryQuery,
  operatorEntryQuerySchema,
  operatorEntrySchema,
  type UpdateEntryRequest,
  updateEntryRequestSchema,
} from '@holgabun/contracts/catalog/dictionary';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Body, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { DictionaryService } from './dictionary.service.ts';
import { EntryEditorService } from './entry-editor.service.ts';

@OperatorController('dictionary-entries')
export class OperatorEntriesController {
  constructor(
    private readonly dictionary: DictionaryService,
    private readonly entryEditor: EntryEditorService,
  ) {}

  @Get()
  @RequiresPermission('manage_dictionary')
  @Operation('List dictionary entries', createPageSchema(operatorEntrySchema))
  listEntries(
    @Query({ schema: operatorEntryQuerySchema }) query: OperatorEntryQuery,
  ): Promise<Page<OperatorEntry>> {
    return this.dictionary.listOperatorEntries(query);
  }

  @Get(':id')
  @RequiresPermission('manage_dictionary')
  @Operation('Get a dictionary entry', operatorEntrySchema)
  getEntry(@IdParam() id: string): Promise<OperatorEntry> {
    return this.entryEditor.getOperatorEntry(id);
  }

  @Post()
  @Idempotent()
  @RequiresPermission('manage_dictionary')
  @Operation('Create a dictionary entry', operatorEntrySchema)
  createEntry(
    @OperatorId() operatorId: string,
    @NewRecordId() id: string,
    @Body({ schema: createEntryRequestSchema }) request: CreateEntryRequest,
  ): Promise<OperatorEntry> {
    return this.entryEditor.createEntry(operatorId, id, request);
  }

  @Patch(':id')
  @RequiresPermission('manage_dictionary')
  @Operation('Update a dictionary entry', operatorEntrySchema)
  updateEntry(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: updateEntryRequestSchema }) request: UpdateEntryRequest,
  ): Promise<OperatorEntry> {
    return this.entryEditor.updateEntry(operatorId, id, request);
  }

  @Delete(':id')
  @Idempotent()
  @RequiresPermission('manage_dictionary')
  @Operation('Delete a dictionary entry', operatorEntrySchema)
  deleteEntry(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Query({ schema: deleteEntryQuerySchema }) query: DeleteEntryQuery,
  ): Promise<OperatorEntry> {
    return this.entryEditor.deleteEntry(operatorId, id, query.expectedRevision);
  }
}
