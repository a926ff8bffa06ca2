import type { UseQueryResult } from '@tanstack/react-query';

/** Server data as a screen sees it. */
export interface Resource<Data> {
  /** Undefined unless `status` is `ready`. */
  data: Data | undefined;
  /** `ready` whenever there is data, even cached data whose refetch failed. `offline`: nothing is cached. */
  status: 'loading' | 'offline' | 'error' | 'ready';
  error: unknown;
  /** While offline, the promise stays pending until the connection returns. */
  refetch: () => Promise<unknown>;
}

export interface PagedResource<Item> extends Resource<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
}

type QueryState = Pick<UseQueryResult, 'isPaused' | 'isError' | 'error'> & Pick<Resource<unknown>, 'refetch'>;

function getStatus(query: QueryState, hasData: boolean): Resource<unknown>['status'] {
  if (hasData) return 'ready';
  if (query.isPaused) return 'offline';
  return query.isError ? 'error' : 'loading';
}

export function createResource<Data>(query: QueryState, data: Data | undefined): Resource<Data> {
  return { data, status: getStatus(query, data !== undefined), error: query.error, refetch: query.refetch };
}

/** Returns `resource` with `transform` applied to its data. */
export function mapResource<Data, Result>(
  resource: Resource<Data>,
  transform: (data: Data) => Result,
): Resource<Result> {
  return { ...resource, data: resource.data === undefined ? undefined : transform(resource.data) };
}

/** Returns one resource that is ready when all of `resources` are. */
export function combineResources<Data>(resources: Resource<Data>[]): Resource<Data[]> {
  const refetch = (): Promise<unknown> => Promise.all(resources.map((resource) => resource.refetch()));
  const unreadyResource = resources.find((resource) => resource.status !== 'ready');
  if (unreadyResource) return { ...unreadyResource, data: undefined, refetch };
  return { data: resources.map((resource) => resource.data as Data), status: 'ready', error: null, refetch };
}

/** Returns a resource for `data` that needs no request. */
export function createReadyResource<Data>(data: Data): Resource<Data> {
  return { data, status: 'ready', error: null, refetch: () => Promise.resolve() };
}
