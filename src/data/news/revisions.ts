import type { Story } from "./story";

/** A revision from WordPress's API begins with the time of the last edit. A feed's has no order. */
const editedAt = (story?: Story): string | undefined =>
  /^\d{4}-\d\d-\d\dT[\d:]{8}/.exec(story?.revision ?? "")?.[0];

/** Whether `copy` is known to be from before `other`'s last edit, as a site's cache may answer. */
export function isOlderRevision(copy: Story, other: Story | undefined): boolean {
  const [copyAt, otherAt] = [editedAt(copy), editedAt(other)];
  return copyAt !== undefined && otherAt !== undefined && copyAt < otherAt;
}
