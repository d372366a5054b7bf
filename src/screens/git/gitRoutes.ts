export type GitStackParams = {
  CommitDetail: { projectId: string; hash: string };
  FileHistory: { projectId: string; path: string };
};
