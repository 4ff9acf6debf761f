import {createContext, useContext} from 'react';
import type {Member, Workspace} from '../domain/types';

type ActiveWorkspace = {
  workspace: Workspace;
  /** The signed-in user's membership. */
  member: Member;
};

export const WorkspaceContext = createContext<ActiveWorkspace | null>(null);

export const useWorkspace = (): ActiveWorkspace => {
  const activeWorkspace = useContext(WorkspaceContext);
  if (!activeWorkspace) {
    throw new Error('useWorkspace requires a WorkspaceLoader ancestor');
  }
  return activeWorkspace;
};
