import { useStoredValue } from '../../store/hooks';
import type { FileLocation } from './fileLocation';

/** The file that a wide window shows beside the tree. */
export function useOpenFile(projectId: string) {
  return useStoredValue<FileLocation | undefined>('memory', `openFile:${projectId}`, undefined);
}
