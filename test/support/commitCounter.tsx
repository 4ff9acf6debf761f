import {Profiler, type ReactNode} from 'react';

/** `onCommit` is called each time React commits an update anywhere inside `wrapper`. */
export const createCommitCounter = () => {
  const onCommit = jest.fn();
  const wrapper = ({children}: {children: ReactNode}) => (
    <Profiler id="app" onRender={onCommit}>
      {children}
    </Profiler>
  );
  return {wrapper, onCommit};
};
