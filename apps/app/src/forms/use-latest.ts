import { useEffect, useReducer, useRef } from "react";

/** For work that outlives a render: the newest value, and a way to wait until pending updates have reached it. */
export function useLatest<T>(value: T) {
  const latest = useRef(value);
  const waiting = useRef<(() => void)[]>([]);
  const [, render] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    latest.current = value;
    for (const resume of waiting.current.splice(0)) resume();
  });

  const rendered = () =>
    new Promise<void>((resume) => {
      waiting.current.push(resume);
      render();
    });
  return [latest, rendered] as const;
}
