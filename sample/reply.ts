export type Reply = { status: number; headers: Record<string, string>; body: string | Buffer };

export const reply = (type: string, body: Reply["body"], status = 200): Reply => ({
  status,
  headers: { "Content-Type": type.startsWith("image/") ? type : `${type}; charset=UTF-8` },
  body,
});

export const json = (value: unknown, status = 200): Reply =>
  reply("application/json", JSON.stringify(value), status);

/** The sample city's clock. */
export const ZONE = "America/New_York";
