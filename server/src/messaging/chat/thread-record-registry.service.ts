import { Injectable } from '@nestjs/common';
import { HandlerRegistry } from '../../platform/handler-registry.ts';

interface ThreadRecordHandler {
  /** Returns the `recordStatus` of the threads of `recordId`. */
  getStatus(recordId: string): Promise<string>;
}

@Injectable()
export class ThreadRecordRegistry extends HandlerRegistry<'pickup_request', ThreadRecordHandler> {
  constructor() {
    super(['pickup_request']);
  }
}
