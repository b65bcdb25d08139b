export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  months:
    'January,February,March,April,May,June,July,August,September,October,November,December',
  shortMonths: 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec',
  weekdays: 'Sunday,Monday,Tuesday,Wednesday,Thursday,Friday,Saturday',
};
