import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccountDeletion1799280000016 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('');
  }
}
