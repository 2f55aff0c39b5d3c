import { PARTNER_RECORD_TYPES } from '@holgabun/contracts/billing/payouts';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutstandingPayouts } from '../../hooks/use-payouts';
import { formatDate, formatMoney } from '../../localization/formatters';
import { openRecordRow } from '../open-row';
import { ListGroup, ListRow, QueryBoundary, Section } from '../ui';

/**
 * What a partner owes sellers, for one who cannot open their assignment list. It shows the first
 * page, which refills as they pay.
 */
export function OutstandingPayouts(): ReactNode {
  const { t } = useTranslation();
  const query = useOutstandingPayouts();
  return (
    <QueryBoundary query={query} isInline>
      {(payouts) =>
        payouts.length > 0 && (
          <Section title={t('sales.outstandingPayouts.title')}>
            <ListGroup>
              {payouts.map(({ id, recordType, amountKrw, createdAt }) => (
                <ListRow
                  key={id}
                  icon="bank-transfer"
                  title={formatMoney(amountKrw)}
                  subtitle={t('sales.outstandingPayouts.collectedOn', {
                    date: formatDate(getSeoulDate(new Date(createdAt))),
                  })}
                  onPress={() =>
                    openRecordRow({
                      recordType: PARTNER_RECORD_TYPES[recordType],
                      id,
                      title: formatMoney(amountKrw),
                      details: [],
                    })
                  }
                />
              ))}
            </ListGroup>
          </Section>
        )
      }
    </QueryBoundary>
  );
}
