/** Replaces the global WebSocket. A test plays the server's side through the `emit` methods. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(message: string) {
    this.sentMessages.push(JSON.parse(message));
  }

  close() {
    this.isClosed = true;
  }

  emitOpen() {
    this.onopen?.();
  }

  emitEvent(event: object) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  emitClose(code: number) {
    this.onclose?.({ code });
  }
}
