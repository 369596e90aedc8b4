import { useState, type ReactNode } from 'react';

import { NumberField } from '@/components/NumberField';
import { parseWholeNumber } from '@/domain/numbers';
import { RESULT_RANGE } from '@/domain/session/session';
import { t } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { useSession } from './sessionContext';

export type NumberRequest = {
  title: string;
  initialValue: number;
  onSubmit: (value: number) => void;
};

export type NumberRequestProps = { onRequestNumber: (request: NumberRequest) => void };

type NumberFormProps = { request: NumberRequest; onClose: () => void };

function NumberForm({ request, onClose }: NumberFormProps): ReactNode {
  const unit = useSession(({ state }) => state.unit);
  const [text, setText] = useState(String(request.initialValue));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function handleSubmit(): void {
    setHasSubmitted(true);
    const value = parseWholeNumber(text, RESULT_RANGE);
    if (value === null) return;
    onClose();
    request.onSubmit(value);
  }

  return (
    <>
      <Text role="heading" variant="title" className="text-center">
        {request.title}
      </Text>
      <NumberField
        label={request.title}
        text={text}
        onChangeText={setText}
        onSubmit={handleSubmit}
        unit={unit}
        range={RESULT_RANGE}
        isValidated={hasSubmitted}
        autoFocus
      />
      <Button label={t('common.save')} onPress={handleSubmit} />
      <Button label={t('common.cancel')} variant="ghost" size="compact" onPress={onClose} />
    </>
  );
}

type NumberSheetProps = { request: NumberRequest | null; onClose: () => void };

/** Asks for the result of a set. It stays open when the phase changes behind it. */
export function NumberSheet({ request, onClose }: NumberSheetProps): ReactNode {
  return (
    <Sheet label={request?.title ?? ''} onClose={onClose}>
      {request && <NumberForm request={request} onClose={onClose} />}
    </Sheet>
  );
}
