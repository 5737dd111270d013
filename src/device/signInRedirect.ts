/** The link by which Google's sign-in page hands back to the app. */
export function signInRedirectOf(applicationId: string): string {
  return `${applicationId}:/oauthredirect`;
}

/** Android also gives that link to the router, which would show the not-found page for it. */
export function ignoreSignInRedirect({ path }: { path: string }): string | null {
  return /^[\w.]+:\/+oauthredirect\b/.test(path) ? null : path;
}
