import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ColumnList } from '@/components/lists/ColumnList';
import { countOf, Outcome } from '@/components/lists/Outcome';
import { Progress } from '@/components/lists/Progress';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { explain, showToast } from '@/contexts/toast';
import { type Instant, plusMinutes } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { FILE_TOO_LARGE, type ImportReport } from '@/domain/schemas/list';
import { useLeave } from '@/hooks/useLeave';
import { useListWrites } from '@/hooks/useWrites';
import { now } from '@/services/connection';
import { pickFile } from '@/services/files';

const ABOUT = {
  members: 'Only names are needed. Phones, pets, notes, stamps and last baths come too, if it has them.',
  products: 'It needs names and prices. Variations, barcodes and pack days come too, if it has them.',
};

export default function Import() {
  const kind = useLocalSearchParams().kind === 'products' ? 'products' : 'members';
  const writes = useListWrites();
  const leave = useLeave();
  const [file, setFile] = useState<{ bytes: Uint8Array; columns: ImportReport['columns'] }>();
  const [report, setReport] = useState<ImportReport>();
  const [startedAt, setStartedAt] = useState<Instant>();
  const [problem, setProblem] = useState<string>();
  const attempt = (step: () => Promise<void>) => () => {
    setProblem(undefined);
    return step().catch((error) => setProblem(explain(error)));
  };
  const screenFor = (step: number) => ({
    title: `Bring in your ${kind === 'members' ? 'clients' : kind}`,
    actions: <Badge tone="blue" label={`Step ${step} of 3`} />,
    problem,
  });

  async function choose() {
    const picked = await pickFile();
    if (!picked) return;
    if (picked.size > LIMITS.listBytes) return setProblem(FILE_TOO_LARGE);
    const bytes = new Uint8Array(await picked.read());
    setFile({ bytes, columns: (await writes.preview(kind, bytes)).columns });
  }
  if (!file)
    return (
      <Screen
        {...screenFor(1)}
        footer={
          <Button icon="folder-open-outline" label="Choose a file" grow={1} onPress={attempt(choose)} />
        }
      >
        <EmptyNotice
          icon="document-text-outline"
          tone="green"
          title="A CSV or Excel file"
          body={`${ABOUT[kind]} Nothing is saved until you have seen what will happen.`}
        />
      </Screen>
    );

  const fields = file.columns.map(({ field }) => field);
  const check = async () => {
    const preview = await writes.preview(kind, file.bytes, fields);
    if (preview.problem) setProblem(preview.problem);
    else setReport(preview);
  };
  if (!report)
    return (
      <Screen
        {...screenFor(2)}
        fixed
        onBack={attempt(async () => setFile(undefined))}
        footer={<Button label="These are right" grow={1} commits onPress={attempt(check)} />}
      >
        <Text quiet>Is this what each column is? Tap one to change it.</Text>
        <ColumnList
          kind={kind}
          columns={file.columns}
          onChange={(columns) => setFile({ ...file, columns })}
        />
      </Screen>
    );

  const add = async () => {
    setStartedAt(plusMinutes(now(), -0.1));
    const { added } = await writes.bringIn(kind, file.bytes, fields).finally(() => setStartedAt(undefined));
    showToast(`Added ${countOf(kind, added)}.`);
    leave();
  };
  const toMend = report.leftOut.length;
  return (
    <Screen
      {...screenFor(3)}
      fixed
      onBack={attempt(async () => setReport(undefined))}
      footer={
        <>
          {toMend > 0 && (
            <Button
              look="plain"
              icon="download-outline"
              label={toMend === 1 ? 'Save this row' : `Save these ${toMend} rows`}
              grow={1}
              onPress={() => writes.saveLeftOut(report.leftOutCsv)}
            />
          )}
          <Button
            label={report.added ? `Add ${countOf(kind, report.added)}` : 'Nothing to add'}
            disabled={!report.added}
            grow={2}
            commits
            onPress={attempt(add)}
          />
        </>
      }
    >
      {startedAt ? (
        <Progress kind={kind} total={report.added} since={startedAt} />
      ) : (
        <Outcome kind={kind} report={report} />
      )}
    </Screen>
  );
}
