import Button from '../components/Button';
import Page from '../components/Page';
import ProgressBar from '../components/ProgressBar';
import Section from '../components/Section';
import Tip from '../components/Tip';
import { appStore } from '../context/appStore';
import { useLocale } from '../context/locale';
import { useGate } from '../context/useGate';
import { useProgress } from '../context/useProgress';
import { shareFile } from '../device/shareFile';
import { writeCsv } from '../documents/export/csv';
import { EXPORT_KINDS, type ExportKind } from '../documents/export/tables';
import type { OnProgress } from '../documents/progress';
import { toLocalDay } from '../records/time';

const shareCsv = (kind: ExportKind, onProgress: OnProgress) =>
  shareFile({
    name: `watch-accuracy-${kind}-${toLocalDay(Date.now())}.csv`,
    mimeType: 'text/csv',
    content: (sink) => writeCsv(appStore(), kind, sink, onProgress),
  });

async function shareWorkbook(onProgress: OnProgress) {
  // xlsx is large, so it stays out of start-up.
  const { writeWorkbook } = await import('../documents/export/workbook');
  await shareFile({
    name: `watch-accuracy-${toLocalDay(Date.now())}.xlsx`,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    content: (sink) => writeWorkbook(appStore(), sink, onProgress),
  });
}

export default function Export() {
  const { t } = useLocale();
  const gate = useGate();
  const [progress, run] = useProgress();
  const busy = progress !== null;
  const start = (job: (onProgress: OnProgress) => Promise<void>) => gate('export', () => run(job));

  return (
    <Page
      title={t('export.title')}
      footer={busy && <ProgressBar label={t('export.writing')} fraction={progress} />}
    >
      <Button label={t('export.workbook')} icon="grid" disabled={busy} onPress={() => start(shareWorkbook)} />
      <Tip>{t('export.tip')}</Tip>
      <Section title={t('export.csv')}>
        {EXPORT_KINDS.map((kind) => (
          <Button
            key={kind}
            kind="outline"
            label={t(`export.kinds.${kind}`)}
            disabled={busy}
            onPress={() => start((onProgress) => shareCsv(kind, onProgress))}
          />
        ))}
      </Section>
    </Page>
  );
}
