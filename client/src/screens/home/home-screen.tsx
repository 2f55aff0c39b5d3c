import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountNotices } from '../../components/account-notices';
import { CompanyDetails } from '../../components/company-details';
import { Notice, OfflineBanner, Section, Text } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useHomeSummary } from '../../hooks/use-home-summary';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { useRefreshControl } from '../../hooks/use-refresh-control';
import { ActionCard } from './action-card';
import { ActiveRecords } from './active-records';
import { HomeHeader } from './home-header';
import { PartnerStatusCard } from './partner-status-card';
import { PartnerAssignments } from './partner-assignments';
import { PlanCard } from './plan-card';
import { ServiceTiles } from './service-tiles';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { data: summary, refetch } = useHomeSummary();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(refetch, insets.top);
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const [isScrolled, setIsScrolled] = useState(false);
  // The role lets the request for the assignments start before the summary has arrived.
  const hasAssignments = summary ? summary.partnerStatus === 'approved' : role === 'partner';

  return (
    <View className="flex-1 bg-background">
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y !== 0)}
      >
        <HomeHeader />
        <View className="gap-4 px-gutter pb-8 pt-4">
          <OfflineBanner className="rounded-card" />
          <AccountNotices />
          {summary?.partnerStatus && <PartnerStatusCard status={summary.partnerStatus} />}
          {hasAssignments && <PartnerAssignments />}
          {role === 'picker' && <ActionCard name="nearby" isFullWidth />}
          <ActiveRecords />
          <Section title={t('home.dispose')}>
            <PlanCard />
            <View className={clsx('gap-3', !isLargeText && 'flex-row')}>
              <ActionCard name="sticker" isFullWidth={isLargeText} />
              <ActionCard name="carryOut" isFullWidth={isLargeText} />
            </View>
          </Section>
          <Section title={t('home.otherServices')}>
            <ServiceTiles />
          </Section>
          <Notice tone="primary" title={t('home.tip.title')} message={t('home.tip.message')} />
          {/* Korean e-commerce law requires both on the first screen. */}
          <Text variant="caption" color="muted">
            {t('profile.intermediaryNotice')}
          </Text>
          <CompanyDetails />
        </View>
      </ScrollView>
      {/* Keeps the light status bar readable once the header has moved from under it. */}
      {isScrolled && (
        <View
          className="absolute inset-x-0 top-0 bg-gradient-middle"
          style={{ height: insets.top }}
        />
      )}
    </View>
  );
}
