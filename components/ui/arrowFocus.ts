import type { KeyboardEvent } from 'react';

/** A key handler for a group of controls: the two keys move the focus through it, around its ends. */
export const arrowFocus =
  (backKey: string, forwardKey: string, selector = 'input, [tabindex="0"]') =>
  (event: KeyboardEvent<HTMLElement>) => {
    if (event.key !== backKey && event.key !== forwardKey) return;
    const controls = [...event.currentTarget.querySelectorAll<HTMLElement>(selector)];
    const index = controls.findIndex((control) => control === event.target);
    // A scrolling list has its own use for the keys.
    if (controls[index]?.role === 'list') return;
    event.preventDefault();
    controls.at((index + (event.key === forwardKey ? 1 : -1)) % controls.length)?.focus();
  };
