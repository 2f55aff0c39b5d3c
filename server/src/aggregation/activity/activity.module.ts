import { Module } from '@nestjs/common';
import { PartnersModule } from '../../partners/accounts/partners.module.ts';
import { JobBoardModule } from '../../partners/job-board/job-board.module.ts';
import { ActivityController } from './activity.controller.ts';
import { ActivityService } from './activity.service.ts';

@Module({
  imports: [JobBoardModule, PartnersModule],
  controllers: [ActivityController],
  providers: [ActivityService],
  exports: [ActivityService],
})
export class ActivityModule {}
