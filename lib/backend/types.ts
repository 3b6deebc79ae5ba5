import type { OperationInput, OperationName, OperationResult } from '@/domain/api';
import type { CollectionName, Collections } from '@/domain/model/collections';
import type { Notification, Role, User } from '@/domain/model/user';

export type Unsubscribe = () => void;

export interface Observer<Data> {
  onData(data: Data): void;
  onError(error: Error): void;
}

export interface AuthUser {
  userId: string;
  email: string;
}

/** Methods reject with a Refusal, or with an UnreachableError. */
export interface AuthClient {
  onUserChange(listener: (user: AuthUser | null) => void): Unsubscribe;
  getCurrentUser(): Promise<AuthUser | null>;
  getRoleClaim(): Promise<Role>;
  refreshToken(): Promise<void>;
  signInWithPassword(email: string, password: string): Promise<void>;
  signUpWithPassword(email: string, password: string): Promise<void>;
  signInWithToken(customToken: string): Promise<void>;
  /** Without `currentPassword`, the user must have signed in within the last few minutes. */
  setPassword(newPassword: string, currentPassword?: string): Promise<void>;
  signOut(): Promise<void>;
}

type FieldName<Name extends CollectionName> = keyof Collections[Name] & string;
type FieldPath<Name extends CollectionName> = FieldName<Name> | `${FieldName<Name>}.${string}`;
type FilterOperator = '==' | '!=' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

/** Plain data, so that a query is its own cache key. */
export interface ListQuery<Name extends CollectionName> {
  collection: Name;
  where?: readonly (readonly [FieldPath<Name>, FilterOperator, unknown])[];
  orderBy?: readonly (readonly [FieldPath<Name>, 'asc' | 'desc'])[];
  limit?: number;
}

/** The only fields that the security rules let a document's owner write. */
export interface WritableFields {
  users: Pick<User, 'name' | 'mobile'>;
  notifications: Pick<Notification, 'read'>;
}

/** Observers are called asynchronously, and only with data that is in sync with the server. */
export interface Database {
  watchDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
    observer: Observer<Collections[Name] | null>,
  ): Unsubscribe;
  watchList<Name extends CollectionName>(
    query: ListQuery<Name>,
    observer: Observer<Collections[Name][]>,
  ): Unsubscribe;
  updateDocument<Name extends keyof WritableFields>(
    collection: Name,
    id: string,
    fields: WritableFields[Name],
  ): Promise<void>;
  /** Calls `listener` when listeners that were in sync lose their connection. */
  onDisconnect(listener: () => void): Unsubscribe;
  /** Reconnects without waiting for the back-off. Without `force`, only if the listeners are out of sync. */
  reconnect(options: { force: boolean }): void;
}

/** Rejects with a Refusal if the server declined, or an UnreachableError if the outcome is unknown. */
export type CallOperation = <Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
  options?: { timeoutMs?: number },
) => Promise<OperationResult<Name>>;

export interface Backend {
  auth: AuthClient;
  database: Database;
  call: CallOperation;
}
