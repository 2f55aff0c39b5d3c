import type { OnboardingRequest } from '@holgabun/contracts/identity/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCards } from './ui';

type SelectableRole = OnboardingRequest['role'];

const ROLES = [
  { value: 'resident', icon: 'sofa-outline' },
  { value: 'picker', icon: 'gift-outline' },
] as const;

interface RoleFieldProps {
  value: SelectableRole | undefined;
  onChange: (role: SelectableRole) => void;
}

export function RoleField({ value, onChange }: RoleFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = ROLES.map((role) => ({
    ...role,
    label: t(`profile.roleOptions.${role.value}.label`),
    description: t(`profile.roleOptions.${role.value}.description`),
  }));
  return (
    <ChoiceCards
      label={t('profile.role')}
      hint={t('profile.roleHint')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
