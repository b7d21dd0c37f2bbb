export const getLocales = jest.fn(() => [
  { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
]);
export const getCalendars = jest.fn(() => [{ uses24hourClock: false, firstWeekday: 1 }]);
