import { formatAmount, formatDuration } from './formatAmount';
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

test('seconds are abbreviated', () => {
  expect(formatAmount(42, 'seconds')).toBe('42 s');
});

test.each([
  [0, '0:00'],
  [75, '1:15'],
  [900, '15:00'],
  [3723, '1:02:03'],
])('%i s is shown as %s', (totalSec, expected) => {
  expect(formatDuration(totalSec)).toBe(expected);
});
