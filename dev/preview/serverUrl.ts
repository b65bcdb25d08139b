/** Journeys name their own server in the page's address. */
export const serverUrl =
  new URLSearchParams(location.search).get('server') ??
  String(process.env.EXPO_PUBLIC_SERVER_URL);
