import type { ReactElement, ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { StackHeader } from '@/components/Headers';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useLocalization } from '@/hooks/useStores';

interface ImportFrameProps {
  /** Shown in a card above the content, once a file is chosen. */
  fileName?: string;
  fileDetail?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportFrame({ fileName, fileDetail, footer, children }: ImportFrameProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen header={<StackHeader title={t('weightImport.title')} exit="close" />} footer={footer}>
      {fileName === undefined ? null : (
        <RowGroup>
          <ListRow icon="file-text" tone="accent" title={fileName} subtitle={fileDetail} />
        </RowGroup>
      )}
      {children}
    </Screen>
  );
}
