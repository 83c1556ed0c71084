// The client generates the id of each write, so a repeated request is stored once.

/** `isCreated` is false when the request repeated an earlier one. */
export type WriteResult<Resource> = { resource: Resource; isCreated: boolean };

/** Returns true when every field of `requested` has the same value in `stored`. */
export function hasSameFields<Fields extends object>(
  stored: NoInfer<Fields>,
  requested: Fields,
): boolean {
  return Object.entries(requested).every(([key, value]) => stored[key as keyof Fields] === value);
}

export function getWriteStatus({ isCreated }: WriteResult<unknown>): 200 | 201 {
  return isCreated ? 201 : 200;
}
