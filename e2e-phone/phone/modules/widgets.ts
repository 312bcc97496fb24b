import type { NativeSide } from "../nativeSide";

/** A medium widget on an Android launcher. */
export const widgetInfo = (widgetName: string): object => ({
  widgetName,
  widgetId: 1,
  width: 338,
  height: 158,
  screenInfo: { screenWidthDp: 390, screenHeightDp: 844, density: 3, densityDpi: 480 },
});

/** Only a widget that is on the home screen can be drawn. */
export function androidWidget(native: NativeSide): object {
  const { widgets } = native.device;
  return {
    getWidgetInfo: (name: string) => native.answer(widgets.has(name) ? [widgetInfo(name)] : []),
    drawWidgetById(layout: object, name: string) {
      if (widgets.has(name)) widgets.set(name, JSON.stringify(layout));
    },
  };
}

export function iosWidgets({ device }: NativeSide): object {
  class Widget {
    constructor(
      private readonly name: string,
      layout: unknown,
    ) {
      // Babel must have turned the layout into source text, for the extension to run.
      if (typeof layout !== "string") throw new Error(`${name}'s layout was not compiled`);
    }

    updateTimeline(entries: object[]): void {
      device.widgets.set(this.name, JSON.stringify(entries));
    }
  }
  return { Widget, widgetsDirectory: "file:///group/widgets/" };
}
