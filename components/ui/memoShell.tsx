import { createContext, memo, useContext, type FunctionComponent, type ReactNode } from 'react';

/**
 * Like `memo`, but new children alone do not render the component again: they reach their place through a
 * context. For wrappers that cost more to render than what changes inside them.
 */
export function memoShell<Props extends { children?: ReactNode }>(Component: FunctionComponent<Props>) {
  const Children = createContext<ReactNode>(null);
  const Shell = memo(Component);
  const Slot = () => useContext(Children);
  const slot = <Slot />;

  return function MemoShell(props: Props) {
    return (
      <Children value={props.children}>
        <Shell {...props}>{slot}</Shell>
      </Children>
    );
  };
}
