import { gitApi } from '../git/gitApi';

/** A larger file is not downloaded again for every change in its project. */
const MAX_LIVE_FILE_BYTES = 256 * 1024;

/** The tag makes `useWorktreeWatch` reload listings and open files. */
export const filesApi = gitApi.enhanceEndpoints({
  endpoints: {
    listFiles: { providesTags: ['GitWorktree'] },
    getFileContent: {
      providesTags: content =>
        content && content.size > MAX_LIVE_FILE_BYTES ? [] : ['GitWorktree'],
    },
  },
});
