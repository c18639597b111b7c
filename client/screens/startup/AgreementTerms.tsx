import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { useLocalization } from '@/hooks/useStores';

const TERMS = [
  { id: 'medical', icon: 'heart' },
  { id: 'risk', icon: 'alert-triangle' },
  { id: 'data', icon: 'lock' },
] as const;

export function AgreementTerms(): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <SectionHeader title={t('agreement.title')} />
      <Card>
        {TERMS.map(({ id, icon }) => (
          <Row key={id} gap="md" align="flex-start">
            <IconTile name={icon} tone="accent" />
            <Column fills>
              <AppText variant="bodyStrong">{t(`agreement.terms.${id}.title`)}</AppText>
              <AppText variant="caption">{t(`agreement.terms.${id}.text`)}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}
