// Calendar files made from their events' lines, so that a test writes only those.
export const icalFile = (events: string[], head = ""): string =>
  [
    "BEGIN:VCALENDAR",
    ...(head ? [head] : []),
    ...events.map((lines) => `BEGIN:VEVENT\n${lines}\nEND:VEVENT`),
    "END:VCALENDAR\n",
  ]
    .join("\n")
    .replace(/\n/g, "\r\n");

export const granicusFile = (titles: string[], description = ""): string =>
  `<rss><channel>${titles
    .map(
      (title, place) =>
        `<item><title>${title}</title><link>/Home/Components/Calendar/Event/${place + 1}/</link>` +
        `<description>${description}</description></item>`,
    )
    .join("")}</channel></rss>`;
