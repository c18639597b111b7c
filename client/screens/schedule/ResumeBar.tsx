import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useFeedback } from '@/components/feedback/FeedbackProvider';
import { Column, Row } from '@/components/Layout';
import { useAction } from '@/hooks/useAction';
import { useCurrentLog, useLocalization, useStores } from '@/hooks/useStores';
import { formatScheduleName } from '@/lib/program/names';
import type { Program } from '@/lib/program/types';
import { resumeProgram } from '@/store/programs';

export function ResumeBar({ program }: { program: Program }): ReactElement {
  const { t, dates } = useLocalization();
  const stores = useStores();
  const currentLog = useCurrentLog();
  const { askConfirmation, showToast } = useFeedback();
  const { runAction } = useAction();
  const name = formatScheduleName(program, t);

  async function confirmAndResume(): Promise<void> {
    const isConfirmed =
      currentLog === null ||
      (await askConfirmation({
        title: t('schedule.archived.confirmTitle', { name }),
        message: t('schedule.archived.confirmMessage', { name: formatScheduleName(currentLog.program, t) }),
        confirmLabel: t('schedule.archived.resume'),
      }));
    if (!isConfirmed) return;
    await resumeProgram(stores, program.id);
    showToast({ message: t('schedule.archived.resumed', { name }) });
  }

  return (
    <Row gap="md">
      <Column fills>
        <AppText variant="bodyStrong">{t('schedule.archived.title')}</AppText>
        <AppText variant="caption">
          {t('schedule.started', { date: dates.formatFullDate(program.startDate) })}
        </AppText>
      </Column>
      <Button
        size="small"
        icon="play"
        label={t('schedule.archived.resume')}
        onPress={() => runAction(confirmAndResume)}
      />
    </Row>
  );
}
