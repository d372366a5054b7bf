import type { CSSProperties } from 'react';
import { createRoot, type Root } from 'react-dom/client';

import { ACTION_LABELS, ACTIONS_BY_KIND } from '../../src/notifications/appNotification';
import type { FakeNotificationCenter } from '../fakes/FakeNotificationCenter';

const styles = {
  tray: { position: 'fixed', top: 8, right: 8, width: 'min(374px, 100vw - 16px)', zIndex: 1 },
  notification: {
    display: 'grid',
    gap: 3,
    marginBottom: 6,
    padding: '12px 14px 4px',
    borderRadius: 18,
    background: '#3a3a3f',
    color: '#fff',
    font: '14px/19px Inter Variable, system-ui',
    overflowWrap: 'anywhere',
  },
  button: { height: 40, padding: '0 18px 0 0', border: 0, background: 'none', color: '#a8c7fa' },
} satisfies Record<string, CSSProperties>;

let root: Root | undefined;

/** Draws the system notifications of `center` above the app, with their actions. */
export function renderNotificationTray(center: FakeNotificationCenter): void {
  root ??= createRoot(document.body.appendChild(document.createElement('div')));
  root.render(
    <div style={styles.tray}>
      {center.displayed.map(notification => (
        <article key={notification.id} aria-label="System notification" style={styles.notification}>
          <small>{notification.subtitle ?? 'Moggy'}</small>
          <strong>{notification.title}</strong>
          <span>{notification.body}</span>
          <div>
            {(ACTIONS_BY_KIND[notification.kind] ?? ['open' as const]).map(actionId => (
              <button
                key={actionId}
                style={styles.button}
                onClick={() => center.press(notification, actionId)}
              >
                {ACTION_LABELS[actionId]}
              </button>
            ))}
          </div>
        </article>
      ))}
    </div>,
  );
}
