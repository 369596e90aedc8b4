import { Paths } from 'expo-file-system';
import { AppRegistry, NativeModules } from 'react-native';

import appConfig from '../../../app.json';
import { findNodes, listTexts } from '../../../test/native/layoutTree';
import { buildSampleSnapshots, LONGEST_NAME } from '../../../test/native/widgetSnapshots';
import { createWidgets, registerWidgetTask } from './widgets';

// The library's JavaScript runs unmocked, on top of a fake native module.
jest.mock('react-native-android-widget', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  return jest.requireActual('react-native-android-widget');
});

const SMALL_SIZE = { width: 160, height: 160 };
const WIDE_SIZE = { width: 340, height: 160 };

const nativeModule = NativeModules.AndroidWidget;
let snapshots;
let runHeadlessTask;

const getDrawnTree = () => nativeModule.drawWidgetById.mock.lastCall[0].light;
const listBars = tree => findNodes(tree, ({ props }) => props.weight && props.backgroundColor);

async function renderPeriodicUpdate(localTime, size = WIDE_SIZE) {
  jest.setSystemTime(new Date(localTime));
  await runHeadlessTask({ widgetAction: 'WIDGET_UPDATE', widgetId: 1, ...size });
  return getDrawnTree();
}

async function renderSnapshot(snapshot, size) {
  await createWidgets().writeSnapshot(snapshot);
  return renderPeriodicUpdate('2027-01-13T09:00', size);
}

beforeAll(async () => {
  snapshots = await buildSampleSnapshots();
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_, getTask) => {
    runHeadlessTask = getTask();
  });
  registerWidgetTask();
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-13T09:00') });
  Paths.document.list().forEach(file => file.delete());
  nativeModule.getWidgetInfo.mockResolvedValue([]);
  nativeModule.drawWidgetById.mockClear();
});

afterEach(() => jest.useRealTimers());

describe('updates', () => {
  test('redraws the widget that app.json names when a snapshot is written', async () => {
    const [, options] = appConfig.expo.plugins.find(
      ([name]) => name === 'react-native-android-widget',
    );
    nativeModule.getWidgetInfo.mockResolvedValue([{ widgetId: 7, ...SMALL_SIZE }]);
    await createWidgets().writeSnapshot(snapshots.climb);
    expect(nativeModule.drawWidgetById).toHaveBeenCalledWith(
      expect.anything(),
      options.widgets[0].name,
      7,
    );
  });

  test('invites the user to open the app before the first snapshot', async () => {
    const tree = await renderPeriodicUpdate('2027-01-13T09:00');
    expect(listTexts(tree)).toEqual(['Open Emberset to see your next session']);
  });

  test('replaces the previous snapshot', async () => {
    await createWidgets().writeSnapshot(snapshots.climb);
    expect(listTexts(await renderSnapshot(snapshots.empty))).toEqual(['No session planned']);
  });

  test('changes entries at local midnight', async () => {
    await createWidgets().writeSnapshot(snapshots.climb);
    expect(listTexts(await renderPeriodicUpdate('2027-01-13T23:59'))).toContain('TODAY');
    expect(listTexts(await renderPeriodicUpdate('2027-01-14T00:00'))).toContain('TOMORROW');
  });

  test('shows the new week on Monday without another write', async () => {
    await createWidgets().writeSnapshot(snapshots.climb);
    expect(listTexts(await renderPeriodicUpdate('2027-01-18T00:10'))).toContain('0 of 3');
  });

  test('shows the first entry on a date before it', async () => {
    await createWidgets().writeSnapshot(snapshots.climb);
    expect(listTexts(await renderPeriodicUpdate('2027-01-12T22:00'))).toContain('Push-ups');
  });

  test('shows the expired content after the last entry', async () => {
    await createWidgets().writeSnapshot(snapshots.climb);
    const tree = await renderPeriodicUpdate('2027-01-27T00:00');
    expect(listTexts(tree)).toEqual([snapshots.climb.expiredContent.text]);
  });
});

describe('layout', () => {
  test('shows the next session at the small size', async () => {
    const tree = await renderSnapshot(snapshots.climb, SMALL_SIZE);
    expect(listTexts(tree)).toEqual(['TODAY', 'Push-ups', '43 reps · 7 min']);
  });

  test('adds the week at the wide size', async () => {
    const tree = await renderSnapshot(snapshots.climb, WIDE_SIZE);
    expect(listTexts(tree).slice(3)).toEqual([
      'THIS WEEK',
      '0 of 2',
      'Test on Wed 27',
      ...'MTWTFSS',
    ]);
  });

  test('scales the bars to the targets', async () => {
    const heights = listBars(await renderSnapshot(snapshots.climb)).map(bar => bar.props.height);
    expect(heights.map(height => Math.round((12 * height) / heights[0]))).toEqual([
      12, 10, 9, 7, 5,
    ]);
  });

  test('dims the three recovery sets of nine', async () => {
    const colors = listBars(await renderSnapshot(snapshots.surge)).map(
      bar => bar.props.backgroundColor,
    );
    const dimmedIndexes = colors.flatMap((color, index) => (color === colors[0] ? [] : index));
    expect(colors).toHaveLength(9);
    expect(dimmedIndexes).toEqual([2, 4, 7]);
  });

  test('wraps a 40-character name onto two lines', async () => {
    const tree = await renderSnapshot(snapshots.surge, SMALL_SIZE);
    const [name] = findNodes(tree, ({ props }) => props.text === LONGEST_NAME);
    expect(name.props).toMatchObject({ maxLines: 2, truncate: 'END' });
  });

  test('shows the goal of a test instead of bars', async () => {
    const tree = await renderSnapshot(snapshots.test);
    expect(listTexts(tree)).toContain('Test · beat 20');
    expect(listBars(tree)).toEqual([]);
  });

  test('opens Today on the activity', async () => {
    expect((await renderSnapshot(snapshots.climb)).props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: snapshots.climb.entries[0].content.url },
    });
  });

  test('has a spoken summary', async () => {
    const { props } = await renderSnapshot(snapshots.climb);
    expect(props.accessibilityLabel).toBe(snapshots.climb.entries[0].content.accessibilityLabel);
  });
});
