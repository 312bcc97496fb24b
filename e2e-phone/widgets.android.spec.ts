import { NATIVE_NAMES, WIDGET_KINDS } from "@/src/widgets/kinds";

import { expect, test } from "./fixtures";
import { STORIES } from "./sampleNews";

test("widgets that are added before any launch load the city for themselves", async ({ phone }) => {
  const { widgets, files } = phone.device;
  for (const kind of WIDGET_KINDS) {
    await phone.addAndroidWidget(NATIVE_NAMES[kind]);
    phone.kill();
  }

  const latest = widgets.get(NATIVE_NAMES.latest) ?? "";
  expect(latest).toContain(`localnews://story/${STORIES[0].id}`);
  expect([...files.keys()].filter((picture) => latest.includes(picture))).not.toEqual([]);
  expect(widgets.get(NATIVE_NAMES.trending)).toContain("localnews://story/");
  expect(widgets.get(NATIVE_NAMES.events)).toContain("localnews://event/");
  expect(widgets.get(NATIVE_NAMES.meetings)).toContain("localnews://event/");
  expect(widgets.get(NATIVE_NAMES.weather)).toMatch(/\d°/);
});
