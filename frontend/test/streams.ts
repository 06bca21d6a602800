interface OpenedStream {
  url: string;
  headers: Record<string, string>;
  closed: () => boolean;
  write: (text: string) => void;
  send: (event: string, data: unknown) => void;
  end: () => void;
}

/** Stands in for the live feed, at the place where `expo/fetch` would use the network. A stream starts silent. */
export const streams = {
  opened: [] as OpenedStream[],
  /** Statuses for the next requests, in place of 200. */
  refusals: [] as number[],
  reset() {
    streams.opened = [];
    streams.refusals = [];
  },
};

export async function openStream(url: string, { headers, signal }: { headers: any; signal: AbortSignal }) {
  const chunks: (Uint8Array | undefined)[] = [];
  let wake = () => {};
  const push = (chunk?: Uint8Array) => {
    chunks.push(chunk);
    wake();
  };
  const write = (text: string) => push(new TextEncoder().encode(text));
  streams.opened.push({
    url,
    headers,
    closed: () => signal.aborted,
    write,
    send: (event, data) => write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`),
    end: () => push(),
  });

  async function read() {
    if (chunks.length === 0) await new Promise<void>((resolve) => (wake = resolve));
    const value = chunks.shift();
    return { done: !value, value };
  }
  const status = streams.refusals.shift() ?? 200;
  return { status, ok: status === 200, body: { getReader: () => ({ read }) } };
}
