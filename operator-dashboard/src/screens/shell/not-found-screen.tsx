'use client';

import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.notFoundTitle')} description={t('shell.notFoundDescription')}>
      <Link href="/" className="link self-start">
        {t('shell.goToOverview')}
      </Link>
    </Screen>
  );
}
