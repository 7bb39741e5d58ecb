/** Where to go after signing in. Anyone can write `next` into a link, so it must stay in the app. */
export function destination(next: unknown): string {
  return typeof next === 'string' && /^\/[a-z][^\s\\]*$/.test(next) ? next : '/';
}
