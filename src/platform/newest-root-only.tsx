import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

type RootState = { mountedRoots: symbol[]; runningRoot: symbol | null };

const useRootState = create<RootState>(() => ({ mountedRoots: [], runningRoot: null }));

function RunningRoot({ root, children }: { root: symbol; children: ReactNode }) {
  useEffect(() => {
    useRootState.setState({ runningRoot: root });
    return () => useRootState.setState({ runningRoot: null });
  }, [root]);
  return children;
}

/**
 * Android can run a launcher activity and a home activity in one JS runtime, each with its own React root.
 * Only the newest root renders `children`, after the previous one has stopped, since two apps would overwrite each other's settings.
 */
export function NewestRootOnly({ children }: { children: ReactNode }) {
  const [root] = useState(() => Symbol('root'));
  const shouldRun = useRootState(({ mountedRoots, runningRoot }) => mountedRoots.at(-1) === root && (runningRoot ?? root) === root);

  useEffect(() => {
    useRootState.setState(({ mountedRoots }) => ({ mountedRoots: [...mountedRoots, root] }));
    return () => useRootState.setState(({ mountedRoots }) => ({ mountedRoots: mountedRoots.filter(candidate => candidate !== root) }));
  }, [root]);

  return shouldRun && <RunningRoot root={root}>{children}</RunningRoot>;
}
