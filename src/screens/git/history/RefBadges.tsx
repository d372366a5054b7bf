import type { GitRef } from '../../../api/generated';
import { Badge } from '../../../components/Badge';

const REF_APPEARANCE = {
  branch: { color: 'link', icon: 'git-branch-outline' },
  remote: { color: 'mutedText', icon: 'cloud-outline' },
  tag: { color: 'proposed', icon: 'pricetag-outline' },
} as const;

export function RefBadges({ refs }: { refs: GitRef[] }) {
  return refs.map(({ name, kind }) => (
    <Badge key={`${kind}:${name}`} label={name} {...REF_APPEARANCE[kind]} />
  ));
}
