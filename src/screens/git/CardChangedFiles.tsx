import type { CardRead } from '../../api/generated';

export function CardChangedFiles(_props: { card: CardRead }) {
  return null;
}
