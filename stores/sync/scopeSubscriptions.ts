import type { ApiClient } from '@/services/api/apiClient';
import type { Clock } from '@/services/clock';
import type { SocketFactory, SocketMessage } from '@/services/socket/types';
import { ClassSocket } from './classSocket';
import type { RecordCache } from './recordCache';
import { createScopePuller, type ScopePuller } from './scopePuller';
import { selectAccessibleScopes } from './selectors';
import type { Scope } from './types';

interface ScopeSubscriptionsOptions {
  userId: string;
  token: string;
  api: ApiClient;
  socket: SocketFactory;
  clock: Clock;
  cache: RecordCache;
  onReachabilityChange: (isReachable: boolean) => void;
  onConnectionsChange: (connectedClassIds: string[]) => void;
  onUnauthorized: () => void;
}

interface Subscription {
  scope: Scope;
  puller: ScopePuller;
  socket?: ClassSocket;
}

/** Keeps one puller for each scope that the user can access, and one socket for each class. */
export class ScopeSubscriptions {
  private readonly subscriptions = new Map<string, Subscription>();
  private isStopped = false;

  constructor(private readonly options: ScopeSubscriptionsOptions) {}

  hasScope(scopeId: string): boolean {
    return this.subscriptions.has(scopeId);
  }

  /** Follows the cached memberships: subscribes to new scopes, and deletes those that the user has lost. */
  reconcile(): void {
    const { cache, userId } = this.options;
    if (this.isStopped) {
      return;
    }
    const accessibleScopes = selectAccessibleScopes(cache.scopes, userId);
    accessibleScopes.filter(({ id }) => !this.hasScope(id)).forEach((scope) => this.subscribe(scope));

    const knownScopeIds = [...this.subscriptions.keys(), ...Object.keys(cache.scopes)];
    const lostScopeId = knownScopeIds.find((scopeId) => !accessibleScopes.some(({ id }) => id === scopeId));
    if (lostScopeId !== undefined) {
      this.unsubscribe(lostScopeId);
      // Reports a cache change, which calls `reconcile` again for any further lost scope.
      cache.clearScope(lostScopeId);
    }
  }

  async pullScope(scopeId: string): Promise<void> {
    await this.subscriptions.get(scopeId)?.puller.pull();
  }

  /** Pulls level by level, because memberships name the classes and classes name the schools. */
  async pullAll(): Promise<void> {
    for (const type of ['user', 'class', 'school']) {
      const subscriptions = [...this.subscriptions.values()].filter(({ scope }) => scope.type === type);
      await Promise.all(subscriptions.map(({ puller }) => puller.pull()));
    }
  }

  connectSockets(): void {
    this.subscriptions.forEach(({ socket }) => socket?.connect());
  }

  reconnectSockets(): void {
    this.subscriptions.forEach(({ socket }) => socket?.reconnect());
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach(({ scope }) => this.unsubscribe(scope.id));
  }

  private subscribe(scope: Scope): void {
    const puller = createScopePuller(scope, { ...this.options, onAccessChange: () => this.handleAccessChange() });
    const socket = scope.type === 'class' ? this.createSocket(scope.id) : undefined;
    this.subscriptions.set(scope.id, { scope, puller, socket });
    socket?.connect();
    void puller.pull();
  }

  private unsubscribe(scopeId: string): void {
    const subscription = this.subscriptions.get(scopeId);
    this.subscriptions.delete(scopeId);
    subscription?.puller.stop();
    subscription?.socket?.stop();
  }

  private createSocket(classId: string): ClassSocket {
    return new ClassSocket(classId, {
      ...this.options,
      onMessage: (message) => this.handleMessage(message),
      onConnectionChange: () => this.handleConnectionChange(),
    });
  }

  private handleAccessChange(): void {
    this.reconnectSockets();
    void this.pullAll();
  }

  private handleConnectionChange(): void {
    const connectedSubscriptions = [...this.subscriptions.values()].filter(({ socket }) => socket?.isConnected);
    this.options.onConnectionsChange(connectedSubscriptions.map(({ scope }) => scope.id));
    // Shows whether the server is reachable and the membership still exists. The first heartbeat covers other scopes.
    void this.pullScope(this.options.userId);
  }

  private handleMessage(message: SocketMessage): void {
    const { cache } = this.options;
    if ('record' in message) {
      if (this.hasScope(message.record.scopeId)) {
        cache.applyRecords(message.record.scopeId, message.collection, [message.record]);
      }
      return;
    }
    for (const [scopeId, revision] of Object.entries(message.revisions)) {
      if (revision > cache.getScope(scopeId).revision) {
        void this.pullScope(scopeId);
      }
    }
  }
}
