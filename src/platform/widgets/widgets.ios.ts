import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { createWidget, type WidgetTimelineEntry } from 'expo-widgets';

import type { Widgets, WidgetSnapshot } from '@/services/widgets';
import { SessionWidget, type SessionWidgetProps } from '@/widgets/SessionWidget.ios';
import { widgetTheme as theme } from '@/widgets/widgetTheme';

import { WIDGET_NAME } from './widgetName';

/** One entry per local midnight, followed by the expired content. */
function buildTimeline(snapshot: WidgetSnapshot): WidgetTimelineEntry<SessionWidgetProps>[] {
  const dailyEntries = snapshot.entries.map(({ date, content }) => ({
    date: parseISO(date),
    props: { content, theme },
  }));
  const lastEntry = dailyEntries.at(-1);
  const expiryDate = lastEntry ? addDays(lastEntry.date, 1) : new Date();
  return [
    ...dailyEntries,
    { date: expiryDate, props: { content: snapshot.expiredContent, theme } },
  ];
}

export function createWidgets(): Widgets {
  const widget = createWidget<SessionWidgetProps>(WIDGET_NAME, SessionWidget);
  return {
    writeSnapshot: snapshot =>
      new Promise(resolve => {
        widget.updateTimeline(buildTimeline(snapshot));
        resolve();
      }),
  };
}

/** The iOS widget extension renders the stored timeline without running the app. */
export function registerWidgetTask(): void {}
