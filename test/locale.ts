const localization =
  jest.requireMock<typeof import('expo-localization')>('expo-localization');

/** Switches the phone to US settings in New York, until mocks are restored. */
export function mockUnitedStatesLocale(): void {
  const [locale] = localization.getLocales();
  const [calendar] = localization.getCalendars();
  jest.spyOn(localization, 'getLocales').mockReturnValue([
    {
      ...locale,
      languageTag: 'en-US',
      regionCode: 'US',
      measurementSystem: 'us',
    },
  ]);
  jest.spyOn(localization, 'getCalendars').mockReturnValue([
    {
      ...calendar,
      timeZone: 'America/New_York',
      uses24hourClock: false,
      firstWeekday: 1,
    },
  ]);
}

/** Switches the phone's language and region, until mocks are restored. */
export function mockLanguageTag(languageTag: string): void {
  const [locale] = localization.getLocales();
  jest
    .spyOn(localization, 'getLocales')
    .mockReturnValue([{ ...locale, languageTag }]);
}
