import type { LegendListRef } from '@legendapp/list/react-native';
import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Returns a list to its top when it starts to answer another question. */
export function useTopOnChange(listRef: RefObject<LegendListRef | null>, question: string, isAtTop = false) {
  const answered = useRef(question);

  useLayoutEffect(() => {
    if (question !== answered.current && !isAtTop)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    answered.current = question;
  }, [listRef, question, isAtTop]);
}
