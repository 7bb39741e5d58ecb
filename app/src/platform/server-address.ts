export function serverAddress(): string {
  const address: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address");
  return address.replace(/\/+$/, '');
}
