import { useState, type ReactNode } from 'react';

import { exportCsv, exportPdf, exportSupportingRecords } from '@/actions/exports';
import { Button, ButtonRow, Card, ProgressBar, Row, useTask } from '@/components';
import type { Report } from '@/rules/report/report';
import type { ReportFormat } from '@/rules/settings';
import { useSettings } from '@/state/settings';

const FAILED = 'Not exported';

const FORMATS = {
  csv: { label: 'Export CSV', detail: 'The table, for a spreadsheet', make: exportCsv },
  pdf: { label: 'Export PDF', detail: 'The report, to print or send', make: exportPdf },
};

interface Props {
  report: Report;
}

function ExportButton({
  report,
  format,
  main,
}: Props & { format: ReportFormat; main: boolean }): ReactNode {
  const { busy, run } = useTask();
  const { label, make } = FORMATS[format];
  return (
    <Button
      variant={main ? 'filled' : 'outline'}
      icon="share-outline"
      label={label}
      busy={busy}
      onPress={() => run(FAILED, () => make(report))}
    />
  );
}

/** The formats chosen in Guided Setup. */
export function ExportButtons({ report }: Props): ReactNode {
  const formats = useSettings((settings) => settings.reportFormats);
  return (
    <ButtonRow>
      {formats.map((format, index) => (
        <ExportButton
          key={format}
          report={report}
          format={format}
          main={index === formats.length - 1}
        />
      ))}
    </ButtonRow>
  );
}

/** The supporting records, and the format that wasn't chosen. */
export function OtherExports({ report }: Props): ReactNode {
  const { run } = useTask();
  const [percent, setPercent] = useState<number | null>(null);
  const chosen = useSettings((settings) => settings.reportFormats);
  const other = (['csv', 'pdf'] as const).find((format) => !chosen.includes(format));

  const pack = (): Promise<void> => {
    setPercent(0);
    return exportSupportingRecords(report, (done) => setPercent(Math.floor(done * 100))).finally(
      () => setPercent(null),
    );
  };

  return (
    <Card variant="outline" className="py-0">
      {other && (
        <Row
          icon="share-outline"
          title={FORMATS[other].label}
          subtitle={FORMATS[other].detail}
          onPress={() => run(FAILED, () => FORMATS[other].make(report))}
        />
      )}
      <Row
        divider={false}
        icon="file-tray-full-outline"
        title="Supporting records"
        subtitle={
          percent === null
            ? 'Trips, fuel, GPS points and receipts as a ZIP'
            : `Packing… ${percent}%`
        }
        onPress={() => run(FAILED, pack)}
      />
      {percent !== null && (
        <ProgressBar label="Packing" fraction={percent / 100} className="mb-4" />
      )}
    </Card>
  );
}
