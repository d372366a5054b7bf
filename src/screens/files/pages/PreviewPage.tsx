import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { ScrollContent } from '../../../components/ScrollContent';
import { type PageHandle, WebViewPage } from '../../../components/WebViewPage';
import { HTML as DOCUMENT_HTML } from '../../../generated/webviews/document';
import { HTML as IMAGE_HTML } from '../../../generated/webviews/image';
import { HTML as PDF_HTML } from '../../../generated/webviews/pdf';
import { useExternalLink } from '../../../hooks/useExternalLink';
import { useFooterClearance } from '../../../hooks/useLayout';
import { useSession } from '../../../session/SessionContext';
import { type FileLocation, resolveLink } from '../fileLocation';
import { createImageUrl, getPreviewKind } from '../fileTypes';
import { downloadFile } from '../viewer/downloadFile';
import type { FromPreview, PreviewContent, PreviewFailure, ToPreview } from './pageMessages';

const FAILURE_STATES = {
  damaged: {
    icon: 'bandage-outline',
    title: 'This file is damaged',
    message: 'It’s incomplete, or isn’t in a format that its name suggests.',
  },
  encrypted: {
    icon: 'lock-closed-outline',
    title: 'This file is encrypted',
    message: 'It needs a password. Open it on your computer.',
  },
} as const;

/** A function, so that Metro loads only the page that is shown. */
function getPageHtml(type: PreviewContent['type']): string {
  switch (type) {
    case 'pdf':
      return PDF_HTML;
    case 'image':
      return IMAGE_HTML;
    default:
      return DOCUMENT_HTML;
  }
}

export type PreviewPageProps = {
  projectId: string;
  path: string;
  /** Must keep its identity between renders: a new object renders the document again. */
  content: PreviewContent;
  onOpen(location: FileLocation): void;
};

export function PreviewPage({ projectId, path, content, onOpen }: PreviewPageProps) {
  const { connection } = useSession();
  const { showToast } = useOverlays();
  const openExternalLink = useExternalLink();
  const pageRef = useRef<PageHandle<ToPreview>>(null);
  const [failure, setFailure] = useState<PreviewFailure>();
  const bottomInset = useFooterClearance();

  const sendContent = () => pageRef.current?.send({ ...content, bottomInset });
  const handleContentChange = useEffectEvent(sendContent);
  useEffect(() => handleContentChange(), [content]);

  function openLink(href: string) {
    const location = resolveLink(path, href);
    if (location) {
      onOpen(location);
    } else if (/^(https?|mailto):/i.test(href)) {
      openExternalLink(href);
    } else {
      showToast('This link leads outside the project');
    }
  }

  async function sendLinkedImage(source: string) {
    const imagePath = resolveLink(path, source)?.path;
    if (imagePath !== undefined && getPreviewKind(imagePath) === 'image') {
      const base64 = await downloadFile(connection, { projectId, path: imagePath });
      pageRef.current?.send({
        type: 'linkedImage',
        source,
        dataUrl: createImageUrl(imagePath, base64),
      });
    }
  }

  function handleMessage(message: FromPreview) {
    switch (message.type) {
      case 'failed':
        return setFailure(message.failure);
      case 'linkTapped':
        return openLink(message.href);
      case 'imageRequested':
        // An image that does not load keeps showing its alternative text.
        return sendLinkedImage(message.source).catch(() => undefined);
    }
  }

  if (failure) {
    return (
      <ScrollContent>
        <EmptyState {...FAILURE_STATES[failure]} />
      </ScrollContent>
    );
  }
  return (
    <WebViewPage<ToPreview, FromPreview>
      ref={pageRef}
      html={getPageHtml(content.type)}
      label="Preview"
      style={styles.page}
      onReady={sendContent}
      onMessage={handleMessage}
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
