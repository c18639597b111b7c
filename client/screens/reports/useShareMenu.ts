import { useFeedback } from '@/components/feedback/FeedbackProvider';
import type { MenuItem } from '@/components/feedback/MenuSheet';
import type { IconName } from '@/components/Icon';
import { useLocalization, useStores } from '@/hooks/useStores';
import type { ReportFiles } from '@/store/exports';
import { saveReportCopy, shareReportFile, shareReportSummary } from '@/store/reportSharing';

interface ShareMenu {
  title: string;
  subtitle: string;
  files: ReportFiles;
  extraItems?: readonly MenuItem[];
}

/** Returns a function that opens the share sheet. The chosen action runs through `runAction`. */
export function useShareMenu(runAction: (work: () => Promise<unknown>) => void): (menu: ShareMenu) => void {
  const stores = useStores();
  const { t } = useLocalization();
  const { showMenu, showToast } = useFeedback();

  function createItem(label: string, icon: IconName, work: () => Promise<void>): MenuItem {
    return { label, icon, onPress: () => runAction(work) };
  }

  async function saveCopy(files: ReportFiles): Promise<void> {
    const { status } = await saveReportCopy(stores, files);
    if (status === 'saved') showToast({ message: t('reports.actions.copySaved') });
    if (status === 'savedWithoutCsv')
      showToast({ tone: 'error', message: t('reports.actions.csvNotCopied') });
  }

  return ({ title, subtitle, files, extraItems = [] }) =>
    showMenu({
      title,
      subtitle,
      items: [
        createItem(t('reports.actions.shareHtml'), 'share', () => shareReportFile(stores, files, 'html')),
        createItem(t('reports.actions.sharePdf'), 'file-text', () => shareReportFile(stores, files, 'pdf')),
        createItem(t('reports.actions.shareCsv'), 'grid', () => shareReportFile(stores, files, 'csv')),
        createItem(t('reports.actions.shareSummary'), 'message-square', () =>
          shareReportSummary(stores, files),
        ),
        createItem(t('reports.actions.saveCopy'), 'folder-plus', () => saveCopy(files)),
        ...extraItems,
      ],
    });
}
