import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { api } from '../../../api/generated';
import type { RootState } from '../../../store/createStore';
import { useAppDispatch, useAppSelector, useStoredValue } from '../../../store/hooks';
import { filesApi } from '../filesApi';
import { buildTreeRows } from './buildTreeRows';

const NO_PATHS: string[] = [];
const { listFiles } = filesApi.endpoints;

function selectListing(state: RootState, projectId: string, path: string) {
  return api.endpoints.listFiles.select({ projectId, path })(state);
}

/** The visible rows under `rootPath`. Each directory is fetched when it is expanded. */
export function useFileTree(projectId: string, rootPath: string) {
  const dispatch = useAppDispatch();
  const [expandedPaths, storeExpandedPaths] = useStoredValue(
    'memory',
    `expandedPaths:${projectId}:${rootPath}`,
    NO_PATHS,
  );
  const paths = useMemo(() => [rootPath, ...expandedPaths], [rootPath, expandedPaths]);

  // A hook cannot be called once for each directory, so the subscriptions are made here.
  useEffect(() => {
    const subscriptions = paths.map(path =>
      dispatch(listFiles.initiate({ projectId, path }, { forceRefetch: false })),
    );
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [dispatch, projectId, paths]);

  const listings = useAppSelector(
    state => paths.map(path => selectListing(state, projectId, path).data),
    shallowEqual,
  );
  const errors = useAppSelector(
    state => paths.map(path => selectListing(state, projectId, path).error),
    shallowEqual,
  );
  const rows = useMemo(() => {
    const entries = paths.map(
      (path, index) => [path, { nodes: listings[index]?.nodes, error: errors[index] }] as const,
    );
    return buildTreeRows(rootPath, new Map(entries));
  }, [rootPath, paths, listings, errors]);

  const fetchDirectory = (path: string) =>
    dispatch(listFiles.initiate({ projectId, path }, { subscribe: false, forceRefetch: true }));

  function toggleDirectory(path: string) {
    if (expandedPaths.includes(path)) {
      storeExpandedPaths(expandedPaths.filter(other => !`${other}/`.startsWith(`${path}/`)));
    } else {
      storeExpandedPaths([...expandedPaths, path]);
      fetchDirectory(path);
    }
  }

  return {
    rows,
    isLoaded: listings[0] !== undefined,
    error: errors[0],
    toggleDirectory,
    refreshTree: () => Promise.all(paths.map(fetchDirectory)),
  };
}
