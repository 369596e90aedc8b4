import type { ReactElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { toLocalDate } from '@/domain/localDate';
import { t } from '@/i18n/translate';
import type { WidgetContent, Widgets, WidgetSnapshot } from '@/services/widgets';
import { SessionWidget } from '@/widgets/SessionWidget.android';

import { readSnapshotFile, writeSnapshotFile } from './snapshotFile';
import { WIDGET_NAME } from './widgetName';

function selectCurrentContent(snapshot: WidgetSnapshot | null): WidgetContent {
  if (snapshot === null) {
    return { kind: 'message', text: t('widget.expired'), url: 'emberset://' };
  }
  const today = toLocalDate(new Date());
  // After travel westward, today can precede the first entry.
  return snapshot.entries.find(({ date }) => date >= today)?.content ?? snapshot.expiredContent;
}

function renderStoredSnapshot({ width, height }: WidgetInfo): ReactElement {
  const content = selectCurrentContent(readSnapshotFile());
  return <SessionWidget content={content} width={width} height={height} />;
}

export function createWidgets(): Widgets {
  return {
    writeSnapshot: async snapshot => {
      writeSnapshotFile(snapshot);
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredSnapshot });
    },
  };
}

/** Android runs this headless task when a widget is added or resized, and every 30 minutes. */
export function registerWidgetTask(): void {
  registerWidgetTaskHandler(({ widgetInfo, renderWidget }) => {
    renderWidget(renderStoredSnapshot(widgetInfo));
    return Promise.resolve();
  });
}
