import { dayOf, formatDay, formatMoment, type DateStyle, type Day } from '@cardfold/core/calendar';
import { formatMoney, type CurrencyCode, type Minor, type MoneyStyle } from '@cardfold/core/money';
import { createSelector } from '@reduxjs/toolkit';
import { selectLocale, selectToday } from './user';

/** Numbers and dates in the user's locale. */
export const selectFormats = createSelector([selectLocale, selectToday], (locale, today) => {
  const isThisYear = (day: Day) => day.slice(0, 4) === today.slice(0, 4);
  const percent = new Intl.NumberFormat(locale, { style: 'percent' });
  const underOnePercent = new Intl.NumberFormat(locale, { style: 'percent', maximumSignificantDigits: 1 });
  const compact = new Intl.NumberFormat(locale, { notation: 'compact', maximumFractionDigits: 3 });
  return {
    locale,
    isThisYear,
    money: (minor: Minor, currency: CurrencyCode, style?: MoneyStyle) =>
      formatMoney(minor, currency, locale, style),
    /** By default a short date, with the year unless it is this one. */
    day: (day: Day, style: DateStyle = isThisYear(day) ? 'dayMonth' : 'dayMonthYear') =>
      formatDay(day, locale, style),
    moment: (moment: string | number, style?: DateStyle) => {
      const date = new Date(moment);
      return formatMoment(
        date,
        locale,
        style ?? (isThisYear(dayOf(date)) ? 'dayMonthTime' : 'dayMonthYearTime'),
      );
    },
    /** 0.5 is 50%. */
    percent: (fraction: number) => (fraction < 0.01 ? underOnePercent : percent).format(fraction),
    /** For a chart's axis: "1.5K". Hermes on iOS writes it out in full. */
    compact: (figure: number) => compact.format(figure).replace('-', '−'),
    /** A style's `textTransform` would turn the Turkish i into I. */
    upper: (text: string) => text.toLocaleUpperCase(locale),
    capitalised: (text: string) => text.charAt(0).toLocaleUpperCase(locale) + text.slice(1),
  };
});
