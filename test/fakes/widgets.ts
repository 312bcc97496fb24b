// The calls that expo-widgets and react-native-android-widget make to the home screen.
type Handler = (task: {
  widgetAction: string;
  widgetInfo: { widgetName: string };
}) => Promise<void>;

/** A placed widget's options: narrow and tall in portrait, wide and low in landscape. */
const PLACED = { minWidth: 320, maxWidth: 560, minHeight: 120, maxHeight: 220 };

/** What each widget was last given, as text, and the handler that Android would call. */
export const launcher = {
  faces: new Map<string, string>(),
  handler: undefined as Handler | undefined,
  placed: PLACED,
  /** Samsung's launcher gives 0.83. */
  resizeRatio: 1,
  screen: { smallestWidth: 411, isLandscape: false },
};

export const widgetsDirectory = "file:///widgets";
export const createWidget = (name: string) => ({
  updateTimeline: (entries: unknown) => launcher.faces.set(name, JSON.stringify(entries)),
});

export const registerWidgetTaskHandler = (handler: Handler) => (launcher.handler = handler);

/** As the patched library has it: only a tablet's home screen turns with the device. */
export async function getWidgetInfo() {
  const { screen, placed, resizeRatio } = launcher;
  const isPortrait = screen.smallestWidth < 600 || !screen.isLandscape;
  const width = isPortrait ? placed.minWidth : placed.maxWidth;
  const height = isPortrait ? placed.maxHeight : placed.minHeight;
  return [{ widgetId: 1, width, height, resizeRatio }];
}

export const requestWidgetUpdateById = async (update: {
  widgetName: string;
  renderWidget(): unknown;
}) => launcher.faces.set(update.widgetName, JSON.stringify(update.renderWidget()));
