// The renderer's native side, which here keeps a plain tree and lays nothing out.
import type { NativeSide } from "./nativeSide";

export type Props = Record<string, unknown>;
export type View = { tag: number; name: string; handle: object; props: Props; children: View[] };
export type Frame = { x: number; y: number; width: number; height: number };

export type Fabric = {
  globals: Record<string, unknown>;
  /** The views as last committed. */
  roots(): View[];
  dispatch(view: View, event: string, details?: object): void;
};

export const WINDOW: Frame = { x: 0, y: 0, width: 390, height: 844 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const ROW: Frame = { ...WINDOW, height: 100 };

const scrolls = ({ name, children }: View): boolean =>
  name.endsWith("ScrollView") || children.some(scrolls);

/** Enough for a list to work out how many rows to draw. */
export const frameOf = (view: View): Frame => (scrolls(view) ? WINDOW : ROW);

export function createFabric(native: NativeSide): Fabric {
  let roots: View[] = [];
  let handleEvent: (handle: object, event: string, details: object) => void;
  const mounted = new Set<number>();

  const dispatch: Fabric["dispatch"] = ({ handle, tag }, event, details) =>
    native.post(() => handleEvent(handle, event, { target: tag, ...details }));

  function mount(view: View): void {
    view.children.forEach(mount);
    if (mounted.has(view.tag)) return;
    mounted.add(view.tag);
    if (view.props.onLayout) dispatch(view, "topLayout", { layout: frameOf(view) });
    if (view.name === "RNCSafeAreaProvider") {
      dispatch(view, "topInsetsChange", { insets: INSETS, frame: WINDOW });
    }
  }

  const clone = (view: View, children: View[], changes?: Props): View => ({
    ...view,
    props: { ...view.props, ...changes },
    children: [...children],
  });
  const nothing = (): void => undefined;

  const nativeFabricUIManager = {
    createNode: (tag: number, name: string, _root: number, props: Props, handle: object): View => ({
      tag,
      name,
      handle,
      props: { ...props },
      children: [],
    }),
    cloneNodeWithNewChildren: (view: View, children: View[] = []) => clone(view, children),
    cloneNodeWithNewProps: (view: View, props: Props) => clone(view, view.children, props),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Props) => clone(view, [], props),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: (): View[] => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot(_root: number, views: View[]) {
      roots = views;
      roots.forEach(mount);
    },
    registerEventHandler: (handler: typeof handleEvent) => (handleEvent = handler),
    dispatchCommand: nothing,
    sendAccessibilityEvent: nothing,
    setIsJSResponder: nothing,
    configureNextLayoutAnimation: nothing,
  };

  return {
    globals: {
      nativeFabricUIManager,
      __nativeComponentRegistry__hasComponent: () => true,
      RN$LegacyInterop_UIManager_getConstants: () => ({ ViewManagerNames: [] }),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
      RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    },
    roots: () => roots,
    dispatch,
  };
}
