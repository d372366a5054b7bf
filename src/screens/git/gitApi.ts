import { api, type CommitPage, type ListCommitsApiArg } from '../../api/generated';

// An image can have 20 MB.
const IMAGE_TIMEOUT_MS = 120_000;

/**
 * Adds cache tags and endless paging to the generated endpoints. Invalidating a tag waits for
 * running requests, so unlike `refetch` it never settles for a response from before a change.
 */
export const gitApi = api
  .enhanceEndpoints({
    addTagTypes: ['GitWorktree', 'GitHistory', 'CardChanges'],
    endpoints: {
      getGitStatus: { providesTags: ['GitWorktree'] },
      getGitLineCounts: { providesTags: ['GitWorktree'] },
      getGitDiff: {
        providesTags: (_diff, _error, { commit, snapshotId }) =>
          commit || snapshotId ? [] : ['GitWorktree'],
        // A diff can take megabytes, and a working file's diff is soon out of date.
        keepUnusedDataFor: 0,
      },
      getGitDiffImage: {
        query: params => ({ url: '/git/diff/image', params, timeoutMs: IMAGE_TIMEOUT_MS }),
        keepUnusedDataFor: 0,
      },
      getCardChanges: { providesTags: ['CardChanges'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listCommitPages: build.infiniteQuery<CommitPage, ListCommitsApiArg, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: lastPage => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => ({
          url: '/git/log',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['GitHistory'],
      }),
    }),
  });

export const { invalidateTags } = gitApi.util;
