import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

/** The server sends its first bytes at once, and then some at least every 10 seconds. */
const firstBytesMs = 5000;
const silenceMs = 25_000;

interface StreamOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onBytes: () => void;
  onEvent: (event: EventSourceMessage) => void;
}

/** Reads server-sent events until the stream ends, breaks or falls silent. Resolves with the status of a refusal. */
export function readEventStream(
  url: string,
  { headers, signal, onBytes, onEvent }: StreamOptions,
): Promise<number | undefined> {
  return new Promise((resolve) => {
    const request = new AbortController();
    const giveUp = (): void => finish(undefined);
    let watchdog = setTimeout(giveUp, firstBytesMs);
    signal.addEventListener('abort', giveUp);

    function finish(refusal: number | undefined): void {
      clearTimeout(watchdog);
      signal.removeEventListener('abort', giveUp);
      request.abort();
      resolve(refusal);
    }

    async function read(): Promise<number | undefined> {
      const response = await fetch(url, {
        headers: { ...headers, Accept: 'text/event-stream' },
        signal: request.signal,
      });
      if (!response.ok || !response.body) return response.status;
      const reader = response.body.getReader();
      const decoder = new TextDecoder();
      const parser = createParser({ onEvent });
      for (;;) {
        const { done, value } = await reader.read();
        if (done || request.signal.aborted) return undefined;
        clearTimeout(watchdog);
        watchdog = setTimeout(giveUp, silenceMs);
        onBytes();
        parser.feed(decoder.decode(value, { stream: true }));
      }
    }

    read().then(finish, giveUp);
  });
}
