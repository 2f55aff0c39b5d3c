import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { type DistrictProfile, selectOffice } from '@holgabun/contracts/districts/profiles';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDistrictProfile } from '../../hooks/use-districts';
import { usePhoneCall } from '../../hooks/use-phone-call';
import { formatDistrict } from '../../localization/area-names';
import { showErrorToast } from '../../services/feedback';
import { ListGroup, ListRow, QueryBoundary, Section } from '../ui';

interface DistrictContactProps {
  address: AddressSnapshot;
  /** A section heading, which is omitted together with the rows. */
  title?: string;
}

function ContactRows({
  address,
  title,
  profile,
}: DistrictContactProps & { profile: DistrictProfile }): ReactNode {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const { websiteUrl, notice } = profile;
  const { departmentName, departmentPhone } = selectOffice(profile, address);
  if (!departmentPhone && !websiteUrl && !notice) {
    return null;
  }

  function openWebsite(): Promise<unknown> {
    return openURL(websiteUrl).catch(() =>
      showErrorToast(t('addresses.district.websiteNotOpened')),
    );
  }

  const rows = (
    <ListGroup>
      {departmentPhone !== '' && (
        <ListRow
          icon="phone-outline"
          title={t('addresses.district.call', { phone: departmentPhone })}
          subtitle={departmentName || formatDistrict(address.districtCode)}
          onPress={() => callPhone(departmentPhone)}
        />
      )}
      {websiteUrl !== '' && (
        <ListRow
          icon="web"
          title={t('addresses.district.website')}
          subtitle={websiteUrl.replace(/^https?:\/\/([^/]+).*/i, '$1')}
          onPress={openWebsite}
        />
      )}
      {notice !== '' && (
        <ListRow icon="bullhorn-outline" title={t('addresses.district.notice')} subtitle={notice} />
      )}
    </ListGroup>
  );
  return title ? <Section title={title}>{rows}</Section> : rows;
}

/** The phone number, web address and notice of a district. Renders nothing if it has none. */
export function DistrictContact({ address, title }: DistrictContactProps): ReactNode {
  const profileQuery = useDistrictProfile(address.districtCode);
  return (
    <QueryBoundary query={profileQuery} isInline>
      {(profile) => <ContactRows address={address} title={title} profile={profile} />}
    </QueryBoundary>
  );
}
