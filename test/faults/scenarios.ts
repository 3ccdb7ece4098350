import fc from 'fast-check';

import { CONFLICT_POLICIES, type ConflictPolicy } from '@/lib/jobs/JobRequest';

import { VOLUME_VARIANTS, type VolumeVariant } from '../support/volumeVariants';

export const OPERATIONS = [
  'copy',
  'move',
  'delete',
  'restore',
  'rename',
  'undoCopy',
  'undoDelete',
  'undoRename',
  'extract',
  'zip',
  'permanentDelete',
] as const;

export type OperationName = (typeof OPERATIONS)[number];

/** An operation on the children of `/from`, toward `/to`. A path that ends in a slash is a directory. */
export interface Scenario {
  operation: OperationName;
  sourceVariant: VolumeVariant;
  destinationVariant: VolumeVariant | 'sameVolume';
  /** In a versioned bucket, a repeated path becomes a newer version. */
  sourcePaths: string[];
  destinationPaths: string[];
  conflictPolicy: ConflictPolicy;
  renameShape: 'cycle' | 'chain' | 'letterCase';
}

const TRASH_OPERATIONS = ['delete', 'restore', 'undoDelete'];
const SINGLE_VOLUME_OPERATIONS = [...TRASH_OPERATIONS, 'rename', 'undoRename', 'permanentDelete'];

/** Few names, so that conflicts of name, case and type are common. */
const nameArbitrary = fc.constantFrom('a', 'a', 'a', 'b.txt', 'b.txt', 'A', 'a (2)', '.c', 'd:e');
const pathArbitrary = fc
  .tuple(fc.array(nameArbitrary, { minLength: 1, maxLength: 3 }), fc.constantFrom('', '', '', '/'))
  .map(([names, suffix]) => names.join('/') + suffix);

export function createScenarioArbitrary(operation: OperationName): fc.Arbitrary<Scenario> {
  const variants = TRASH_OPERATIONS.includes(operation) ? ['localVolume', 'safCard'] : VOLUME_VARIANTS;
  const otherVariants = SINGLE_VOLUME_OPERATIONS.includes(operation) ? [] : variants;
  return fc
    .record({
      sourceVariant: fc.constantFrom(...variants),
      destinationVariant: fc.constantFrom('sameVolume', 'sameVolume', ...otherVariants),
      paths: fc.array(
        fc.record({ path: pathArbitrary, isRepeated: fc.boolean(), isAtDestination: fc.boolean() }),
        { minLength: 1, maxLength: 5 },
      ),
      otherDestinationPaths: fc.array(pathArbitrary, { maxLength: 2 }),
      conflictPolicy: fc.constantFrom('overwrite', ...CONFLICT_POLICIES),
      renameShape: fc.constantFrom('cycle', 'chain', 'letterCase'),
    })
    .map(({ paths, otherDestinationPaths, ...fields }) => ({
      operation,
      ...fields,
      sourcePaths: paths.flatMap(({ path, isRepeated }) => (isRepeated ? [path, path] : [path])),
      destinationPaths: [
        ...otherDestinationPaths,
        ...paths.filter(({ isAtDestination }) => isAtDestination).map(({ path }) => path),
      ],
    }));
}
