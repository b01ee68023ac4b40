/** Resolves once what a tap changed has been drawn. Starting a request takes time that the screen can use. */
export const afterDraw = () => new Promise<void>((resolve) => setTimeout(resolve));
