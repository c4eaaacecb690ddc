import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatBytes } from '../../../domain/export/bundle';
import { countOf } from '../../../domain/text';
import { useServices } from '../../../hooks/useSession';
import { useSnackbarLift } from '../../../hooks/useSnackbar';
import { useTask } from '../../../hooks/useTask';
import type { Written } from '../../../services/zip/writeBundle';
import { MAX_WIDTH, SPACE } from '../../../theme/tokens';
import { makeStyles } from '../../../theme/usePalette';
import { Failure } from '../Failure';

type Finished = { title: string; written: Written; offerNow: boolean };
export type ExportRun =
  Finished | { title: string; done: number; total: number } | { title: string; failure: string };

function Line({
  title,
  detail,
  children,
}: {
  title: string;
  detail?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Inline>
      <Stack gap="none" grow>
        <Text variant="label" aria-live="polite">
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Inline>
  );
}

function Ready({ title, written, offerNow, children }: Finished & { children: ReactNode }): ReactNode {
  const { file, count, bytes, missing } = written;
  const { outputs } = useServices();
  const { run, busy, failure } = useTask();
  const [listing, setListing] = useState(false);
  const save = (): Promise<void> => run(() => outputs.share(file));
  const offer = useEffectEvent(() => offerNow && save());
  useEffect(() => void offer(), []);

  return (
    <>
      <Line title={`${title} is ready`} detail={`${countOf(count, 'file')} · ${formatBytes(bytes)}`}>
        <Button label="Save ZIP" icon="download" small busy={busy} onPress={save} />
        {children}
      </Line>
      {missing.length > 0 && (
        <Notice
          kind="warning"
          text={`${countOf(missing.length, 'photo is', 'photos are')} not on this device, and had to be left out.`}
          action={{ label: 'See which', onPress: () => setListing(true) }}
        />
      )}
      <Failure reason={failure} />
      {listing && (
        <Sheet title="Missing photos" onClose={() => setListing(false)}>
          <Text tone="secondary">To include these, export from the device that they were added on.</Text>
          <Text variant="detail" selectable>
            {missing.join('\n')}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const USUAL_HEIGHT = 62;

type Props = { run: ExportRun; onCancel: () => void; onDismiss: () => unknown };

export function ExportBar({ run, onCancel, onDismiss }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const lift = useSnackbarLift();
  useEffect(() => lift(USUAL_HEIGHT), [lift]);
  const dismiss = <IconButton label="Dismiss export" icon="close" tone="muted" onPress={onDismiss} />;
  return (
    <View role="group" aria-label="Export" style={[styles.bar, { paddingBottom: bottom }]}>
      <Stack gap="xs" style={styles.content}>
        {'done' in run && (
          <>
            <Line
              title={`${run.title} is being made`}
              detail={`${run.done} of ${countOf(run.total, 'file')} · keep Fairywren open`}
            >
              <Button label="Cancel" name="Cancel export" variant="plain" small onPress={onCancel} />
            </Line>
            <View style={styles.track}>
              <ProgressBar aria-label="Export progress" animatedValue={run.done / run.total} />
            </View>
          </>
        )}
        {'written' in run && <Ready {...run}>{dismiss}</Ready>}
        {'failure' in run && (
          <>
            <Line title={`${run.title} was not made`}>{dismiss}</Line>
            <Failure reason={run.failure} />
          </>
        )}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 2, borderTopColor: palette.violet },
  content: {
    width: '100%',
    maxWidth: MAX_WIDTH.column,
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  track: { height: 4 },
}));
