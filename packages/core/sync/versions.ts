import { isPurged, type Kind, type Stored } from '../model/records'
import { compareText } from '../model/time'

type Version = Stored<Kind>

/** `version` with the fields that never leave a device taken from `local`, or else blank. */
export function withDeviceFields<T extends Version>(version: T, local?: Version): T {
  const kept: { id?: string; lastSurfacedAt?: string | null; notificationId?: string | null } =
    local ?? {}
  if ('lastSurfacedAt' in version)
    return { ...version, lastSurfacedAt: kept.lastSurfacedAt ?? null }
  if ('notificationId' in version)
    return { ...version, notificationId: kept.notificationId ?? null }
  return version
}

/** One spelling per version, whatever device holds it and in whatever order its fields were set. */
export function canonical(version: Version): string {
  const names = Object.keys(version).concat('edits' in version ? Object.keys(version.edits) : [])
  return JSON.stringify(withDeviceFields(version), names.sort())
}

/** Positive when `a` wins: the later write, then a purge marker, then the greater spelling. */
export function compareVersions(a: Version, b: Version): number {
  return (
    compareText(a.updatedAt, b.updatedAt) ||
    Number(isPurged(a)) - Number(isPurged(b)) ||
    compareText(canonical(a), canonical(b))
  )
}

export function sameVersion(a: Version | undefined, b: Version | undefined): boolean {
  return a !== undefined && b !== undefined && compareVersions(a, b) === 0
}
