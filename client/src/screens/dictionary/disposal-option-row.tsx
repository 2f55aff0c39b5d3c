import { type DisposalOption, E_WASTE_PHONE } from '@holgabun/contracts/catalog/disposal-options';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVICE_ICONS } from '../../components/activity-card';
import { useOpenPrefilledForm } from '../../hooks/use-open-prefilled-form';
import { usePhoneCall } from '../../hooks/use-phone-call';
import { formatMoney } from '../../localization/formatters';
import type { Prefill } from '../../store/drafts';
import { PricedRow } from './priced-row';
import { StickerOptionRow } from './sticker-option-row';

interface DisposalOptionRowProps {
  option: DisposalOption;
  prefill: Prefill;
  districtName: string;
}

export function DisposalOptionRow({
  option,
  prefill,
  districtName,
}: DisposalOptionRowProps): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenPrefilledForm();
  const callPhone = usePhoneCall();

  switch (option.type) {
    case 'sale': {
      const { saleCategory, typicalPrice } = option;
      const noPartnerText =
        option.hasPartner === false
          ? t('dictionary.options.sale.noPartner', { district: districtName })
          : undefined;
      const typicalTexts = typicalPrice && {
        description: t('dictionary.options.sale.typicalDescription', {
          category: t(`sales.categories.${saleCategory}`),
          count: typicalPrice.jobCount,
        }),
        price: t('dictionary.options.about', { amount: formatMoney(typicalPrice.medianKrw) }),
      };
      return (
        <PricedRow
          icon={SERVICE_ICONS.sale_listing}
          tone="warning"
          title={t('dictionary.options.sale.title')}
          description={
            noPartnerText ?? typicalTexts?.description ?? t('dictionary.options.sale.description')
          }
          price={typicalTexts?.price ?? t('dictionary.options.sale.noPrice')}
          onPress={() => openForm('sale_listing', { ...prefill, saleCategory })}
        />
      );
    }
    case 'clothes_sale':
      return (
        <PricedRow
          icon={SERVICE_ICONS.clothes_pickup}
          tone="warning"
          title={t('dictionary.options.clothesSale.title')}
          description={t('dictionary.options.clothesSale.description')}
          price={t('dictionary.options.clothesSale.price', {
            amount: formatMoney(option.ratePerKg),
          })}
          onPress={() => openForm('clothes_pickup', prefill)}
        />
      );
    case 'e_waste': {
      const descriptionKey = option.minItemCount === 1 ? 'singleDescription' : 'bundleDescription';
      const summary = t(`dictionary.options.eWaste.${descriptionKey}`, {
        phone: E_WASTE_PHONE,
        count: option.minItemCount,
      });
      return (
        <PricedRow
          icon="phone-outline"
          tone="primary"
          title={t('dictionary.options.eWaste.title')}
          description={`${summary}. ${t('dictionary.eWaste.terms')}`}
          price={t('dictionary.options.free')}
          onPress={() => callPhone(E_WASTE_PHONE)}
        />
      );
    }
    case 'share':
      return (
        <PricedRow
          icon={SERVICE_ICONS.share_post}
          tone="primary"
          title={t('dictionary.options.share.title')}
          description={t('dictionary.options.share.description')}
          price={t('dictionary.options.free')}
          onPress={() => openForm('share_post', prefill)}
        />
      );
    case 'donation':
      return (
        <PricedRow
          icon={SERVICE_ICONS.donation}
          tone="primary"
          title={t('dictionary.options.donation.title')}
          description={t('dictionary.options.donation.description')}
          price={t('dictionary.options.free')}
          onPress={() => openForm('donation', { ...prefill, donationKind: option.kind })}
        />
      );
    case 'sticker':
      return <StickerOptionRow option={option} prefill={prefill} districtName={districtName} />;
    case 'carry_out': {
      const { typicalPrice } = option;
      const typicalTexts = typicalPrice && {
        description: t('dictionary.options.carryOut.typicalDescription', {
          district: districtName,
          count: typicalPrice.jobCount,
        }),
        price: t('dictionary.options.about', { amount: formatMoney(typicalPrice.medianKrw) }),
      };
      return (
        <PricedRow
          icon={SERVICE_ICONS.carry_out}
          tone="info"
          title={t('dictionary.options.carryOut.title')}
          description={typicalTexts?.description ?? t('dictionary.options.carryOut.description')}
          price={typicalTexts?.price ?? t('dictionary.options.carryOut.noPrice')}
          onPress={() => openForm('carry_out', prefill)}
        />
      );
    }
    case 'construction_report':
      return (
        <PricedRow
          icon={SERVICE_ICONS.construction_report}
          tone="info"
          title={t('dictionary.options.constructionReport.title')}
          description={t('dictionary.options.constructionReport.description')}
          price={t('dictionary.options.constructionReport.noPrice')}
          onPress={() =>
            openForm('construction_report', { ...prefill, constructionWasteType: option.wasteType })
          }
        />
      );
  }
}
