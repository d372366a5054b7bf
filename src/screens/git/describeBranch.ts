import type { GitBranch } from '../../api/generated';
import { joinMetadata } from '../../utils/text';

export function abbreviateHash(hash: string): string {
  return hash.slice(0, 7);
}

export function getBranchName({ name, headHash }: GitBranch): string {
  return name ?? `Detached at ${abbreviateHash(headHash ?? '')}`;
}

/** Returns a line such as "main · 2 ahead · 1 behind". */
export function describeBranch(branch: GitBranch): string {
  return joinMetadata(
    getBranchName(branch),
    branch.headHash === null && 'no commits yet',
    branch.aheadCount > 0 && `${branch.aheadCount} ahead`,
    branch.behindCount > 0 && `${branch.behindCount} behind`,
  );
}
