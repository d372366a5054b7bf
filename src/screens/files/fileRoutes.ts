export type FileStackParams = {
  FileViewer: { projectId: string; path: string; line?: number };
};
