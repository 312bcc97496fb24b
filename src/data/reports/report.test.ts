import { formErrors, handOff, type ReportForm } from "./report";

const form: ReportForm = {
  category: "pothole",
  description: "Deep & wide #2 😀",
  location: "Elm St",
};
const url = "https://city.test/311?lang=en#form";

test("length counts trimmed characters", () => {
  const texts = ["  123456789  ", "1234567890", "😀".repeat(1000), "x".repeat(1001)];
  expect(texts.map((description) => !formErrors({ ...form, description }).description)).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(formErrors({ ...form, location: " " }).location).toBeDefined();
});

test("text is copied when the page cannot be given it", () => {
  expect(handOff(form, { url })).toEqual({ url, copy: expect.stringContaining(form.description) });
});

test("text is carried over whole when it can", () => {
  const sent = handOff(form, { url, prefill: { category: "c", description: "d", location: "l" } });
  expect(Object.fromEntries(new URL(sent.url).searchParams)).toEqual({
    lang: "en",
    c: "Pothole",
    d: form.description,
    l: "Elm St",
  });
  expect(sent.copy).toBeUndefined();
});
