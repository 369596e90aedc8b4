import appConfig from '../../../app.json';
import { getWidgetPropsAt, widgetCenter } from '../../../test/native/fakeExpoWidgets';
import { buildSampleSnapshots } from '../../../test/native/widgetSnapshots';
import { createWidgets } from './widgets';

jest.mock('expo-widgets', () => jest.requireActual('../../../test/native/fakeExpoWidgets'));

let snapshots;

const getContentAt = localTime => getWidgetPropsAt(new Date(localTime)).content;

beforeAll(async () => {
  snapshots = await buildSampleSnapshots();
});

test('registers the widget under its name in app.json', () => {
  const [, options] = appConfig.expo.plugins.find(([name]) => name === 'expo-widgets');
  createWidgets();
  expect(widgetCenter.widget.name).toBe(options.widgets[0].name);
});

test.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'changes entries at local midnight in %s',
  async timeZone => {
    setTimeZone(timeZone);
    await createWidgets().writeSnapshot(snapshots.climb);
    expect(getContentAt('2027-01-13T23:59').dueLabel).toBe('Today');
    expect(getContentAt('2027-01-14T00:00').dueLabel).toBe('Tomorrow');
  },
);

test('shows the new week on Monday without another write', async () => {
  await createWidgets().writeSnapshot(snapshots.climb);
  expect(getContentAt('2027-01-17T23:59').weekProgress).toBe('Rest week');
  expect(getContentAt('2027-01-18T00:00').weekProgress).toBe('0 of 3');
});

test('shows the expired content from the midnight after the last entry', async () => {
  await createWidgets().writeSnapshot(snapshots.climb);
  expect(getContentAt('2027-01-26T23:59').kind).toBe('session');
  expect(getContentAt('2027-01-27T00:00')).toEqual(snapshots.climb.expiredContent);
});
