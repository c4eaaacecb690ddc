import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { Failure } from './Failure';
import { LeftOut } from './LeftOut';
import { Paper } from './Paper';
import { Questions } from './Questions';
import { useGate } from './useGate';
import { useReaders } from './useReaders';
import { WaySheet, type Way } from './WaySheet';
import { WayTiles } from './WayTiles';
import { WhoIsMarked } from './WhoIsMarked';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/Screen';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { safeName } from '../../domain/export/fileNames';
import { useServices, useSession } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import { useWide } from '../../hooks/useWide';
import { accountOf } from '../../pages/copy';
import type { ShareJob } from '../../pages/job';
import { assetsOf } from '../../pages/page';
import { SPACE } from '../../theme/tokens';

/** A whole screen: a job's final pages, what was left out of them, and every way to send them. */
export function ShareView({ job }: { job: ShareJob }): ReactNode {
  const wide = useWide();
  const { outputs } = useServices();
  const { photoFiles } = useSession();
  const { run, busy, failure } = useTask();
  const { readers, recipients, chooser } = useReaders(job);
  const [way, setWay] = useState<Way>();
  const gate = useGate(job.records);
  const { copyOf } = gate;

  const { name, sheets, pages, account } = useMemo(() => {
    const copies = readers.map((reader) => ({ ...copyOf(job, reader.audience), reader }));
    const [first, ...more] = copies;
    return {
      // One family's file name may hold what the others must not see.
      name: first && more.length === 0 ? first.name : safeName(`${job.date} ${job.title} - all families`),
      sheets: copies.flatMap((copy) => copy.pages().map((page) => ({ page, reader: copy.reader }))),
      pages: copies.flatMap((copy) => copy.pages()),
      account: accountOf(copies),
    };
  }, [readers, job, copyOf]);

  const printable = { name, pages, photoFiles };
  const disabled = pages.length === 0 || gate.waitsOn(account.questions);
  const controls = (
    <Stack>
      <WayTiles job={job} onChoose={setWay} />
      {chooser}
      <Questions questions={account.questions} gate={gate} />
      <LeftOut account={account} gate={gate} />
      <WhoIsMarked photoIds={assetsOf(pages).photoIds} gate={gate} />
    </Stack>
  );

  return (
    <ScreenFrame
      footer={
        <>
          <Failure reason={failure} />
          {readers.length > 1 && (
            <Text variant="detail" tone="muted" centred>
              Every family’s copy together, for printing only
            </Text>
          )}
          <Inline>
            <Button
              label="Print"
              icon="print"
              variant="soft"
              grow
              disabled={disabled || busy}
              onPress={() => run(() => outputs.print(printable))}
            />
            <Button
              label="Save PDF"
              icon="download"
              grow
              busy={busy}
              disabled={disabled}
              onPress={() => run(async () => outputs.share(await outputs.pdf(printable)))}
            />
          </Inline>
        </>
      }
    >
      <View style={styles.columns}>
        {wide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.padded}>
            {controls}
          </ScrollView>
        )}
        <FlatList
          tabIndex={0}
          data={sheets}
          renderItem={({ item: { page, reader }, index }) => (
            <Stack gap="xs">
              <Paper pages={[page]} label={`Page ${index + 1}`} />
              <Text variant="caption" tone="muted" centred>
                Page {index + 1} of {sheets.length} · for {reader.name}
              </Text>
            </Stack>
          )}
          ListHeaderComponent={wide ? null : controls}
          ListEmptyComponent={
            <Notice icon="eye-off" text={`None of this can be shown for ${readers[0]?.name}.`} />
          }
          initialNumToRender={2}
          maxToRenderPerBatch={2}
          windowSize={5}
          style={styles.pages}
          contentContainerStyle={styles.padded}
        />
      </View>
      {way && <WaySheet {...{ way, job, gate, readers, recipients }} onClose={() => setWay(undefined)} />}
      {gate.sheet}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  side: { flexGrow: 0, flexShrink: 0, width: 380 },
  pages: { flex: 1, maxWidth: 780 },
  padded: { padding: SPACE.l, gap: SPACE.m },
});
