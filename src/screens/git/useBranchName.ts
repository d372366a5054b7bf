export function useBranchName(_projectId: string): string | undefined {
  return undefined;
}
