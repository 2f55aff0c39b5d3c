import { idSchema } from '@holgabun/contracts/common/fields';
import { Injectable, Param, type PipeTransform } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { UserEntity } from '../../../identity/users/user.entity.ts';
import { NotFoundError } from '../../../platform/http/api-error.ts';

@Injectable()
class ExistingUserPipe implements PipeTransform<string> {
  constructor(private readonly manager: EntityManager) {}

  async transform(id: string): Promise<string> {
    if (!(await this.manager.existsBy(UserEntity, { id }))) {
      throw new NotFoundError('user', id);
    }
    return id;
  }
}

/** The path parameter `id`. A list of an unknown user is a 404 and not an empty page. */
export function ExistingUserId(): ParameterDecorator {
  return Param('id', { schema: idSchema, pipes: [ExistingUserPipe] });
}
