import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  PickerRecord,
  PickupRequest,
  PickupRequestDetail,
  PickupRequestQuery,
} from '@holgabun/contracts/share/pickup-requests';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Any, DataSource, type FindOptionsWhere, Not, type SelectQueryBuilder } from 'typeorm';
import { BlocksService } from '../../messaging/blocks/blocks.service.ts';
import { ThreadRecordRegistry } from '../../messaging/chat/thread-record-registry.service.ts';
import { Clock } from '../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { PickupRequestEntity } from './pickup-request.entity.ts';
import { PostVisibilityService } from './post-visibility.service.ts';
import { buildRequestTimeline, getCurrentRequestState } from './share-deadlines.ts';
import { SharePostQueriesService } from './share-post-queries.service.ts';
import { type RequestContext, toPickupRequest } from './share-responses.ts';

type RequestFilter = FindOptionsWhere<PickupRequestEntity>;

@Injectable()
export class PickupRequestQueriesService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly blocks: BlocksService,
    private readonly clock: Clock,
    private readonly postQueries: SharePostQueriesService,
    private readonly statusHistory: StatusHistoryService,
    private readonly threadRecords: ThreadRecordRegistry,
    private readonly users: UsersService,
    private readonly visibility: PostVisibilityService,
  ) {}

  onModuleInit(): void {
    this.threadRecords.registerHandler('pickup_request', {
      getStatus: async (id) => {
        const request = await this.selectRequests({ id }).getOneOrFail();
        const { status, declineReason } = getCurrentRequestState(request, this.clock.now());
        return declineReason ?? status;
      },
    });
  }

  async listRequests(userId: string, query: PickupRequestQuery): Promise<Page<PickupRequest>> {
    const filter = query.postId
      ? await this.buildPostFilter(userId, query.postId)
      : { pickerId: userId };
    const page = await findNewestFirstPage(this.selectRequests(filter), query);
    const context = await this.loadRequestContext(userId, page.items);
    return mapPage(page, (request) => toPickupRequest(request, context));
  }

  async getRequestDetail(userId: string, id: string): Promise<PickupRequestDetail> {
    const request = await this.selectRequests({ id }).getOne();
    if (!request || ![request.pickerId, request.post.userId].includes(userId)) {
      throw new NotFoundError('pickup request', id);
    }
    const context = await this.loadRequestContext(userId, [request]);
    const history = await this.statusHistory.listChanges(this.dataSource.manager, id);
    return {
      ...toPickupRequest(request, context),
      history: buildRequestTimeline(history, request, context.now),
    };
  }

  private selectRequests(filter: RequestFilter): SelectQueryBuilder<PickupRequestEntity> {
    return this.dataSource
      .createQueryBuilder(PickupRequestEntity, 'request')
      .innerJoinAndSelect('request.post', 'post')
      .where(filter);
  }

  private async buildPostFilter(userId: string, postId: string): Promise<RequestFilter> {
    const { manager } = this.dataSource;
    const post = await this.postQueries.getPost(manager, postId);
    if (post.userId !== userId) {
      return { postId, pickerId: userId };
    }
    return { postId, pickerId: Not(Any(await this.blocks.findHiddenUserIds(manager, userId))) };
  }

  private async loadRequestContext(
    viewerId: string,
    requests: PickupRequestEntity[],
  ): Promise<RequestContext> {
    const posts = requests.map((request) => request.post);
    const pickerIds = requests.map((request) => request.pickerId);
    const userIds = [...pickerIds, ...posts.map((post) => post.userId)];
    const postContext = await this.postQueries.loadPostContext(posts);
    return {
      ...postContext,
      displayNames: await this.users.findDisplayNames(this.dataSource.manager, userIds),
      hiddenUserIds: await this.visibility.filterHiddenUserIds(
        this.dataSource.manager,
        viewerId,
        userIds,
      ),
      pickerRecords: await this.findPickerRecords(pickerIds, postContext.now),
    };
  }

  private async findPickerRecords(
    pickerIds: string[],
    now: Date,
  ): Promise<Map<string, PickerRecord>> {
    const rows = await queryRows<PickerRecord & { pickerId: string }>(
      this.dataSource.manager,
      `SELECT "pickerId",
         count(*) FILTER (WHERE "declineReason" = 'no_show') AS "noShowCount",
         count(*) FILTER (WHERE status = 'done' OR (status = 'accepted'
           AND (SELECT "completesAt" FROM share_posts WHERE id = "postId") <= $2)) AS "completedCount"
       FROM pickup_requests WHERE "pickerId" = ANY($1) GROUP BY "pickerId"`,
      [pickerIds, now],
    );
    return new Map(rows.map(({ pickerId, ...pickerRecord }) => [pickerId, pickerRecord]));
  }
}
