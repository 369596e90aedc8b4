import { t } from './translate';

test.each(['L-sit & "dip" <b>', '$t(common.save)', '{{due}}', '$& $1', '💪 a.b:c'])(
  'the name %j stays text',
  name => {
    expect(t('widget.headline', { name, due: 'today' })).toBe(`${name} today`);
  },
);

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  let amounts;
  jest.isolateModules(() => {
    const isolated = jest.requireActual('./formatAmount');
    amounts = [0, 1, 2].map(count => isolated.formatAmount(count, 'reps'));
  });
  Intl.PluralRules = PluralRules;

  expect(amounts).toEqual(['0 reps', '1 rep', '2 reps']);
});
