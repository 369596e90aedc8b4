// An in-memory expo-widgets. Like the native module, it stores layouts as strings and props as JSON.

function createState() {
  return { areActivitiesEnabled: true, activities: [], widget: null };
}

export const widgetCenter = createState();

export function resetWidgetCenter() {
  Object.assign(widgetCenter, createState());
}

function serializeProps(props) {
  const json = JSON.stringify(props, (key, value) => {
    if (value === null) throw new Error(`UserDefaults cannot store null in "${key}"`);
    return value;
  });
  return JSON.parse(json);
}

export function createWidget(name, layout) {
  widgetCenter.widget = { name, layout, timeline: [] };
  return {
    updateTimeline: entries => {
      widgetCenter.widget.timeline = entries.map(({ date, props }) => ({
        date,
        props: serializeProps(props),
      }));
    },
  };
}

export function createLiveActivity(name, layout) {
  return {
    getInstances: () => widgetCenter.activities,
    start: (props, url, staleDate) => {
      if (!widgetCenter.areActivitiesEnabled) throw new Error('Live activities are disabled');
      const activity = {
        layout,
        props: serializeProps(props),
        staleDate,
        update: async (nextProps, nextStaleDate) => {
          Object.assign(activity, { props: serializeProps(nextProps), staleDate: nextStaleDate });
        },
        end: async dismissalPolicy => {
          // With any other policy, an ended activity stays on the lock screen.
          if (dismissalPolicy !== 'immediate') return;
          widgetCenter.activities = widgetCenter.activities.filter(other => other !== activity);
        },
      };
      widgetCenter.activities = [...widgetCenter.activities, activity];
      return activity;
    },
  };
}

/** The props of the timeline entry that WidgetKit shows at `date`. */
export function getWidgetPropsAt(date) {
  return widgetCenter.widget.timeline.findLast(entry => entry.date <= date).props;
}
