import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Preview } from '../preview';
import { Panel } from './Panel';

// The app's style sheet has only the class names that src/ uses, so the shell sets its sizes here.
const PHONE_STYLE = {
  width: 390,
  height: 844,
  maxHeight: '94vh',
  flexShrink: 0,
  border: 0,
  borderRadius: 24,
  boxShadow: '0 12px 40px #0003',
};
const PANEL_STYLE = { width: 368, maxHeight: '94%', marginLeft: 32 } as const;

/** The frame gives the app a phone-sized window, which its sheets and dialogs fill. */
export function PreviewShell(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<Preview>();

  useEffect(() => {
    const readPreview = (): void => setPreview(frameRef.current?.contentWindow?.window.preview);
    window.addEventListener('message', readPreview);
    return () => window.removeEventListener('message', readPreview);
  }, []);

  return (
    <View className="flex-1 flex-row items-center justify-center bg-inset">
      <iframe ref={frameRef} title="Emberset" src={window.location.href} style={PHONE_STYLE} />
      <View style={PANEL_STYLE}>
        <ScrollView contentContainerClassName="gap-3">
          {preview && (
            <Panel
              preview={preview}
              onReload={() => frameRef.current?.contentWindow?.location.reload()}
            />
          )}
        </ScrollView>
      </View>
    </View>
  );
}
