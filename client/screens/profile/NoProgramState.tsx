import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useLocalization } from '@/hooks/useStores';

export function NoProgramState(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="grid"
      title={t('profile.noProgram.title')}
      message={t('profile.noProgram.message')}
    >
      <Button
        icon="calendar"
        label={t('profile.noProgram.action')}
        onPress={() => navigation.navigate('ProgramSetup')}
      />
    </EmptyState>
  );
}
