import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { logDeviceError } from '@/application/runtime';
import { useRuntime } from '@/hooks/useRuntime';

import { CARD_IMAGE_SIZE } from './cardSize';

type CardAction = 'share' | 'save';

export type CardOutcome =
  { type: 'shared' | 'saved' | 'denied' } | { type: 'failed'; step: 'capture' | CardAction };

type CardSharing = {
  cardRef: RefObject<View | null>;
  /** The outcome of the latest action; null before the first and while one runs. */
  outcome: CardOutcome | null;
  isBusy: boolean;
  /** Captures the card as it is now, then shares or saves it. */
  startCardExport: (action: CardAction) => void;
};

export function useCardSharing(): CardSharing {
  const { cardCapture, sharing, photos } = useRuntime();
  const cardRef = useRef<View>(null);
  const [outcome, setOutcome] = useState<CardOutcome | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function exportCard(card: View, action: CardAction): Promise<CardOutcome> {
    let uri: string | undefined;
    try {
      uri = await cardCapture.capturePng(card, CARD_IMAGE_SIZE);
      if (action === 'save') return { type: await photos.saveImage(uri) };
      await sharing.shareFile(uri, 'image/png');
      return { type: 'shared' };
    } catch (error) {
      logDeviceError(error);
      return { type: 'failed', step: uri === undefined ? 'capture' : action };
    }
  }

  function startCardExport(action: CardAction): void {
    if (!cardRef.current) return;
    setOutcome(null);
    setIsBusy(true);
    void exportCard(cardRef.current, action).then(result => {
      setOutcome(result);
      setIsBusy(false);
    });
  }

  return { cardRef, outcome, isBusy, startCardExport };
}
