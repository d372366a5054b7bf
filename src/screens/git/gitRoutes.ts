export type GitStackParams = {
  CommitDetail: { projectId: string; hash: string };
  CommitDiff: { projectId: string; hash: string; path: string };
  CardDiff: { projectId: string; cardId: string; snapshotId: string; path: string };
  FileHistory: { projectId: string; path: string };
};
