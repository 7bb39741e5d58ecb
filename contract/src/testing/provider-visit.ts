/** Does what a browser would at the test provider. Resolves to where that then sends it. */
export async function visitProvider(url, claims, request = fetch) {
  const cookies = new Map();
  let next = new URL(url);
  const { origin } = next;
  while (next.origin === origin) {
    if (next.pathname.startsWith('/interaction/'))
      next.search = String(new URLSearchParams(claims));
    const cookie = [...cookies.values()].join('; ');
    const response = await request(next.href, { redirect: 'manual', headers: { cookie } });
    for (const line of response.headers.getSetCookie()) {
      cookies.set(line.split('=')[0], line.split(';')[0]);
    }
    if (!response.headers.has('location')) throw new Error(await response.text());
    next = new URL(response.headers.get('location'), next);
  }
  return next;
}
