import { buildMaterialLine } from '@/test/factories';

import { MAX_RECENT_MATERIAL_COUNT, mergeRecentMaterials } from './recentMaterials';

test('only the most recent names are kept, newest first', () => {
  const lines = Array.from({ length: 250 }, (_, index) =>
    buildMaterialLine({ name: `Part ${index}`, createdAt: new Date(index * 1000).toISOString() }),
  );

  const materials = mergeRecentMaterials([], lines);

  expect(materials).toHaveLength(MAX_RECENT_MATERIAL_COUNT);
  expect([materials[0].name, materials.at(-1).name]).toEqual(['Part 249', 'Part 50']);
});

test('correcting the name of a line removes the misspelt suggestion', () => {
  const line = buildMaterialLine({ name: 'Coper pipe' });
  const materials = mergeRecentMaterials([], [line]);

  const corrected = mergeRecentMaterials(materials, [{ ...line, name: 'Copper pipe' }]);

  expect(corrected).toMatchObject([{ name: 'Copper pipe' }]);
});

test('an older line that arrives late does not replace the latest price', () => {
  const materials = mergeRecentMaterials([], [buildMaterialLine({ unitPrice: '13.00' })]);
  const older = buildMaterialLine({ unitPrice: '9.00', createdAt: '2026-01-04T09:00:00.000Z' });

  expect(mergeRecentMaterials(materials, [older])).toMatchObject([{ unitPrice: '13.00' }]);
});
