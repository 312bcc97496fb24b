// What a resident can see of the tree. Navigators keep the screens that they cover mounted.
import type { View } from "./fabric";

const isHidden = ({ name, props }: View): boolean =>
  props.display === "none" || (name === "RNSScreen" && props.activityState === 0);

export function visibleViews(views: View[]): View[] {
  return views
    .filter((view) => !isHidden(view))
    .flatMap((view) => [
      view,
      ...visibleViews(view.name === "RNSScreenStack" ? view.children.slice(-1) : view.children),
    ]);
}

/** A text's words, a native header's title or a web view's page. */
export function textOf({ name, props, children }: View): string {
  if (name === "RCTRawText") return String(props.text);
  if (name === "RCTText" || name === "RCTVirtualText") return children.map(textOf).join("");
  const page = (props.newSource ?? props.source) as { html?: string } | undefined;
  return String(page?.html ?? props.title ?? "");
}

/** Its words, and what a screen reader calls it. */
export const namesOf = (view: View): string[] =>
  [view.name === "RCTRawText" ? "" : textOf(view), view.props.accessibilityLabel].filter(
    (name): name is string => typeof name === "string" && name !== "",
  );
