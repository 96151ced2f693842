import { useEffect, useRef, useState } from 'react';
import type { TextInputChangeEvent, TextInputProps } from 'react-native';
import { carryCaret } from '../typing';

/** A phone's change event has the selection, though only React Native's Flow types say so. A browser's has the element. */
interface Change {
  selection?: { end: number };
  target?: { selectionEnd?: number };
}

function caretAfter({ nativeEvent }: TextInputChangeEvent): number | undefined {
  const { selection, target } = nativeEvent as Change;
  return selection?.end ?? target?.selectionEnd;
}

/** The props of an input whose text is rewritten as it is typed. Rewriting moves the caret, so it is put back. */
export function useShapedInput(shape: (typed: string) => string, onText: (text: string) => void) {
  const caret = useRef<number>(undefined);
  const [selection, setSelection] = useState<TextInputProps['selection']>();

  // The input holds the caret where `selection` says for as long as it is given, so it is given only for a moment.
  useEffect(() => {
    if (!selection) return;
    const timer = setTimeout(() => setSelection(undefined));
    return () => clearTimeout(timer);
  }, [selection]);

  return {
    selection,
    onChange(event: TextInputChangeEvent) {
      caret.current = caretAfter(event);
    },
    onChangeText(typed: string) {
      const text = shape(typed);
      const from = caret.current ?? typed.length;
      const at = carryCaret(typed, from, text);
      setSelection(text !== typed && from < typed.length ? { start: at, end: at } : undefined);
      onText(text);
    },
  };
}
