/** The `SERVER_URL` that the app was built with. Only a debug build may talk to it in clear. */
export function checkedServerUrl(
  url: string | undefined,
  {debug}: {debug: boolean},
): string {
  if (!url)
    throw new Error(
      'SERVER_URL is not set. Copy .env.example to .env, and build the app again.',
    );
  const schemes = debug ? ['https://', 'http://'] : ['https://'];
  if (!schemes.some(scheme => url.startsWith(scheme)))
    throw new Error(`SERVER_URL must start with ${schemes.join(' or ')}`);
  return url;
}
