import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { ReadModel } from '@/application/readModel';
import { useReadModel } from '@/hooks/useReadModel';

/** The read model as of the last time the screen had focus, so a hidden tab repeats no query. */
export function useFocusedReadModel(): ReadModel {
  const readModel = useReadModel();
  const isFocused = useIsFocused();
  const [focusedReadModel, setFocusedReadModel] = useState(readModel);
  if (isFocused && focusedReadModel !== readModel) setFocusedReadModel(readModel);
  return focusedReadModel;
}
