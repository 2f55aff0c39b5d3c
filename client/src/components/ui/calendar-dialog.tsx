import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useDeviceServices } from '../../context/device-services-context';
import { useTheme } from '../../context/theme-context';
import { getLanguage } from '../../localization/i18n';
import { Button } from './button';
import { Sheet } from './sheet';

interface CalendarDialogProps {
  title: string;
  initialDate: string;
  minimumDate: string;
  maximumDate: string;
  onConfirm: (date: string) => void;
  onClose: () => void;
}

/** Android's picker is a dialog of its own. The iOS calendar needs a sheet and a button. */
export function CalendarDialog({
  title,
  initialDate,
  onConfirm,
  onClose,
  ...dateRange
}: CalendarDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { DatePicker } = useDeviceServices();
  const [date, setDate] = useState(initialDate);
  const pickerProps = {
    ...dateRange,
    value: date,
    language: getLanguage(),
    accentColor: colors.primary,
    onDismiss: onClose,
  };

  if (Platform.OS === 'android') {
    return <DatePicker {...pickerProps} onSelect={onConfirm} />;
  }
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(date)} />}
    >
      <View className="-mx-gutter items-center">
        <DatePicker {...pickerProps} onSelect={setDate} />
      </View>
    </Sheet>
  );
}
