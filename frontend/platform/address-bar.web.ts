// Another link to the open page differs only after `#`, for which a browser would not load it.
window.addEventListener('hashchange', () => window.location.reload());

/** React Navigation reads the address without its fragment, which is where mailed links keep their secret. */
export function withFragment(path: string): string {
  const { pathname, search, hash } = window.location;
  return path === pathname + search ? path + hash : path;
}
