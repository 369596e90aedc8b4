import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement, useState } from 'react';

import { App } from '@/App';
import { createServices } from '@/platform/createServices';
import { reloadOnTimeZoneChange } from '@/platform/timeZone';
import { registerWidgetTask } from '@/platform/widgets/widgets';

// Android also loads this file to redraw a widget, so the services are created only on mount.
function Root(): ReactElement {
  const [services] = useState(createServices);
  return createElement(App, { services });
}

void preventAutoHideAsync();
registerWidgetTask();
reloadOnTimeZoneChange();
registerRootComponent(Root);
