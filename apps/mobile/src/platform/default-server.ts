/** The address that this build was made for; the viewer can change it in Settings. */
export const defaultServer: string = process.env.EXPO_PUBLIC_SERVER_URL ?? "http://localhost:3000";
export const canChooseServer: boolean = true;
