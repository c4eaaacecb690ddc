import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ExportBar, type ExportRun } from './export/ExportBar';
import { ExporterContext, type Exporter } from './export/useExporter';
import { useServices, useSession } from '../../hooks/useSession';
import type { OutFile } from '../../services/outputs';
import { writeBundle } from '../../services/zip/writeBundle';

/** Runs one export at a time, and shows it under whichever screen she has gone on to. */
export function ExportProvider({ children }: { children: ReactNode }): ReactNode {
  const { outputs } = useServices();
  const { photoFiles } = useSession();
  const insets = useSafeAreaInsets();
  const [run, setRun] = useState<ExportRun>();
  const building = useRef<AbortController>(null);
  const finished = useRef<OutFile>(null);

  // Nothing that was shared outlasts a restart or a sign-out.
  useEffect(() => {
    void outputs.tidy();
    return () => {
      building.current?.abort();
      void outputs.tidy();
    };
  }, [outputs]);

  const dismiss = useCallback(async () => {
    const file = finished.current;
    finished.current = null;
    setRun(undefined);
    if (file) await outputs.discard(file);
  }, [outputs]);

  const start = useCallback<Exporter['start']>(
    async (bundle, isWatching) => {
      if (building.current) return;
      const { signal } = (building.current = new AbortController());
      const { title } = bundle;
      const onProgress = (done: number, total: number): void => setRun({ title, done, total });
      try {
        await dismiss();
        onProgress(0, bundle.files.length);
        const written = await writeBundle(bundle, { outputs, photoFiles, signal, onProgress });
        finished.current = written.file;
        setRun({ title, written, offerNow: isWatching() });
      } catch (error) {
        setRun(signal.aborted ? undefined : { title, failure: (error as Error).message });
      }
      building.current = null;
    },
    [outputs, photoFiles, dismiss],
  );

  const busy = run !== undefined && 'done' in run;
  const exporter = useMemo(() => ({ busy, start }), [busy, start]);
  // The bar takes over keeping clear of the home bar.
  const aboveBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <ExporterContext value={exporter}>
      <SafeAreaInsetsContext value={run ? aboveBar : insets}>{children}</SafeAreaInsetsContext>
      {run && <ExportBar run={run} onCancel={() => building.current?.abort()} onDismiss={dismiss} />}
    </ExporterContext>
  );
}
