import { type Company, companySchema } from '@holgabun/contracts/company';
import { Controller, Get } from '@nestjs/common';
import { Config } from '../config/config.ts';
import { Access, Returns } from '../http/route-decorators.ts';

@Controller('company')
export class CompanyController {
  constructor(private readonly config: Config) {}

  @Get()
  @Access('public')
  @Returns(companySchema)
  getCompany(): Company {
    return this.config.company;
  }
}
