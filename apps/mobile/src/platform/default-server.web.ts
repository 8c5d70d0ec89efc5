// The web app is served by its own backend; only `npm run dev` points it elsewhere.
export const defaultServer: string =
  (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
export const canChooseServer: boolean = false;
