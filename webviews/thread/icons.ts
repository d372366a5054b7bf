const CIRCLE = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18z';

/** Outlines that match the app's icon font, which is too large to embed in the page. */
const ICON_PATHS = {
  proposed: 'M9.5 17c0-3-3.5-4-3.5-8a6 6 0 0 1 12 0c0 4-3.5 5-3.5 8zM10 20.5h4M12 17v-6',
  approved: `${CIRCLE}M12 7v5.5h4`,
  in_progress: 'M4.5 11a7.6 7.6 0 0 1 14-3M19 4v4h-4M19.5 13a7.6 7.6 0 0 1-14 3M5 20v-4h4',
  blocked: `${CIRCLE}M12 7.5V13M12 16.4v.1`,
  done: `${CIRCLE}M8 12.5l2.8 3 5.4-6.7`,
  rejected: `${CIRCLE}M9 9l6 6M15 9l-6 6`,
  cancelled: `${CIRCLE}M9.5 9.5h5v5h-5z`,
  file: 'M12.5 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9.5zv6.5H19M9 13.5h6M9 17h6',
  commit: 'M12 8a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM2 12h6M16 12h6',
  add: 'M12 5v14M5 12h14',
  copy: 'M10 7.5h8a2.5 2.5 0 0 1 2.5 2.5v8a2.5 2.5 0 0 1-2.5 2.5h-8A2.5 2.5 0 0 1 7.5 18v-8A2.5 2.5 0 0 1 10 7.5zM16.5 7.5V6A2.5 2.5 0 0 0 14 3.5H6A2.5 2.5 0 0 0 3.5 6v8A2.5 2.5 0 0 0 6 16.5h1.5',
  retry: 'M19.5 13a7.5 7.5 0 1 1-7.5-7.5h3M12 2l3.5 3.5L12 9',
};

export type IconName = keyof typeof ICON_PATHS;

export function createIcon(name: IconName): HTMLElement {
  const icon = document.createElement('span');
  icon.className = `icon ${name}`;
  icon.innerHTML = `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`;
  return icon;
}
