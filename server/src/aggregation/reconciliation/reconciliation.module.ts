import { Module } from '@nestjs/common';
import { OperatorReconciliationController } from './operator-reconciliation.controller.ts';
import { ReconciliationService } from './reconciliation.service.ts';

@Module({ controllers: [OperatorReconciliationController], providers: [ReconciliationService] })
export class ReconciliationModule {}
