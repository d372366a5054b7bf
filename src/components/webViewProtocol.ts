import type { Palette } from '../theme/palette';

export type PageTheme = { palette: Palette; isDark: boolean; fontScale: number };

export type PageEnvelope<Message> =
  { kind: 'ready' } | { kind: 'theme'; theme: PageTheme } | { kind: 'message'; message: Message };
