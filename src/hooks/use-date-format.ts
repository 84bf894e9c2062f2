import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { useTranslation } from 'react-i18next';

type Instant = Date | number | string;

type DateFormat = {
  /** Takes a date-fns `pattern`. */
  formatDate(instant: Instant, pattern: string): string;
  /** `09:41` today, otherwise `8 Jan 22:17`. */
  formatTimestamp(instant: Instant): string;
  /** `40 s`, `4 min`, `2 h 5 min` or `3 d`. */
  formatDuration(durationMs: number): string;
};

export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();
  const locale = i18n.language === 'ar' ? ar : enGB;
  const formatDate = (instant: Instant, pattern: string) => format(instant, pattern, { locale });

  return {
    formatDate,
    formatTimestamp(instant) {
      if (isToday(instant)) return formatDate(instant, 'HH:mm');
      return formatDate(instant, isThisYear(instant) ? 'd MMM HH:mm' : 'd MMM yyyy HH:mm');
    },
    formatDuration(durationMs) {
      const seconds = Math.max(0, Math.floor(durationMs / 1000));
      const minutes = Math.floor(seconds / 60);
      const hours = Math.floor(minutes / 60);
      if (minutes < 1) return t('common.duration.seconds', { seconds });
      if (hours < 1) return t('common.duration.minutes', { minutes });
      if (hours < 48) return t('common.duration.hours', { hours, minutes: minutes % 60 });
      return t('common.duration.days', { days: Math.floor(hours / 24) });
    },
  };
}
