/** An SVG is shown through `img`, where its scripts do not run and it can load nothing. */
import './image.css';

import type { FromPreview, ToPreview } from '../../src/screens/files/pages/pageMessages';
import { connectPage } from '../bridge';
import { ZoomView } from '../zoom/ZoomView';

const zoomView = new ZoomView();
const image = zoomView.content.appendChild(new Image());
image.alt = 'Image';
image.hidden = true;
image.onerror = () => send({ type: 'failed', failure: 'damaged' });
image.onload = () => {
  // An SVG without a size reports 0 in some engines.
  const [width, height] = [image.naturalWidth || 300, image.naturalHeight || 300];
  const isVector = image.src.startsWith('data:image/svg');
  zoomView.caption.textContent = isVector ? 'SVG' : `${width} × ${height}`;
  image.style.setProperty('--aspectRatio', String(width / height));
  image.style.setProperty('--maxWidth', isVector ? '100vw' : `${Math.max(width, 96)}px`);
  image.hidden = false;
};

const send = connectPage<ToPreview, FromPreview>({
  onMessage(message) {
    if (message.type === 'image') {
      zoomView.setBottomInset(message.bottomInset);
      image.src = message.dataUrl;
    }
  },
});
