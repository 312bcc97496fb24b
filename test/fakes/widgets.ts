// The calls that expo-widgets and react-native-android-widget make to the home screen.
type Handler = (task: {
  widgetAction: string;
  widgetInfo: { widgetName: string };
}) => Promise<void>;

/** What each widget was last given, as text, and the handler that Android would call. */
export const launcher = {
  faces: new Map<string, string>(),
  handler: undefined as Handler | undefined,
};

export const widgetsDirectory = "file:///widgets";
export const createWidget = (name: string) => ({
  updateTimeline: (entries: unknown) => launcher.faces.set(name, JSON.stringify(entries)),
});

export const registerWidgetTaskHandler = (handler: Handler) => (launcher.handler = handler);
export const getWidgetInfo = async () => [{ widgetId: 1, width: 340, height: 170 }];
export const requestWidgetUpdateById = async (update: {
  widgetName: string;
  renderWidget(): unknown;
}) => launcher.faces.set(update.widgetName, JSON.stringify(update.renderWidget()));
