// Stands in for the Expo modules that the frame's imports reach, in a page with no router or fonts.
export const routes: string[] = [];
export const router = { push: (route: string) => routes.push(route) };
export const randomUUID = () => crypto.randomUUID();
export const FontDisplay = {};
