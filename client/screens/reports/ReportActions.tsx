import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, ButtonRow } from '@/components/Button';
import { useUi } from '@/components/UiContext';
import { useAction } from '@/hooks/useAction';
import { useLocalization, useStores } from '@/hooks/useStores';
import { getStoredFileNames } from '@/lib/reports/exportFiles';
import type { Report } from '@/lib/reports/model';
import { exportReport, prepareSharedFiles } from '@/store/exports';
import type { RenderOptions } from '@/store/reportRendering';
import { printReport } from '@/store/reportSharing';

import { useIsProlonged } from './useIsProlonged';
import { useShareMenu } from './useShareMenu';
import { WorkProgress } from './WorkProgress';

/** On a narrower screen, icons would push the third Spanish label to a second row. */
const MIN_WIDTH_FOR_ICONS = 375;

interface ReportActionsProps {
  /** Resolves to null if there is nothing to report, which cancels the action. */
  getReport: () => Promise<Report | null>;
  isDisabled?: boolean;
}

/** Export, Print and Share for any report, to be placed in a screen's footer. */
export function ReportActions({ getReport, isDisabled = false }: ReportActionsProps): ReactElement {
  const stores = useStores();
  const { t } = useLocalization();
  const { haptics, fontScale } = useUi();
  const { width } = useWindowDimensions();
  const { runAction, isRunning } = useAction();
  const showShareMenu = useShareMenu(runAction);
  const showsProgress = useIsProlonged(isRunning);
  const [fraction, setFraction] = useState<number | null>(null);
  const options: RenderOptions = { headingFontAsset: Oswald_600SemiBold, onProgress: setFraction };

  function runWithReport(work: (report: Report) => Promise<void>): void {
    runAction(async () => {
      const report = await getReport();
      if (report) await work(report).finally(() => setFraction(null));
    });
  }

  async function exportAndOfferSharing(report: Report): Promise<void> {
    const files = await exportReport(stores, report, options);
    haptics.playSuccess();
    const subtitle = getStoredFileNames(files.baseName).join('\n');
    showShareMenu({ title: t('reports.actions.exported'), subtitle, files });
  }

  async function offerSharing(report: Report): Promise<void> {
    const files = await prepareSharedFiles(stores, report, options);
    showShareMenu({ title: report.title, subtitle: report.summary, files });
  }

  const actions = [
    { name: 'export', icon: 'download', variant: 'primary', work: exportAndOfferSharing },
    {
      name: 'print',
      icon: 'printer',
      variant: 'secondary',
      work: (report: Report) => printReport(stores, report, options),
    },
    { name: 'share', icon: 'share', variant: 'secondary', work: offerSharing },
  ] as const;

  return (
    <>
      {showsProgress && <WorkProgress fraction={fraction} />}
      <ButtonRow>
        {actions.map(({ name, icon, variant, work }) => (
          <Button
            key={name}
            grows
            size="small"
            variant={variant}
            icon={width / fontScale >= MIN_WIDTH_FOR_ICONS ? icon : undefined}
            label={t(`reports.actions.${name}`)}
            isDisabled={isDisabled || showsProgress}
            onPress={() => runWithReport(work)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
