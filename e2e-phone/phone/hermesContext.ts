// A JavaScript realm with no more in it than Hermes has.
import vm from "node:vm";

export type Realm = typeof globalThis;

const MISSING_FROM_HERMES = [
  "Array.prototype.toSorted",
  "Object.groupBy",
  "Map.groupBy",
  "Intl.DisplayNames",
  "Intl.ListFormat",
  "Intl.PluralRules",
  "Intl.RelativeTimeFormat",
  "Intl.Segmenter",
  "globalThis.WebAssembly",
];

/** `Buffer`, `crypto`, `URL` and `fetch` are Node's, so a new context never had them. */
export function createHermesContext(now: () => number): Realm {
  const realm = vm.createContext(vm.constants.DONT_CONTEXTIFY) as Realm;
  vm.runInContext(MISSING_FROM_HERMES.map((name) => `delete ${name};`).join(""), realm);
  realm.Date.now = now;
  return Object.assign(realm, {
    Date: new Proxy(realm.Date, {
      construct: (target, args, newTarget) =>
        Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
    }),
    HermesInternal: { hasPromise: () => true },
    atob,
    btoa,
    TextEncoder: class extends TextEncoder {
      override encode(text?: string): Uint8Array<ArrayBuffer> {
        return new realm.Uint8Array(super.encode(text));
      }
    },
  });
}
