/** The sign-in screen reads an email link itself, so the router opens the start screen for one. */
export function redirectSystemPath({ path }) {
  return path.includes('/__/auth/') ? '/' : path;
}
