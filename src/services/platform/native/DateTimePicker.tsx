import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { colors } from '../../../styles/theme';
import type { DateTimePickerProps } from '../types';

const formatByMode = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** iOS takes the 24-hour clock from the locale. */
const IOS_LOCALE = 'en_GB';

/** The system picker shows a Date in the device's time zone, so values are parsed and formatted in that zone. */
export function DateTimePicker({
  isOpen,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const format = formatByMode[mode];
  return (
    <DateTimePickerModal
      isVisible={isOpen}
      mode={mode}
      date={moment(value, format).toDate()}
      minimumDate={minimumDate ? moment(minimumDate).toDate() : undefined}
      maximumDate={maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined}
      is24Hour
      locale={IOS_LOCALE}
      buttonTextColorIOS={colors.primary}
      confirmTextIOS={t('common.confirm')}
      cancelTextIOS={t('common.cancel')}
      positiveButton={{ label: t('common.confirm') }}
      negativeButton={{ label: t('common.cancel') }}
      onConfirm={date => onConfirm(moment(date).format(format))}
      onCancel={onCancel}
    />
  );
}
