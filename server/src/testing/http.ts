type Headers = Record<string, string>;

/** Gives `call(method, path, body?, headers?)`, which answers `{status, body, headers}`. */
export const httpCaller =
  (base: string, credentials: Headers = {}) =>
  async (method: string, path: string, body?: unknown, headers?: Headers) => {
    const reply = await fetch(base + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        'accept-language': 'en',
        'content-type': 'application/json',
        ...credentials,
        ...headers,
      },
    });
    const text = await reply.text();
    const isJson = reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      body: isJson ? JSON.parse(text) : text,
      headers: reply.headers,
    };
  };
