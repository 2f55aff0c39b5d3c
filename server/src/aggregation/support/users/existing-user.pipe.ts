import { idSchema } from '@holgabun/contracts/common/fields';
import { Injectable, Param, type PipeTransform } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { UsersService } from '../../../identity/users/users.service.ts';

@Injectable()
class ExistingUserPipe implements PipeTransform<string> {
  constructor(
    private readonly manager: EntityManager,
    private readonly users: UsersService,
  ) {}

  async transform(id: string): Promise<string> {
    return (await this.users.getUserEntity(this.manager, id)).id;
  }
}

/** The path parameter `id`. A list of an unknown user is a 404 and not an empty page. */
export function ExistingUserId(): ParameterDecorator {
  return Param('id', { schema: idSchema, pipes: [ExistingUserPipe] });
}
