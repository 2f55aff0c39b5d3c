import { type HomeSummary, homeSummarySchema } from '@holgabun/contracts/home';
import { Controller, Get } from '@nestjs/common';
import { Returns, UserId } from '../http/route-decorators.ts';
import { HomeService } from './home.service.ts';

@Controller('home')
export class HomeController {
  constructor(private readonly home: HomeService) {}

  @Get()
  @Returns(homeSummarySchema)
  getSummary(@UserId() userId: string): Promise<HomeSummary> {
    return this.home.getSummary(userId);
  }
}
