import { t } from 'i18next';
import { formatDuration, formatNumber } from '../../utils/format';

export function formatPercent(percent) {
  return percent === null ? t('dashboards.noValue') : formatNumber(percent / 100, { style: 'percent' });
}

export function formatMeanDuration(minutes) {
  return minutes === null ? t('dashboards.noValue') : formatDuration(minutes);
}
