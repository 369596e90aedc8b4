import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { createElement } from 'react';

import { App } from '@/App';
import { fontFamilies } from '@/ui/tokens';

import boldFont from '../assets/fonts/Manrope-Bold.ttf';
import extraBoldFont from '../assets/fonts/Manrope-ExtraBold.ttf';
import mediumFont from '../assets/fonts/Manrope-Medium.ttf';
import { PreviewShell } from './panel/PreviewShell';
import { createPreview } from './preview';

/** From this window width, the app runs in a phone-sized frame beside the panel. */
const MIN_SHELL_WIDTH = 800;

async function startPreview(): Promise<void> {
  await loadAsync({
    [fontFamilies.medium]: mediumFont,
    [fontFamilies.bold]: boldFont,
    [fontFamilies.extraBold]: extraBoldFont,
  });
  if (window.innerWidth >= MIN_SHELL_WIDTH) return registerRootComponent(PreviewShell);

  const preview = await createPreview();
  window.preview = preview;
  window.parent.postMessage('previewReady', window.origin);
  registerRootComponent(() => createElement(App, { services: preview.services }));
}

void startPreview();
