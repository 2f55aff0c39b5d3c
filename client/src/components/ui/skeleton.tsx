import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './card';

export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={clsx('rounded-lg bg-neutral-tint', className)} />;
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('common.loading')}
      className="gap-3"
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center">
          <View className="h-12 w-12 rounded-full bg-neutral-tint" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-4/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
