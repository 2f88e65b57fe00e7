describe('createI18n on a runtime without Intl.PluralRules, such as Hermes', () => {
  it('selects the French singular for 0', () => {
    delete Intl.PluralRules;
    const { createI18n } = jest.requireActual('../createI18n');

    expect(createI18n('fr').t('duration.days', { count: 0, value: 0 })).toMatch(/^0\sjour$/);
  });
});
