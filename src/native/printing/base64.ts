/** For one piece of a job. A whole job would be too many arguments. */
export function base64OfBytes(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

export function bytesOfBase64(base64: string): ArrayBuffer {
  return Uint8Array.from(atob(base64), byte => byte.charCodeAt(0)).buffer;
}
