import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    pairDevice: build.mutation<PairDeviceApiResponse, PairDeviceApiArg>({
      query: queryArg => ({ url: `/pair`, method: 'POST', body: queryArg.pairRequest }),
    }),
    getGitStatus: build.query<GetGitStatusApiResponse, GetGitStatusApiArg>({
      query: queryArg => ({
        url: `/git/status`,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    getGitBranch: build.query<GetGitBranchApiResponse, GetGitBranchApiArg>({
      query: queryArg => ({
        url: `/git/branch`,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    getGitIdentity: build.query<GetGitIdentityApiResponse, GetGitIdentityApiArg>({
      query: queryArg => ({
        url: `/git/identity`,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    getGitLineCounts: build.query<GetGitLineCountsApiResponse, GetGitLineCountsApiArg>({
      query: queryArg => ({
        url: `/git/line-counts`,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    getGitDiff: build.query<GetGitDiffApiResponse, GetGitDiffApiArg>({
      query: queryArg => ({
        url: `/git/diff`,
        params: {
          listedAs: queryArg.listedAs,
          oldPath: queryArg.oldPath,
          projectId: queryArg.projectId,
          path: queryArg.path,
          staged: queryArg.staged,
          commit: queryArg.commit,
          snapshotId: queryArg.snapshotId,
        },
      }),
    }),
    getGitDiffContext: build.query<GetGitDiffContextApiResponse, GetGitDiffContextApiArg>({
      query: queryArg => ({
        url: `/git/diff/context`,
        params: {
          revision: queryArg.revision,
          startLine: queryArg.startLine,
          lineCount: queryArg.lineCount,
          projectId: queryArg.projectId,
          path: queryArg.path,
          staged: queryArg.staged,
          commit: queryArg.commit,
          snapshotId: queryArg.snapshotId,
        },
      }),
    }),
    getGitDiffImage: build.query<GetGitDiffImageApiResponse, GetGitDiffImageApiArg>({
      query: queryArg => ({
        url: `/git/diff/image`,
        params: {
          revision: queryArg.revision,
          side: queryArg.side,
          projectId: queryArg.projectId,
          path: queryArg.path,
          staged: queryArg.staged,
          commit: queryArg.commit,
          snapshotId: queryArg.snapshotId,
        },
      }),
    }),
    stageFiles: build.mutation<StageFilesApiResponse, StageFilesApiArg>({
      query: queryArg => ({
        url: `/git/stage`,
        method: 'POST',
        body: queryArg.stageRequest,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    unstageFiles: build.mutation<UnstageFilesApiResponse, UnstageFilesApiArg>({
      query: queryArg => ({
        url: `/git/unstage`,
        method: 'POST',
        body: queryArg.unstageRequest,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    stageHunk: build.mutation<StageHunkApiResponse, StageHunkApiArg>({
      query: queryArg => ({
        url: `/git/stage-hunk`,
        method: 'POST',
        body: queryArg.hunkRequest,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    unstageHunk: build.mutation<UnstageHunkApiResponse, UnstageHunkApiArg>({
      query: queryArg => ({
        url: `/git/unstage-hunk`,
        method: 'POST',
        body: queryArg.hunkRequest,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    listCommits: build.query<ListCommitsApiResponse, ListCommitsApiArg>({
      query: queryArg => ({
        url: `/git/log`,
        params: {
          cursor: queryArg.cursor,
          query: queryArg.query,
          path: queryArg.path,
          projectId: queryArg.projectId,
        },
      }),
    }),
    getCommit: build.query<GetCommitApiResponse, GetCommitApiArg>({
      query: queryArg => ({
        url: `/git/commits/${encodeURIComponent(String(queryArg.hash))}`,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    createCommit: build.mutation<CreateCommitApiResponse, CreateCommitApiArg>({
      query: queryArg => ({
        url: `/git/commit`,
        method: 'POST',
        body: queryArg.commitRequest,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    getCommitAttempt: build.query<GetCommitAttemptApiResponse, GetCommitAttemptApiArg>({
      query: queryArg => ({
        url: `/git/commit-attempts/${encodeURIComponent(String(queryArg.requestId))}`,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    getCardChanges: build.query<GetCardChangesApiResponse, GetCardChangesApiArg>({
      query: queryArg => ({ url: `/cards/${encodeURIComponent(String(queryArg.cardId))}/changes` }),
    }),
    listFiles: build.query<ListFilesApiResponse, ListFilesApiArg>({
      query: queryArg => ({
        url: `/files`,
        params: {
          path: queryArg.path,
          projectId: queryArg.projectId,
        },
      }),
    }),
    getFileContent: build.query<GetFileContentApiResponse, GetFileContentApiArg>({
      query: queryArg => ({
        url: `/files/content`,
        params: {
          path: queryArg.path,
          projectId: queryArg.projectId,
        },
      }),
    }),
    saveFileContent: build.mutation<SaveFileContentApiResponse, SaveFileContentApiArg>({
      query: queryArg => ({
        url: `/files/content`,
        method: 'PUT',
        body: queryArg.fileSave,
        params: {
          path: queryArg.path,
          projectId: queryArg.projectId,
        },
      }),
    }),
    getFileData: build.query<GetFileDataApiResponse, GetFileDataApiArg>({
      query: queryArg => ({
        url: `/files/data`,
        params: {
          path: queryArg.path,
          projectId: queryArg.projectId,
        },
      }),
    }),
    searchFiles: build.query<SearchFilesApiResponse, SearchFilesApiArg>({
      query: queryArg => ({
        url: `/files/search`,
        params: {
          query: queryArg.query,
          projectId: queryArg.projectId,
        },
      }),
    }),
    getCurrentDevice: build.query<GetCurrentDeviceApiResponse, GetCurrentDeviceApiArg>({
      query: () => ({ url: `/device` }),
    }),
    unpairDevice: build.mutation<UnpairDeviceApiResponse, UnpairDeviceApiArg>({
      query: () => ({ url: `/device`, method: 'DELETE' }),
    }),
    listProjects: build.query<ListProjectsApiResponse, ListProjectsApiArg>({
      query: () => ({ url: `/projects` }),
    }),
    listCards: build.query<ListCardsApiResponse, ListCardsApiArg>({
      query: queryArg => ({
        url: `/cards`,
        params: {
          projectId: queryArg.projectId,
          state: queryArg.state,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createCard: build.mutation<CreateCardApiResponse, CreateCardApiArg>({
      query: queryArg => ({
        url: `/cards`,
        method: 'POST',
        body: queryArg.cardCreate,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    getCard: build.query<GetCardApiResponse, GetCardApiArg>({
      query: queryArg => ({ url: `/cards/${encodeURIComponent(String(queryArg.cardId))}` }),
    }),
    deleteCard: build.mutation<DeleteCardApiResponse, DeleteCardApiArg>({
      query: queryArg => ({
        url: `/cards/${encodeURIComponent(String(queryArg.cardId))}`,
        method: 'DELETE',
        params: {
          updatedAt: queryArg.updatedAt,
        },
      }),
    }),
    approveCard: build.mutation<ApproveCardApiResponse, ApproveCardApiArg>({
      query: queryArg => ({
        url: `/cards/${encodeURIComponent(String(queryArg.cardId))}/approve`,
        method: 'POST',
        body: queryArg.cardActionRequest,
      }),
    }),
    rejectCard: build.mutation<RejectCardApiResponse, RejectCardApiArg>({
      query: queryArg => ({
        url: `/cards/${encodeURIComponent(String(queryArg.cardId))}/reject`,
        method: 'POST',
        body: queryArg.cardActionRequest,
      }),
    }),
    redispatchCard: build.mutation<RedispatchCardApiResponse, RedispatchCardApiArg>({
      query: queryArg => ({
        url: `/cards/${encodeURIComponent(String(queryArg.cardId))}/redispatch`,
        method: 'POST',
        body: queryArg.redispatchRequest,
      }),
    }),
    cancelCard: build.mutation<CancelCardApiResponse, CancelCardApiArg>({
      query: queryArg => ({
        url: `/cards/${encodeURIComponent(String(queryArg.cardId))}/cancel`,
        method: 'POST',
        body: queryArg.cardActionRequest,
      }),
    }),
    listFollowUps: build.query<ListFollowUpsApiResponse, ListFollowUpsApiArg>({
      query: queryArg => ({
        url: `/cards/${encodeURIComponent(String(queryArg.cardId))}/follow-ups`,
      }),
    }),
    askFollowUp: build.mutation<AskFollowUpApiResponse, AskFollowUpApiArg>({
      query: queryArg => ({
        url: `/cards/${encodeURIComponent(String(queryArg.cardId))}/follow-up`,
        method: 'POST',
        body: queryArg.followUpRequest,
      }),
    }),
    retryFollowUp: build.mutation<RetryFollowUpApiResponse, RetryFollowUpApiArg>({
      query: queryArg => ({
        url: `/follow-ups/${encodeURIComponent(String(queryArg.followUpId))}/retry`,
        method: 'POST',
      }),
    }),
    listAgentOptions: build.query<ListAgentOptionsApiResponse, ListAgentOptionsApiArg>({
      query: queryArg => ({
        url: `/agents/options`,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    getCardLog: build.query<GetCardLogApiResponse, GetCardLogApiArg>({
      query: queryArg => ({ url: `/cards/${encodeURIComponent(String(queryArg.cardId))}/log` }),
    }),
    listTerminalTabs: build.query<ListTerminalTabsApiResponse, ListTerminalTabsApiArg>({
      query: queryArg => ({
        url: `/terminal/tabs`,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    reopenMainTerminal: build.mutation<ReopenMainTerminalApiResponse, ReopenMainTerminalApiArg>({
      query: queryArg => ({
        url: `/terminal/main`,
        method: 'POST',
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    getStewardInfo: build.query<GetStewardInfoApiResponse, GetStewardInfoApiArg>({
      query: () => ({ url: `/assistant` }),
    }),
    listAssistantMessages: build.query<
      ListAssistantMessagesApiResponse,
      ListAssistantMessagesApiArg
    >({
      query: queryArg => ({
        url: `/assistant/messages`,
        params: {
          projectId: queryArg.projectId,
          before: queryArg.before,
        },
      }),
    }),
    askSteward: build.mutation<AskStewardApiResponse, AskStewardApiArg>({
      query: queryArg => ({
        url: `/assistant/messages`,
        method: 'POST',
        body: queryArg.questionCreate,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    getAnswer: build.query<GetAnswerApiResponse, GetAnswerApiArg>({
      query: queryArg => ({
        url: `/assistant/answers/${encodeURIComponent(String(queryArg.answerId))}`,
      }),
    }),
    stopAnswer: build.mutation<StopAnswerApiResponse, StopAnswerApiArg>({
      query: queryArg => ({
        url: `/assistant/answers/${encodeURIComponent(String(queryArg.answerId))}/stop`,
        method: 'POST',
      }),
    }),
    retryAnswer: build.mutation<RetryAnswerApiResponse, RetryAnswerApiArg>({
      query: queryArg => ({
        url: `/assistant/answers/${encodeURIComponent(String(queryArg.answerId))}/retry`,
        method: 'POST',
        body: queryArg.answerRetryRequest,
      }),
    }),
    uploadAttachment: build.mutation<UploadAttachmentApiResponse, UploadAttachmentApiArg>({
      query: queryArg => ({
        url: `/assistant/attachments/${encodeURIComponent(String(queryArg.attachmentId))}`,
        method: 'PUT',
        body: queryArg.bodyUploadAttachment,
        params: {
          projectId: queryArg.projectId,
        },
      }),
    }),
    getNotificationSettings: build.query<
      GetNotificationSettingsApiResponse,
      GetNotificationSettingsApiArg
    >({
      query: () => ({ url: `/notifications/settings` }),
    }),
    updateNotificationPreferences: build.mutation<
      UpdateNotificationPreferencesApiResponse,
      UpdateNotificationPreferencesApiArg
    >({
      query: queryArg => ({
        url: `/notifications/preferences`,
        method: 'PATCH',
        body: queryArg.notificationPreferencesUpdate,
      }),
    }),
    sendTestNotification: build.mutation<
      SendTestNotificationApiResponse,
      SendTestNotificationApiArg
    >({
      query: () => ({ url: `/notifications/test`, method: 'POST' }),
    }),
    serverFrameserverFrameGet: build.query<
      ServerFrameserverFrameGetApiResponse,
      ServerFrameserverFrameGetApiArg
    >({
      query: () => ({ url: `/events/server-frame` }),
    }),
    clientFrameclientFrameGet: build.query<
      ClientFrameclientFrameGetApiResponse,
      ClientFrameclientFrameGetApiArg
    >({
      query: () => ({ url: `/events/client-frame` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ HealthResponse;
export type GetHealthApiArg = void;
export type PairDeviceApiResponse = /** status 200 Successful Response */ PairResponse;
export type PairDeviceApiArg = {
  pairRequest: PairRequest;
};
export type GetGitStatusApiResponse = /** status 200 Successful Response */ GitStatus;
export type GetGitStatusApiArg = {
  projectId: string;
};
export type GetGitBranchApiResponse = /** status 200 Successful Response */ GitBranch;
export type GetGitBranchApiArg = {
  projectId: string;
};
export type GetGitIdentityApiResponse = /** status 200 Successful Response */ GitIdentity;
export type GetGitIdentityApiArg = {
  projectId: string;
};
export type GetGitLineCountsApiResponse = /** status 200 Successful Response */ GitLineCountList;
export type GetGitLineCountsApiArg = {
  projectId: string;
};
export type GetGitDiffApiResponse = /** status 200 Successful Response */ FileDiff;
export type GetGitDiffApiArg = {
  listedAs?: ('added' | 'untracked') | null;
  oldPath?: string | null;
  projectId: string;
  path: string;
  staged?: boolean;
  commit?: string | null;
  snapshotId?: string | null;
};
export type GetGitDiffContextApiResponse = /** status 200 Successful Response */ DiffContext;
export type GetGitDiffContextApiArg = {
  revision: string;
  startLine?: number;
  lineCount?: number;
  projectId: string;
  path: string;
  staged?: boolean;
  commit?: string | null;
  snapshotId?: string | null;
};
export type GetGitDiffImageApiResponse = /** status 200 Successful Response */ DiffImage;
export type GetGitDiffImageApiArg = {
  revision: string;
  side: 'old' | 'new';
  projectId: string;
  path: string;
  staged?: boolean;
  commit?: string | null;
  snapshotId?: string | null;
};
export type StageFilesApiResponse = /** status 200 Successful Response */ GitStatus;
export type StageFilesApiArg = {
  projectId: string;
  stageRequest: StageRequest;
};
export type UnstageFilesApiResponse = /** status 200 Successful Response */ GitStatus;
export type UnstageFilesApiArg = {
  projectId: string;
  unstageRequest: UnstageRequest;
};
export type StageHunkApiResponse = /** status 200 Successful Response */ GitStatus;
export type StageHunkApiArg = {
  projectId: string;
  hunkRequest: HunkRequest;
};
export type UnstageHunkApiResponse = /** status 200 Successful Response */ GitStatus;
export type UnstageHunkApiArg = {
  projectId: string;
  hunkRequest: HunkRequest;
};
export type ListCommitsApiResponse = /** status 200 Successful Response */ CommitPage;
export type ListCommitsApiArg = {
  cursor?: string | null;
  query?: string;
  path?: string;
  projectId: string;
};
export type GetCommitApiResponse = /** status 200 Successful Response */ CommitDetail;
export type GetCommitApiArg = {
  hash: string;
  projectId: string;
};
export type CreateCommitApiResponse = /** status 200 Successful Response */ Commit;
export type CreateCommitApiArg = {
  projectId: string;
  commitRequest: CommitRequest;
};
export type GetCommitAttemptApiResponse = /** status 200 Successful Response */ CommitAttempt;
export type GetCommitAttemptApiArg = {
  requestId: string;
  projectId: string;
};
export type GetCardChangesApiResponse = /** status 200 Successful Response */ CardChanges;
export type GetCardChangesApiArg = {
  cardId: string;
};
export type ListFilesApiResponse = /** status 200 Successful Response */ FileListing;
export type ListFilesApiArg = {
  path?: string;
  projectId: string;
};
export type GetFileContentApiResponse = /** status 200 Successful Response */ FileContent;
export type GetFileContentApiArg = {
  path: string;
  projectId: string;
};
export type SaveFileContentApiResponse = /** status 200 Successful Response */ SavedFile;
export type SaveFileContentApiArg = {
  path: string;
  projectId: string;
  fileSave: FileSave;
};
export type GetFileDataApiResponse = /** status 200 Successful Response */ FileData;
export type GetFileDataApiArg = {
  path: string;
  projectId: string;
};
export type SearchFilesApiResponse = /** status 200 Successful Response */ SearchResults;
export type SearchFilesApiArg = {
  query: string;
  projectId: string;
};
export type GetCurrentDeviceApiResponse = /** status 200 Successful Response */ CurrentDevice;
export type GetCurrentDeviceApiArg = void;
export type UnpairDeviceApiResponse = unknown;
export type UnpairDeviceApiArg = void;
export type ListProjectsApiResponse = /** status 200 Successful Response */ ProjectList;
export type ListProjectsApiArg = void;
export type ListCardsApiResponse = /** status 200 Successful Response */ CardPage;
export type ListCardsApiArg = {
  projectId: string;
  state?: CardState[] | null;
  cursor?: string | null;
};
export type CreateCardApiResponse = /** status 200 Successful Response */ CardRead;
export type CreateCardApiArg = {
  projectId: string;
  cardCreate: CardCreate;
};
export type GetCardApiResponse = /** status 200 Successful Response */ CardRead;
export type GetCardApiArg = {
  cardId: string;
};
export type DeleteCardApiResponse = /** status 200 Successful Response */ any;
export type DeleteCardApiArg = {
  cardId: string;
  updatedAt: string;
};
export type ApproveCardApiResponse = /** status 200 Successful Response */ CardRead;
export type ApproveCardApiArg = {
  cardId: string;
  cardActionRequest: CardActionRequest;
};
export type RejectCardApiResponse = /** status 200 Successful Response */ CardRead;
export type RejectCardApiArg = {
  cardId: string;
  cardActionRequest: CardActionRequest;
};
export type RedispatchCardApiResponse = /** status 200 Successful Response */ CardRead;
export type RedispatchCardApiArg = {
  cardId: string;
  redispatchRequest: RedispatchRequest;
};
export type CancelCardApiResponse = /** status 200 Successful Response */ CardRead;
export type CancelCardApiArg = {
  cardId: string;
  cardActionRequest: CardActionRequest;
};
export type ListFollowUpsApiResponse = /** status 200 Successful Response */ FollowUpList;
export type ListFollowUpsApiArg = {
  cardId: string;
};
export type AskFollowUpApiResponse = /** status 200 Successful Response */ FollowUpRead;
export type AskFollowUpApiArg = {
  cardId: string;
  followUpRequest: FollowUpRequest;
};
export type RetryFollowUpApiResponse = /** status 200 Successful Response */ FollowUpRead;
export type RetryFollowUpApiArg = {
  followUpId: string;
};
export type ListAgentOptionsApiResponse = /** status 200 Successful Response */ AgentOptionList;
export type ListAgentOptionsApiArg = {
  projectId: string;
};
export type GetCardLogApiResponse = /** status 200 Successful Response */ CardLog;
export type GetCardLogApiArg = {
  cardId: string;
};
export type ListTerminalTabsApiResponse = /** status 200 Successful Response */ TerminalTabList;
export type ListTerminalTabsApiArg = {
  projectId: string;
};
export type ReopenMainTerminalApiResponse = /** status 200 Successful Response */ TerminalTabList;
export type ReopenMainTerminalApiArg = {
  projectId: string;
};
export type GetStewardInfoApiResponse = /** status 200 Successful Response */ StewardInfo;
export type GetStewardInfoApiArg = void;
export type ListAssistantMessagesApiResponse = /** status 200 Successful Response */ MessagePage;
export type ListAssistantMessagesApiArg = {
  projectId: string;
  before?: number | null;
};
export type AskStewardApiResponse = /** status 200 Successful Response */ Exchange;
export type AskStewardApiArg = {
  projectId: string;
  questionCreate: QuestionCreate;
};
export type GetAnswerApiResponse = /** status 200 Successful Response */ AssistantMessage;
export type GetAnswerApiArg = {
  answerId: string;
};
export type StopAnswerApiResponse = /** status 200 Successful Response */ AssistantMessage;
export type StopAnswerApiArg = {
  answerId: string;
};
export type RetryAnswerApiResponse = /** status 200 Successful Response */ AssistantMessage;
export type RetryAnswerApiArg = {
  answerId: string;
  answerRetryRequest: AnswerRetryRequest;
};
export type UploadAttachmentApiResponse = /** status 200 Successful Response */ AttachmentRead;
export type UploadAttachmentApiArg = {
  attachmentId: string;
  projectId: string;
  bodyUploadAttachment: BodyUploadAttachment;
};
export type GetNotificationSettingsApiResponse =
  /** status 200 Successful Response */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationPreferencesApiResponse =
  /** status 200 Successful Response */ NotificationPreferences;
export type UpdateNotificationPreferencesApiArg = {
  notificationPreferencesUpdate: NotificationPreferencesUpdate;
};
export type SendTestNotificationApiResponse = unknown;
export type SendTestNotificationApiArg = void;
export type ServerFrameserverFrameGetApiResponse =
  /** status 200 Successful Response */ ServerFrame;
export type ServerFrameserverFrameGetApiArg = void;
export type ClientFrameclientFrameGetApiResponse =
  /** status 200 Successful Response */ ClientFrame;
export type ClientFrameclientFrameGetApiArg = void;
export type HealthResponse = {
  status: 'ok';
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type PairResponse = {
  deviceId: string;
  deviceToken: string;
  hostPublicKey: string;
  hostName: string;
};
export type PairRequest = {
  code: string;
  deviceName: string;
  devicePublicKey: string;
};
export type GitOperation = 'merge' | 'rebase' | 'cherry_pick' | 'revert';
export type GitBranch = {
  name: string | null;
  headHash: string | null;
  isDetached: boolean;
  upstream: string | null;
  aheadCount: number;
  behindCount: number;
  operation: GitOperation | null;
};
export type GitChange = 'added' | 'modified' | 'deleted' | 'renamed' | 'conflicted';
export type GitConflict =
  | 'both_modified'
  | 'both_added'
  | 'both_deleted'
  | 'added_by_us'
  | 'added_by_them'
  | 'deleted_by_us'
  | 'deleted_by_them';
export type GitStatusEntry = {
  path: string;
  oldPath: string | null;
  change: GitChange;
  isOutsideProject: boolean;
  addedLineCount: number | null;
  deletedLineCount: number | null;
  staged: boolean;
  isUntracked: boolean;
  conflict: GitConflict | null;
};
export type GitStatus = {
  branch: GitBranch;
  entries: GitStatusEntry[];
  isTruncated: boolean;
  stagedRevision: string;
  preparedMessage: string | null;
};
export type GitIdentity = {
  email: string | null;
};
export type GitLineCount = {
  path: string;
  staged: boolean;
  addedLineCount: number;
  deletedLineCount: number;
};
export type GitLineCountList = {
  entries: GitLineCount[];
};
export type DiffKind =
  'text' | 'binary' | 'image' | 'symlink' | 'submodule' | 'too_large' | 'unchanged';
export type FileDiff = {
  path: string;
  oldPath: string | null;
  change: GitChange;
  isOutsideProject: boolean;
  addedLineCount: number | null;
  deletedLineCount: number | null;
  kind: DiffKind;
  hunks: string[];
  oldMode: string | null;
  newMode: string | null;
  oldByteCount: number | null;
  newByteCount: number | null;
  conflict: GitConflict | null;
  isTruncated: boolean;
  canStageHunks: boolean;
  revision: string;
};
export type DiffContext = {
  lines: string[];
  totalLineCount: number;
};
export type DiffImage = {
  dataUri: string;
};
export type StageRequest = {
  paths: string[];
  revision?: string | null;
};
export type UnstageRequest = {
  paths: string[];
};
export type HunkRequest = {
  path: string;
  revision: string;
  hunkIndex: number;
};
export type GitRef = {
  name: string;
  kind: 'branch' | 'remote' | 'tag';
  isCurrent: boolean;
};
export type Commit = {
  hash: string;
  message: string;
  author: string;
  authorEmail: string;
  at: string;
  parentHashes: string[];
  refs: GitRef[];
  path: string | null;
};
export type CommitPage = {
  commits: Commit[];
  nextCursor: string | null;
};
export type ChangedFile = {
  path: string;
  oldPath: string | null;
  change: GitChange;
  isOutsideProject: boolean;
  addedLineCount: number | null;
  deletedLineCount: number | null;
};
export type CommitDetail = {
  hash: string;
  message: string;
  author: string;
  authorEmail: string;
  at: string;
  parentHashes: string[];
  refs: GitRef[];
  path: string | null;
  fullMessage: string;
  committer: string;
  authoredAt: string;
  files: ChangedFile[];
  isTruncated: boolean;
};
export type CommitRequest = {
  message: string;
  stagedRevision?: string | null;
  requestId?: string | null;
};
export type CommitAttempt = {
  requestId: string;
  state: 'running' | 'succeeded' | 'failed';
  commit: Commit | null;
  error: ErrorBody | null;
};
export type SnapshotState = 'running' | 'recorded' | 'too_large' | 'failed';
export type RunChanges = {
  snapshotId: string;
  attemptNumber: number;
  state: SnapshotState;
  files: ChangedFile[];
};
export type CardChanges = {
  runs: RunChanges[];
};
export type FileNode = {
  path: string;
  kind: 'file' | 'dir';
  size: number;
  /** Changes with the modification time or size. A save needs a content revision. */
  revision: string;
  isSymlink: boolean;
  isIgnored: boolean;
};
export type FileListing = {
  nodes: FileNode[];
};
export type ReadOnlyReason = 'binary' | 'not_utf8' | 'too_large' | 'not_writable';
export type FileContent = {
  /** Keeps the BOM and the line endings. Empty for a binary file. */
  text: string;
  /** The SHA-256 of the bytes. Empty for a binary file. */
  revision: string;
  size: number;
  readOnly: boolean;
  readOnlyReason: ReadOnlyReason | null;
};
export type SavedFile = {
  revision: string;
  size: number;
};
export type FileSave = {
  text: string;
  /** Null if the file is expected not to exist. */
  baseRevision: string | null;
};
export type FileData = {
  base64: string;
};
export type ContentMatch = {
  path: string;
  line: number;
  before: string;
  match: string;
  after: string;
};
export type SearchResults = {
  /** The files whose name matches. */
  paths: string[];
  matches: ContentMatch[];
  isTruncated: boolean;
};
export type CurrentDevice = {
  id: string;
};
export type CardCounts = {
  proposed: number;
  approved: number;
  inProgress: number;
  blocked: number;
  done: number;
};
export type ProjectRead = {
  id: string;
  name: string;
  rootPath: string;
  counts: CardCounts;
  lastActivityAt: string;
};
export type CardState =
  'proposed' | 'approved' | 'in_progress' | 'blocked' | 'done' | 'rejected' | 'cancelled';
export type CardCreator = 'user' | 'agent' | 'assistant';
export type CardEventRead = {
  at: string;
  from: CardState | null;
  to: CardState;
  note: string | null;
};
export type CardRead = {
  id: string;
  projectId: string;
  title: string;
  description: string;
  state: CardState;
  createdBy: CardCreator;
  proposerName: string | null;
  agentName: string | null;
  agentId: string | null;
  attemptCount: number;
  queueReason: string | null;
  waitingReason: string | null;
  blockedReason: string | null;
  summary: string | null;
  changedFileCount: number | null;
  addedLineCount: number | null;
  deletedLineCount: number | null;
  revision: number;
  createdAt: string;
  updatedAt: string;
  history: CardEventRead[];
};
export type ProjectList = {
  projects: ProjectRead[];
  /** The newest blocked, waiting and proposed cards of all projects. */
  attentionCards: CardRead[];
};
export type CardPage = {
  cards: CardRead[];
  nextCursor: string | null;
};
export type CardCreate = {
  title: string;
  description?: string;
  agentName?: string | null;
  createdBy?: 'user' | 'assistant';
  /** Becomes the card's id, so that a repeated request creates no second card. */
  requestId?: string | null;
};
export type CardActionRequest = {
  updatedAt: string;
};
export type RedispatchRequest = {
  updatedAt: string;
  note?: string | null;
};
export type FollowUpStatus = 'answering' | 'answered' | 'failed';
export type FollowUpRead = {
  id: string;
  cardId: string;
  question: string;
  status: FollowUpStatus;
  responderName: string;
  isFromRecords: boolean;
  answer: string | null;
  failureReason: string | null;
  createdAt: string;
};
export type FollowUpList = {
  followUps: FollowUpRead[];
  /** Why no question can be answered, if so. */
  unavailableReason: string | null;
};
export type FollowUpRequest = {
  updatedAt: string;
  question: string;
};
export type AgentOption = {
  name: string;
  isInstalled: boolean;
  isDefault: boolean;
};
export type AgentOptionList = {
  options: AgentOption[];
};
export type CardLog = {
  text: string;
};
export type TerminalStatus = 'working' | 'waiting' | 'blocked' | 'done' | 'idle';
export type TerminalTab = {
  id: string;
  kind: 'main' | 'agent';
  title: string;
  open: boolean;
  status: TerminalStatus;
  agentId: string | null;
  cardId: string | null;
  cardTitle: string | null;
};
export type TerminalTabList = {
  tabs: TerminalTab[];
};
export type StewardInfo = {
  /** Null if answers come from the records alone. */
  agentName: string | null;
  /** Why the agent named in config.toml cannot answer. */
  problem: string | null;
};
export type MessageRole = 'user' | 'steward';
export type MessageStatus = 'answering' | 'sent' | 'stopped' | 'failed';
export type CodeQuote = {
  path: string;
  startLine: number;
  endLine: number;
  text: string;
};
export type AttachmentRead = {
  id: string;
  mime: string;
  bytes: number;
  thumbnailUri: string | null;
};
export type AnswerSource = {
  kind: 'card' | 'commit' | 'file';
  /** A card id, a commit hash or a project-relative path. */
  reference: string;
  label: string;
  lineNumber: number | null;
  cardState: CardState | null;
};
export type AssistantMessage = {
  id: string;
  sequenceNumber: number;
  projectId: string;
  role: MessageRole;
  status: MessageStatus;
  text: string;
  revision: number;
  createdAt: string;
  quotes: CodeQuote[];
  attachments: AttachmentRead[];
  questionId: string | null;
  /** Null for an answer from the records alone. */
  agentName: string | null;
  sources: AnswerSource[];
  failureReason: string | null;
};
export type MessagePage = {
  /** Oldest first. */
  messages: AssistantMessage[];
  hasOlder: boolean;
};
export type Exchange = {
  question: AssistantMessage;
  answer: AssistantMessage;
};
export type ScreenFocus = {
  cardId?: string | null;
  path?: string | null;
  commitHash?: string | null;
};
export type QuestionCreate = {
  /** Chosen by the client, so that a repeated request asks once. */
  id: string;
  text?: string;
  quotes?: CodeQuote[];
  attachmentIds?: string[];
  focus?: ScreenFocus;
};
export type AnswerRetryRequest = {
  /** The failed revision. A repeated request restarts nothing. */
  revision: number;
};
export type BodyUploadAttachment = {
  photo: Blob;
  thumbnailUri?: string | null;
};
export type NotificationPreferences = {
  proposals: boolean;
  blocked: boolean;
  finished: boolean;
  waiting: boolean;
};
export type EmailStatus = 'off' | 'on' | 'failing';
export type NotificationSettings = {
  preferences: NotificationPreferences;
  emailStatus: EmailStatus;
};
export type NotificationPreferencesUpdate = {
  proposals?: boolean | null;
  blocked?: boolean | null;
  finished?: boolean | null;
  waiting?: boolean | null;
};
export type AssistantMessageFrame = {
  type: 'assistant.message';
  message: AssistantMessage;
};
export type CardDeletedFrame = {
  type: 'card.deleted';
  cardId: string;
  project: ProjectRead;
};
export type CardUpdatedFrame = {
  type: 'card.updated';
  card: CardRead;
  project: ProjectRead;
};
export type ErrorFrame = {
  type: 'error';
  code: string;
  message: string;
};
export type FollowUpUpdatedFrame = {
  type: 'follow_up.updated';
  followUp: FollowUpRead;
};
export type CardChangesRecordedFrame = {
  type: 'git.card_changes_recorded';
  cardId: string;
};
export type GitChangedFrame = {
  type: 'git.changed';
  projectId: string;
};
export type CommitFinishedFrame = {
  type: 'git.commit_finished';
  projectId: string;
  attempt: CommitAttempt;
};
export type HeartbeatFrame = {
  type: 'heartbeat';
};
export type Envelope = {
  id: string;
  wrappedKey: string;
  nonce: string;
  ciphertext: string;
  signature: string;
};
export type OutboxFrame = {
  type: 'notifications.outbox';
  /** Unacknowledged envelopes that this connection has not received, oldest first. */
  envelopes: Envelope[];
  /** Every notification that still applies. The device withdraws all others. */
  activeIds: string[];
};
export type ProjectsChangedFrame = {
  type: 'projects.changed';
};
export type TerminalDetachedFrame = {
  type: 'terminal.detached';
  tabId: string;
  message: string;
};
export type SnapshotSize = {
  columnCount: number;
  rowCount: number;
};
export type TerminalOutputFrame = {
  type: 'terminal.output';
  tabId: string;
  sequence: number;
  data: string;
  snapshotSize: SnapshotSize | null;
};
export type TerminalTabsFrame = {
  type: 'terminal.tabs';
  projectId: string;
  tabs: TerminalTab[];
};
export type ServerFrame =
  | ({
      type: 'assistant.message';
    } & AssistantMessageFrame)
  | ({
      type: 'card.deleted';
    } & CardDeletedFrame)
  | ({
      type: 'card.updated';
    } & CardUpdatedFrame)
  | ({
      type: 'error';
    } & ErrorFrame)
  | ({
      type: 'follow_up.updated';
    } & FollowUpUpdatedFrame)
  | ({
      type: 'git.card_changes_recorded';
    } & CardChangesRecordedFrame)
  | ({
      type: 'git.changed';
    } & GitChangedFrame)
  | ({
      type: 'git.commit_finished';
    } & CommitFinishedFrame)
  | ({
      type: 'heartbeat';
    } & HeartbeatFrame)
  | ({
      type: 'notifications.outbox';
    } & OutboxFrame)
  | ({
      type: 'projects.changed';
    } & ProjectsChangedFrame)
  | ({
      type: 'terminal.detached';
    } & TerminalDetachedFrame)
  | ({
      type: 'terminal.output';
    } & TerminalOutputFrame)
  | ({
      type: 'terminal.tabs';
    } & TerminalTabsFrame);
export type GitWatchFrame = {
  type: 'git.watch';
  projectId: string | null;
};
export type AcknowledgeFrame = {
  type: 'notifications.acknowledge';
  ids: string[];
};
export type SubscribeFrame = {
  type: 'notifications.subscribe';
};
export type PingFrame = {
  type: 'ping';
};
export type TerminalAcknowledgeFrame = {
  type: 'terminal.acknowledge';
  sequence: number;
};
export type TerminalCloseFrame = {
  type: 'terminal.close';
  tabId: string;
};
export type TerminalInputFrame = {
  type: 'terminal.input';
  tabId: string;
  data: string;
  isPaste: boolean;
};
export type TerminalSize = {
  columnCount: number;
  rowCount: number;
};
export type TerminalResizeFrame = {
  type: 'terminal.resize';
  tabId: string;
  size: TerminalSize;
};
export type TerminalUnwatchFrame = {
  type: 'terminal.unwatch';
  tabId: string;
};
export type TerminalWatchFrame = {
  type: 'terminal.watch';
  tabId: string;
  size: TerminalSize;
};
export type ClientFrame =
  | ({
      type: 'git.watch';
    } & GitWatchFrame)
  | ({
      type: 'notifications.acknowledge';
    } & AcknowledgeFrame)
  | ({
      type: 'notifications.subscribe';
    } & SubscribeFrame)
  | ({
      type: 'ping';
    } & PingFrame)
  | ({
      type: 'terminal.acknowledge';
    } & TerminalAcknowledgeFrame)
  | ({
      type: 'terminal.close';
    } & TerminalCloseFrame)
  | ({
      type: 'terminal.input';
    } & TerminalInputFrame)
  | ({
      type: 'terminal.resize';
    } & TerminalResizeFrame)
  | ({
      type: 'terminal.unwatch';
    } & TerminalUnwatchFrame)
  | ({
      type: 'terminal.watch';
    } & TerminalWatchFrame);
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  usePairDeviceMutation,
  useGetGitStatusQuery,
  useLazyGetGitStatusQuery,
  useGetGitBranchQuery,
  useLazyGetGitBranchQuery,
  useGetGitIdentityQuery,
  useLazyGetGitIdentityQuery,
  useGetGitLineCountsQuery,
  useLazyGetGitLineCountsQuery,
  useGetGitDiffQuery,
  useLazyGetGitDiffQuery,
  useGetGitDiffContextQuery,
  useLazyGetGitDiffContextQuery,
  useGetGitDiffImageQuery,
  useLazyGetGitDiffImageQuery,
  useStageFilesMutation,
  useUnstageFilesMutation,
  useStageHunkMutation,
  useUnstageHunkMutation,
  useListCommitsQuery,
  useLazyListCommitsQuery,
  useGetCommitQuery,
  useLazyGetCommitQuery,
  useCreateCommitMutation,
  useGetCommitAttemptQuery,
  useLazyGetCommitAttemptQuery,
  useGetCardChangesQuery,
  useLazyGetCardChangesQuery,
  useListFilesQuery,
  useLazyListFilesQuery,
  useGetFileContentQuery,
  useLazyGetFileContentQuery,
  useSaveFileContentMutation,
  useGetFileDataQuery,
  useLazyGetFileDataQuery,
  useSearchFilesQuery,
  useLazySearchFilesQuery,
  useGetCurrentDeviceQuery,
  useLazyGetCurrentDeviceQuery,
  useUnpairDeviceMutation,
  useListProjectsQuery,
  useLazyListProjectsQuery,
  useListCardsQuery,
  useLazyListCardsQuery,
  useCreateCardMutation,
  useGetCardQuery,
  useLazyGetCardQuery,
  useDeleteCardMutation,
  useApproveCardMutation,
  useRejectCardMutation,
  useRedispatchCardMutation,
  useCancelCardMutation,
  useListFollowUpsQuery,
  useLazyListFollowUpsQuery,
  useAskFollowUpMutation,
  useRetryFollowUpMutation,
  useListAgentOptionsQuery,
  useLazyListAgentOptionsQuery,
  useGetCardLogQuery,
  useLazyGetCardLogQuery,
  useListTerminalTabsQuery,
  useLazyListTerminalTabsQuery,
  useReopenMainTerminalMutation,
  useGetStewardInfoQuery,
  useLazyGetStewardInfoQuery,
  useListAssistantMessagesQuery,
  useLazyListAssistantMessagesQuery,
  useAskStewardMutation,
  useGetAnswerQuery,
  useLazyGetAnswerQuery,
  useStopAnswerMutation,
  useRetryAnswerMutation,
  useUploadAttachmentMutation,
  useGetNotificationSettingsQuery,
  useLazyGetNotificationSettingsQuery,
  useUpdateNotificationPreferencesMutation,
  useSendTestNotificationMutation,
  useServerFrameserverFrameGetQuery,
  useLazyServerFrameserverFrameGetQuery,
  useClientFrameclientFrameGetQuery,
  useLazyClientFrameclientFrameGetQuery,
} = injectedRtkApi;
