import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Preview } from '../preview';
import { Panel } from './Panel';

const PHONE_STYLE = { width: 390, height: 844, maxHeight: '94vh', border: 0, borderRadius: 40 };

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
    <View className="flex-1 flex-row items-center justify-center gap-8 bg-inset">
      <iframe ref={frameRef} title="Emberset" src={window.location.href} style={PHONE_STYLE} />
      <View className="max-h-[94vh] w-92">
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
