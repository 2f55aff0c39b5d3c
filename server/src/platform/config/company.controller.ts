import { type Company, companySchema } from '@holgabun/contracts/common/company';
import { Controller, Get } from '@nestjs/common';
import { Config } from './config.ts';
import { Access, Operation } from '../http/route-decorators.ts';

@Controller('company')
export class CompanyController {
  constructor(private readonly config: Config) {}

  @Get()
  @Access('public')
  @Operation('Get the company details', companySchema)
  getCompany(): Company {
    return this.config.company;
  }
}
