import type { Server } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';

import {
  USER_RESOURCES,
  type ServerMessage,
  type SubscriptionRequest,
} from '../../src/infrastructure/live/protocol';

function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

/** The WebSocket at `/live`. It checks no access, and does not know what a write has changed. */
export class LiveSockets {
  private readonly memorialIdsBySocket = new Map<WebSocket, string[]>();

  constructor(private readonly switches: { offline: boolean }) {}

  acceptConnections(server: Server): void {
    const verifyClient = (): boolean => !this.switches.offline;
    new WebSocketServer({ server, path: '/live', verifyClient }).on('connection', (socket) => {
      this.memorialIdsBySocket.set(socket, []);
      socket.on('close', () => this.memorialIdsBySocket.delete(socket));
      socket.on('message', (data) => {
        const { memorialIds } = JSON.parse(String(data)) as SubscriptionRequest;
        this.memorialIdsBySocket.set(socket, memorialIds);
        const contentVersions = Object.fromEntries(memorialIds.map((id) => [id, 1]));
        sendMessage(socket, { resource: 'subscribed', contentVersions });
      });
    });
  }

  closeConnections(): void {
    for (const socket of this.memorialIdsBySocket.keys()) socket.terminate();
  }

  /** Makes every client refetch everything. */
  publishChange(): void {
    for (const [socket, memorialIds] of this.memorialIdsBySocket) {
      for (const id of memorialIds) sendMessage(socket, { resource: 'memorial', id });
      for (const resource of USER_RESOURCES) sendMessage(socket, { resource });
    }
  }
}
