import { type HomeSummary, homeSummarySchema } from '@holgabun/contracts/aggregation/home';
import { Controller, Get } from '@nestjs/common';
import { Operation, UserId } from '../../platform/http/route-decorators.ts';
import { HomeService } from './home.service.ts';

@Controller('home')
export class HomeController {
  constructor(private readonly home: HomeService) {}

  @Get()
  @Operation('Get the Home summary', homeSummarySchema)
  getSummary(@UserId() userId: string): Promise<HomeSummary> {
    return this.home.getSummary(userId);
  }
}
