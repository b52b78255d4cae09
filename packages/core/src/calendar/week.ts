// From the Unicode CLDR's week data. Everywhere else the week starts on Monday.
const SUNDAY_FIRST =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_FIRST = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

/** The day on which a locale's week starts, where 0 is Sunday. Hermes has no `Intl.Locale` to ask. */
export function firstWeekdayOf(locale: string): 0 | 1 | 6 {
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1];
  if (region && SUNDAY_FIRST.includes(region)) return 0;
  return region && SATURDAY_FIRST.includes(region) ? 6 : 1;
}
