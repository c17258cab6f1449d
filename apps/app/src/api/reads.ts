import { type InputOf, type ReplyOf, type Route, urlOf } from "@game-meat/contract/core/route";
import type { Page } from "@game-meat/contract/core/shapes";
import { useId, useMemo } from "react";
import useSWR, { type SWRConfiguration } from "swr";
import useSWRInfinite from "swr/infinite";
import { request } from "./client";
import type { ApiError } from "./http";
import { keepRead, keptRead } from "./kept-reads";
import { useRefetchOnChange } from "./refetch";
import { useSession } from "./session";

export interface Read<T> {
  data: T | undefined;
  error: ApiError | undefined;
  retry(): void;
}

export interface Pages<Item> extends Read<Item[]> {
  /** Undefined once the list is whole. */
  loadMore: (() => void) | undefined;
  loadingMore: boolean;
}

type ReadOptions = Pick<SWRConfiguration, "keepPreviousData">;

/** Keys carry the user, so a late reply to one person can never show to the next. */
function useCacheKey(route: Route, input: object | null) {
  const { user } = useSession();
  return input && `${user?.id} ${urlOf(route, input)}${"body" in input ? JSON.stringify(input.body) : ""}`;
}

/** What the server has refused, as after a delete, is no longer shown; what it merely could not send still is. */
const stillTrue = <T>(data: T, error: ApiError | undefined) => (error && !error.passing ? undefined : data);

/** Reads a route and keeps it fresh. A null input waits. What a form starts from is read `uncached`, as it is taken only once. */
export function useRead<R extends Route>(
  route: R,
  input: InputOf<R> | null,
  { uncached, ...options }: ReadOptions & { uncached?: boolean } = {},
): Read<ReplyOf<R>> {
  const [shared, own] = [useCacheKey(route, input), useId()];
  const key = uncached && shared ? shared + own : shared;
  const { data, error, mutate } = useSWR(key, () => request(route, input as InputOf<R>) as Promise<unknown>, {
    ...options,
    fallbackData: useMemo(() => keptRead<unknown>(key), [key]),
    onSuccess: (reply, fetched) => keepRead(fetched, reply),
  });
  useRefetchOnChange(mutate);
  return { data: stillTrue(data as ReplyOf<R>, error), error, retry: () => void mutate() };
}

type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item> ? Item : never;

/** Reads a paged list, a page further on each `loadMore`. */
export function usePages<R extends Route>(route: R, input: InputOf<R> | null, options?: ReadOptions): Pages<ItemOf<R>> {
  const key = useCacheKey(route, input);
  const fetchPage = async ([, cursor]: [string, string | undefined]) => {
    const { params, query } = input as { params?: object; query?: object };
    const page: unknown = await request(route, { params, query: { ...query, cursor } } as never);
    return page as Page<ItemOf<R>>;
  };
  const { data, error, mutate, size, setSize } = useSWRInfinite(
    (_, previous: Page<ItemOf<R>> | null) =>
      key === null || previous?.nextCursor === null ? null : [key, previous?.nextCursor],
    fetchPage,
    {
      ...options,
      revalidateOnMount: true,
      fallbackData: useMemo(() => keptRead<Page<ItemOf<R>>[]>(key && `pages ${key}`), [key]),
      onSuccess: (pages) => keepRead(`pages ${key}`, pages.slice(0, 2)),
    },
  );
  useRefetchOnChange(mutate);

  const items = useMemo(() => data?.flatMap((page) => page.items), [data]);
  return {
    data: stillTrue(items, error),
    error,
    retry: () => void mutate(),
    loadMore: data?.at(-1)?.nextCursor ? () => void setSize(data.length + 1) : undefined,
    loadingMore: !error && !!data?.at(-1)?.nextCursor && size > data.length,
  };
}

/** Several reads as one, for a screen that needs them all. */
export function together<T extends unknown[]>(...reads: { [At in keyof T]: Read<T[At]> }): Read<T> {
  const missing = reads.filter(({ data }) => data === undefined);
  return {
    data: missing.length === 0 ? (reads.map(({ data }) => data) as T) : undefined,
    error: missing.find(({ error }) => error)?.error,
    retry: () => {
      for (const read of missing) read.retry();
    },
  };
}
