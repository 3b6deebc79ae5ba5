import get from 'lodash/get';
import orderBy from 'lodash/orderBy';

import type { User } from '@/domain/model/user';
import { PermissionDeniedError, UnreachableError } from '@/lib/errors';

const FILTER_OPERATORS = {
  '==': (actual, operand) => actual === operand,
  '!=': (actual, operand) => actual !== operand,
  '<': (actual, operand) => actual < operand,
  '<=': (actual, operand) => actual <= operand,
  '>': (actual, operand) => actual > operand,
  '>=': (actual, operand) => actual >= operand,
  in: (actual, operand) => operand.includes(actual),
  'array-contains': (actual, operand) => actual.includes(operand),
};

function runQuery(documents, query) {
  const { where = [], orderBy: sortKeys = [], limit } = query;
  const matches = documents.filter((document) =>
    where.every(([field, operator, operand]) => FILTER_OPERATORS[operator](get(document, field), operand)),
  );
  return orderBy(
    matches,
    sortKeys.map(([field]) => field),
    sortKeys.map(([, direction]) => direction),
  ).slice(0, limit);
}

export interface FakeBackendOptions {
  /** The signed-in user, whose document is stored too. Null when signed out. */
  user?: User | null;
  /** Stored documents by collection. */
  documents?: Record<string, { id: string }[]>;
  /** The ids of documents that the security rules do not let the user read. */
  deniedIds?: string[];
  /** Handlers by operation name. A handler throws a Refusal to refuse. */
  operations?: Record<string, (input) => unknown>;
}

/** An in-memory `Backend` for screen tests. The real one is tested in the browser, against the emulators. */
export function createFakeBackend({
  user = null,
  documents = {},
  deniedIds = [],
  operations = {},
}: FakeBackendOptions) {
  const collections = { ...documents, users: [...(user ? [user] : []), ...(documents.users ?? [])] };
  const handlers = { ping: () => ({ serverTime: Date.now() }), ...operations };
  const snapshotEmitters = new Set<() => void>();
  const userEmitters = new Set<() => void>();
  const disconnectListeners = new Set<() => void>();
  let currentUser = user;
  let isReachable = true;

  const readCollection = (collection) => collections[collection] ?? [];
  const readDocument = (collection, id) =>
    readCollection(collection).find((stored) => stored.id === id) ?? null;
  const getCurrentUser = () => currentUser && { userId: currentUser.id, email: currentUser.email };

  function addEmitter(emitters, emit) {
    emitters.add(emit);
    void Promise.resolve().then(() => emitters.has(emit) && emit());
    return () => void emitters.delete(emit);
  }

  function watchSnapshots(readSnapshot, observer) {
    return addEmitter(snapshotEmitters, () => isReachable && observer.onData(readSnapshot()));
  }

  function deleteDocument(collection, id) {
    collections[collection] = readCollection(collection).filter((stored) => stored.id !== id);
    snapshotEmitters.forEach((emit) => emit());
  }

  function setDocument(collection, document) {
    collections[collection] = [
      ...readCollection(collection).filter(({ id }) => id !== document.id),
      document,
    ];
    snapshotEmitters.forEach((emit) => emit());
  }

  function setUser(nextUser: User | null) {
    currentUser = nextUser;
    if (nextUser) setDocument('users', nextUser);
    userEmitters.forEach((emit) => emit());
  }

  function setReachable(nextIsReachable: boolean) {
    isReachable = nextIsReachable;
    (isReachable ? snapshotEmitters : disconnectListeners).forEach((notify) => notify());
  }

  return {
    setDocument,
    deleteDocument,
    setUser,
    setReachable,
    getListenerCount: () => snapshotEmitters.size,
    call: jest.fn(async (operation, input) => {
      if (!isReachable) throw new UnreachableError();
      if (!handlers[operation]) throw new Error(`options.operations has no handler for "${operation}"`);
      return handlers[operation](input);
    }),
    auth: {
      getCurrentUser: async () => getCurrentUser(),
      onUserChange: (listener) => addEmitter(userEmitters, () => listener(getCurrentUser())),
      getRoleClaim: async () => currentUser.role,
      refreshToken: jest.fn(async () => {}),
      signInWithPassword: jest.fn(async () => {}),
      signUpWithPassword: jest.fn(async () => {}),
      signInWithToken: jest.fn(async () => {}),
      setPassword: jest.fn(async () => {}),
      signOut: jest.fn(async () => setUser(null)),
    },
    database: {
      watchDocument: (collection, id, observer) =>
        deniedIds.includes(id)
          ? addEmitter(snapshotEmitters, () => observer.onError(new PermissionDeniedError()))
          : watchSnapshots(() => readDocument(collection, id), observer),
      watchList: (query, observer) =>
        watchSnapshots(() => runQuery(readCollection(query.collection), query), observer),
      updateDocument: jest.fn(async (collection, id, fields) =>
        setDocument(collection, { ...readDocument(collection, id), ...fields }),
      ),
      onDisconnect(listener) {
        disconnectListeners.add(listener);
        return () => void disconnectListeners.delete(listener);
      },
      reconnect: jest.fn(),
    },
  };
}
