import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';

import { t } from '@/i18n/translate';
import { IconButton } from '@/ui/IconButton';

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}
