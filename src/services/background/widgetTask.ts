// Only Android's widgets call back into the app.
export const registerWidgetTask = (): void => undefined;
