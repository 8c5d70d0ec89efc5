// The web app is served by its own backend.
export const defaultServer: string = window.location.origin;
export const canChooseServer: boolean = false;
