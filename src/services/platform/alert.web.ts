import { Appearance } from "react-native";

import { commonText } from "@/constants/strings/common";
import { palettes, RADIUS, TOUCH_TARGET } from "@/constants/theme";

import { DOUBLE_TAP_MS, type Question } from "./question";

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  css: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const created = document.createElement(tag);
  created.style.cssText = css;
  created.append(...children);
  return created;
}

/** React Native's Alert does nothing in a browser, so this is the browser's modal dialog. */
export function showAlert({ title, message, action }: Question): Promise<boolean> {
  const colors = palettes[Appearance.getColorScheme() === "dark" ? "dark" : "light"];
  const button = (label: string, color: string): HTMLButtonElement =>
    element(
      "button",
      `min-height:${TOUCH_TARGET}px;padding:0 12px;border:0;background:none;font:inherit;font-weight:600;color:${color}`,
      label,
    );
  const buttons = [button(commonText.cancel, colors.news), button(action, colors.trending)];
  const dialog = element(
    "dialog",
    `max-width:min(20rem,100vw - 72px);padding:20px 20px 8px;border:1px solid ${colors.line};border-radius:${RADIUS}px;box-shadow:0 0 0 100vmax #0007;font:min(1rem,7vw)/1.4 system-ui,sans-serif;background:${colors.card};color:${colors.ink}`,
    element("h2", "margin:0;font-size:1.2em", title),
    element("p", "margin:8px 0", message),
    element("div", "display:flex;flex-wrap:wrap;justify-content:flex-end", ...buttons),
  );
  dialog.role = "alertdialog";
  dialog.ariaLabel = title;
  document.body.append(dialog);
  dialog.showModal();

  for (const one of buttons) {
    one.disabled = true;
    one.onclick = () => dialog.close(one.textContent);
  }
  setTimeout(() => {
    for (const one of buttons) one.disabled = false;
    buttons[0].focus();
  }, DOUBLE_TAP_MS);

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === action);
    };
  });
}
