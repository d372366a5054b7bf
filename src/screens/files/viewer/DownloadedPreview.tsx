import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useSession } from '../../../session/SessionContext';
import { createStyleHook } from '../../../theme/useTheme';
import { FileErrorState } from '../FileErrorState';
import { createImageUrl } from '../fileTypes';
import type { PreviewContent } from '../pages/pageMessages';
import { PreviewPage, type PreviewPageProps } from '../pages/PreviewPage';
import { downloadFile } from './downloadFile';

type DownloadedPreviewProps = Omit<PreviewPageProps, 'content'> & {
  kind: 'notebook' | 'pdf' | 'image';
  onRetry(): void;
};

/** Downloads a file once, with progress, and previews it. It stays out of the store for its size. */
export function DownloadedPreview({ kind, onRetry, ...pageProps }: DownloadedPreviewProps) {
  const styles = useStyles();
  const { connection } = useSession();
  const { projectId, path } = pageProps;
  const [progress, setProgress] = useState(0);
  const [base64, setBase64] = useState<string>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    downloadFile(connection, { projectId, path }, { signal, onProgress: setProgress }).then(
      setBase64,
      cause => signal.aborted || setError(cause),
    );
    return () => controller.abort();
  }, [connection, projectId, path]);

  const content = useMemo((): PreviewContent | undefined => {
    if (base64 === undefined) {
      return undefined;
    }
    return kind === 'image'
      ? { type: kind, dataUrl: createImageUrl(path, base64) }
      : { type: kind, base64 };
  }, [kind, path, base64]);

  if (error) {
    return <FileErrorState error={error} onRetry={onRetry} />;
  }
  if (content) {
    return <PreviewPage {...pageProps} content={content} />;
  }
  const percentage = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label="Downloading"
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
      <AppText variant="detail" color="mutedText">
        Downloading · {percentage}%
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12, paddingBottom: 72 },
  track: { width: 200, overflow: 'hidden', borderRadius: 3, backgroundColor: palette.selected },
  bar: { height: 6, backgroundColor: palette.primary },
}));
