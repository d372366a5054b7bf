import { useGetGitBranchQuery } from '../../api/generated';
import { getBranchName } from './describeBranch';

/** Returns undefined while it loads, and for a project outside a repository. */
export function useBranchName(projectId: string): string | undefined {
  const { currentData: branch } = useGetGitBranchQuery({ projectId });
  return branch && getBranchName(branch);
}
