/**
 * Calls a backend's API. `as` is `{ from, token }`: the viewer's address, which reaches a backend
 * that trusts loopback as its proxy, and their bearer token.
 */
export function apiClient(baseUrl, as = {}) {
  const send = (method) => async (path, body) => {
    const response = await fetch(new URL(path, baseUrl), {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(as.from && { 'x-forwarded-for': as.from }),
        ...(as.token && { authorization: `Bearer ${as.token}` }),
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const { status, headers } = response;
    return { status, headers, body: await (isJson ? response.json() : response.text()) };
  };
  return { get: send('GET'), post: send('POST'), put: send('PUT'), delete: send('DELETE') };
}
