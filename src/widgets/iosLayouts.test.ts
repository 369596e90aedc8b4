import { findModifier, findNodes, listTexts } from '../../test/native/layoutTree';
import { createLayoutRenderer } from '../../test/native/widgetExtension';
import { buildSampleSnapshots, LONGEST_NAME } from '../../test/native/widgetSnapshots';
import { RestActivity } from './RestActivity.ios';
import { SessionWidget } from './SessionWidget.ios';
import { widgetTheme as theme } from './widgetTheme';

const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryRectangular', 'accessoryInline'];
const IOS_17_ENVIRONMENT = {
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

// Both layouts share this file because the renderer takes several seconds to build.
let renderLayout;
let snapshots;

beforeAll(async () => {
  renderLayout = createLayoutRenderer();
  snapshots = await buildSampleSnapshots();
}, 180_000);

describe('SessionWidget', () => {
  function renderWidget(snapshot, widgetFamily, environment = IOS_17_ENVIRONMENT) {
    const { content } = snapshot.entries[0];
    return renderLayout(SessionWidget, { content, theme }, { ...environment, widgetFamily });
  }

  const listBars = tree => findNodes(tree, ({ type }) => type === 'RoundedRectangleView');

  test('shows the next session in the small family', () => {
    const tree = renderWidget(snapshots.climb, 'systemSmall');
    expect(listTexts(tree)).toEqual(['TODAY', 'Push-ups', '43 reps · 7 min']);
  });

  test('adds the week in the medium family', () => {
    const tree = renderWidget(snapshots.climb, 'systemMedium');
    expect(listTexts(tree).slice(3)).toEqual([
      'THIS WEEK',
      '0 of 2',
      'Test on Wed 27',
      ...'MTWTFSS',
    ]);
  });

  test('lists the sets and the week on the lock screen', () => {
    const tree = renderWidget(snapshots.climb, 'accessoryRectangular');
    expect(listTexts(tree)).toEqual(['Push-ups today', '12 · 10 · 9 · 7 · 5', '0 of 2 this week']);
  });

  test('shows the total on the lock screen when nine sets do not fit on a line', () => {
    const tree = renderWidget(snapshots.surge, 'accessoryRectangular');
    expect(listTexts(tree)[1]).toBe(snapshots.surge.entries[0].content.summary);
  });

  test('shows the headline in the inline family', () => {
    expect(listTexts(renderWidget(snapshots.climb, 'accessoryInline'))).toEqual(['Push-ups today']);
  });

  test('scales the bars to the targets', () => {
    const bars = listBars(renderWidget(snapshots.climb, 'systemSmall'));
    expect(bars.map(bar => findModifier(bar, 'frame').height)).toEqual([48, 40, 36, 28, 20]);
  });

  test('dims the three recovery sets of nine', () => {
    const bars = listBars(renderWidget(snapshots.surge, 'systemSmall'));
    const dimmedFlags = bars.map(bar => findModifier(bar, 'opacity').value < 1);
    expect(dimmedFlags).toEqual([false, false, true, false, true, false, false, true, false]);
  });

  test('wraps a 40-character name onto two lines', () => {
    const tree = renderWidget(snapshots.surge, 'systemSmall');
    const [name] = findNodes(tree, ({ props }) => props.text === LONGEST_NAME);
    expect(findModifier(name, 'lineLimit').limit).toBe(2);
  });

  test('shows the goal of a test instead of bars', () => {
    const tree = renderWidget(snapshots.test, 'systemSmall');
    expect(listTexts(tree)).toContain('Test · beat 20');
    expect(listBars(tree)).toEqual([]);
  });

  test('marks a completed day and a test day with symbols as well as colors', () => {
    const [, week] = findNodes(
      renderWidget(snapshots.test, 'systemMedium'),
      ({ type }) => type === 'VStackView',
    );
    const symbols = findNodes(week, ({ type }) => type === 'ImageView');
    expect(symbols.map(({ props }) => props.systemName)).toEqual(['checkmark', 'flame.fill']);
  });

  test('has a spoken summary', () => {
    const { label } = findModifier(
      renderWidget(snapshots.climb, 'systemMedium'),
      'accessibilityLabel',
    );
    expect(label).toBe(snapshots.climb.entries[0].content.accessibilityLabel);
  });

  test('draws its own margins and background on iOS 16', () => {
    const tree = renderWidget(snapshots.climb, 'systemSmall', {});
    expect(findModifier(tree, 'padding').all).toBe(16);
    expect(findModifier(tree, 'background').style.color).toBe(theme.colors.background);
  });

  describe.each(FAMILIES)('%s', widgetFamily => {
    test('shows "No session planned" for the empty snapshot', () => {
      expect(listTexts(renderWidget(snapshots.empty, widgetFamily))).toEqual([
        'No session planned',
      ]);
    });

    test('invites the user to open the app before the first snapshot', () => {
      const tree = renderLayout(SessionWidget, {}, { ...IOS_17_ENVIRONMENT, widgetFamily });
      expect(listTexts(tree)).toEqual(['Open Emberset']);
    });

    test('opens Today on the activity', () => {
      const tree = renderWidget(snapshots.climb, widgetFamily);
      expect(findModifier(tree, 'widgetURL').url).toBe(snapshots.climb.entries[0].content.url);
    });

    test('sets the container background that iOS 17 requires', () => {
      const tree = renderWidget(snapshots.climb, widgetFamily);
      expect(findModifier(tree, 'containerBackground').container).toBe('widget');
    });
  });
});

describe('RestActivity', () => {
  const label = { title: 'Rest · Push-ups', endTitle: 'Rest is over', body: 'Next: set 3 of 5' };
  const props = { startedAt: 1_000_000, endsAt: 1_060_000, label, theme };

  const listTimers = tree => findNodes(tree, node => node.props.timerInterval);

  test.each(['banner', 'expandedBottom'])('names the rest and the next set in %s', region => {
    const layout = renderLayout(RestActivity, props, { isStale: false });
    expect(listTexts(layout[region])).toEqual([label.title, label.body]);
  });

  test.each(['banner', 'bannerSmall', 'compactTrailing', 'minimal', 'expandedTrailing'])(
    'counts down to the deadline in %s',
    region => {
      const [timer] = listTimers(renderLayout(RestActivity, props, { isStale: false })[region]);
      expect(timer.props).toMatchObject({
        timerInterval: { lower: props.startedAt, upper: props.endsAt },
        countsDown: true,
      });
    },
  );

  test('says that the rest is over once it is stale', () => {
    const layout = renderLayout(RestActivity, props, { isStale: true });
    expect(listTexts(layout.banner)).toEqual([label.endTitle, label.body]);
  });

  test('shows no timer once it is stale', () => {
    const layout = renderLayout(RestActivity, props, { isStale: true });
    expect(Object.values(layout).flatMap(listTimers)).toEqual([]);
  });
});
