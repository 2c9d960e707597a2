import type { LiveMessage } from '@/store/liveQuotes';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

type LiveSocketOptions = { apiUrl: string; onMessage: (message: LiveMessage) => void; token: string };

/** A signed-in socket to the server. It reconnects, and subscribes again, until `close` is called. */
export class LiveSocket {
  private failureCount = 0;
  private isReady = false;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private socket: WebSocket;
  private symbols: string[] = [];

  constructor(private readonly options: LiveSocketOptions) {
    this.socket = this.connect();
  }

  setSymbols(symbols: string[]): void {
    this.symbols = symbols;
    if (this.isReady) this.socket.send(JSON.stringify({ symbols, type: 'subscribe' }));
  }

  close(): void {
    clearTimeout(this.reconnectTimer);
    this.isReady = false;
    this.socket.onclose = null;
    this.socket.onmessage = null;
    this.socket.close();
  }

  private connect(): WebSocket {
    const { apiUrl, token } = this.options;
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token, type: 'authenticate' }));
    socket.onmessage = (event) => this.handleMessage(JSON.parse(event.data));
    socket.onclose = () => this.scheduleReconnect();
    return socket;
  }

  private handleMessage(message: LiveMessage): void {
    if (message.type === 'ready') {
      this.failureCount = 0;
      this.isReady = true;
      this.setSymbols(this.symbols);
    }
    this.options.onMessage(message);
  }

  private scheduleReconnect(): void {
    this.isReady = false;
    const maxDelayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount++);
    // Jitter keeps every phone from returning at once after a server restart.
    const delayMs = maxDelayMs * (0.5 + Math.random() / 2);
    this.reconnectTimer = setTimeout(() => (this.socket = this.connect()), delayMs);
  }
}
