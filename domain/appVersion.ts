export const APP_VERSION_PATTERN = /^\d{1,4}\.\d{1,4}\.\d{1,4}$/;

function toSortKey(version: string): string {
  return version.replace(/\d+/g, (part) => part.padStart(4, '0'));
}

/** Both parameters match `APP_VERSION_PATTERN`. */
export function isVersionBelow(version: string, minimumVersion: string): boolean {
  return toSortKey(version) < toSortKey(minimumVersion);
}
