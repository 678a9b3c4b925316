import type { MaterialLine } from './records';

export const MAX_RECENT_MATERIAL_COUNT = 200;

export interface RecentMaterial {
  lineId: string;
  name: string;
  unit: string;
  unitPrice: string;
  usedAt: string;
}

/** Returns the latest use of each name, newest first. `lines` replace their earlier versions. */
export function mergeRecentMaterials(
  materials: RecentMaterial[],
  lines: MaterialLine[],
): RecentMaterial[] {
  if (lines.length === 0) return materials;
  const lineIds = new Set(lines.map((line) => line.id));
  const candidates = materials.filter((material) => !lineIds.has(material.lineId));
  for (const { id, name, unit, unitPrice, createdAt, deletedAt } of lines) {
    if (!deletedAt) candidates.push({ lineId: id, name, unit, unitPrice, usedAt: createdAt });
  }
  const latestByName = new Map<string, RecentMaterial>();
  for (const material of candidates) {
    const key = material.name.trim().toLowerCase();
    if (material.usedAt >= (latestByName.get(key)?.usedAt ?? '')) latestByName.set(key, material);
  }
  return [...latestByName.values()]
    .sort((first, second) => Date.parse(second.usedAt) - Date.parse(first.usedAt))
    .slice(0, MAX_RECENT_MATERIAL_COUNT);
}
