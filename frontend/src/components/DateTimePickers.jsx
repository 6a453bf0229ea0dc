import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';
import { DEVICE_LOCALE, toDeviceDate } from '../utils/format';

// The locale orders dates and names months; the picker's own labels are English, like the app's.
registerTranslation(DEVICE_LOCALE, en);

/** Open while mounted. Dates are `YYYY-MM-DD`. */
export function DatePicker({ title, value, minDate, maxDate, onSelect, onClose }) {
  function handleConfirm({ date }) {
    onClose();
    if (date) onSelect(toDeviceDate(date));
  }

  return (
    <DatePickerModal
      visible
      mode="single"
      startWeekOnMonday
      locale={DEVICE_LOCALE}
      label={title}
      date={value ? parseISO(value) : undefined}
      validRange={{ startDate: minDate && parseISO(minDate), endDate: maxDate && parseISO(maxDate) }}
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}

/** Open while mounted. Times are `HH:mm`. */
export function TimePicker({ title, value, onSelect, onClose }) {
  const { t } = useTranslation();
  const [hours, minutes] = (value || '09:00').split(':').map(Number);

  function handleConfirm(time) {
    onClose();
    onSelect([time.hours % 24, time.minutes].map((part) => String(part).padStart(2, '0')).join(':'));
  }

  return (
    <TimePickerModal
      visible
      locale={DEVICE_LOCALE}
      label={title}
      hours={hours}
      minutes={minutes}
      cancelLabel={t('common.cancel')}
      confirmLabel={t('common.ok')}
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
