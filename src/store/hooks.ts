import { useCallback } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, AppStore, RootState } from './createStore';
import { type ValueScope, valueSlices } from './valueSlices';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Writes are allowed only while this is true. */
export function useIsOnline(): boolean {
  return useAppSelector(state => state.connection.status === 'online');
}

/** Like `useState` for a JSON value that outlives the component. Undefined removes the value. */
export function useStoredValue<Value>(
  scope: ValueScope,
  key: string,
  defaultValue: Value,
): [Value, (value: Value | undefined) => void] {
  const dispatch = useAppDispatch();
  const storedValue = useAppSelector(state => state[scope].values[key] as Value | undefined);
  const storeValue = useCallback(
    (value: Value | undefined) => {
      dispatch(valueSlices[scope].actions.valueStored({ key, value }));
    },
    [dispatch, scope, key],
  );
  return [storedValue ?? defaultValue, storeValue];
}
