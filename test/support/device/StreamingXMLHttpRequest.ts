import { StringDecoder } from 'node:string_decoder';

const READY_STATES = { unsent: 0, opened: 1, headersReceived: 2, loading: 3, done: 4 };

/** The part of XMLHttpRequest that Firestore and Storage use, over `fetch`. Listeners need each chunk at once. */
export class StreamingXMLHttpRequest extends EventTarget {
  readyState = READY_STATES.unsent;
  status = 0;
  responseText = '';
  onreadystatechange: (() => void) | null = null;
  readonly upload = new EventTarget();

  private method = 'GET';
  private url = '';
  private readonly requestHeaders: Record<string, string> = {};
  private responseHeaders = new Headers();
  private readonly abortController = new AbortController();

  get response() {
    return this.responseText;
  }

  open(method: string, url: string) {
    this.method = method;
    this.url = url;
    this.setReadyState(READY_STATES.opened);
  }

  setRequestHeader(name: string, value: string) {
    this.requestHeaders[name] = value;
  }

  getResponseHeader(name: string) {
    return this.responseHeaders.get(name);
  }

  getAllResponseHeaders() {
    return [...this.responseHeaders].map(([name, value]) => `${name}: ${value}`).join('\r\n');
  }

  abort() {
    this.abortController.abort();
  }

  async send(body?: BodyInit) {
    let eventType = 'load';
    try {
      await this.streamResponse(body || undefined);
    } catch {
      this.status = 0;
      eventType = this.abortController.signal.aborted ? 'abort' : 'error';
    }
    this.setReadyState(READY_STATES.done);
    this.dispatchEvent(new Event(eventType));
  }

  private async streamResponse(body?: BodyInit) {
    const { method, requestHeaders: headers } = this;
    const response = await fetch(this.url, { method, headers, body, signal: this.abortController.signal });
    this.status = response.status;
    this.responseHeaders = response.headers;
    this.setReadyState(READY_STATES.headersReceived);

    const decoder = new StringDecoder();
    for await (const chunk of response.body ?? []) {
      this.responseText += decoder.write(chunk);
      this.setReadyState(READY_STATES.loading);
    }
  }

  private setReadyState(readyState: number) {
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
}
