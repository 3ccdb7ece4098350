import { packTar } from 'modern-tar';

import { sanitizeName } from '@/lib/files/names';
import type { JobRequest } from '@/lib/jobs/JobRequest';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { getItem, writeFileTree } from '../../dev/volumes/fileTrees';
import type { JobHarness } from '../support/jobs';
import { createVolume } from '../support/volumeVariants';
import type { Scenario } from './scenarios';

export interface ScenarioVolumes {
  source: VolumeProvider;
  destination: VolumeProvider;
}

/** Contents are unique, and all of one size, so that a size check alone cannot tell them apart. */
function createContent(label: 'new' | 'old', index: number) {
  return `${label} content ${index}`;
}

/** Leaves out a path where an earlier one has put a file in place of a directory, or the reverse. */
async function writePaths(volume: VolumeProvider, rootPath: string, paths: string[], label: 'new' | 'old') {
  await writeFileTree(volume, { [rootPath]: null });
  for (const [index, relativePath] of paths.entries()) {
    const isDir = relativePath.endsWith('/');
    const names = relativePath.split('/').filter(Boolean);
    let path = rootPath;
    let hasTypeConflict = false;
    for (const [depth, name] of names.entries()) {
      path += `/${sanitizeName(name, true, volume.traits)}`;
      const item = await volume.stat({ path });
      hasTypeConflict ||= item !== null && item.isDir !== (isDir || depth < names.length - 1);
    }
    if (!hasTypeConflict) await writeFileTree(volume, { [path]: isDir ? null : createContent(label, index) });
  }
}

export async function createScenarioVolumes(scenario: Scenario): Promise<ScenarioVolumes> {
  const { sourceVariant, destinationVariant } = scenario;
  const source = await createVolume(sourceVariant);
  const destination = destinationVariant === 'sameVolume' ? source : await createVolume(destinationVariant);
  await writePaths(source, '/from', scenario.sourcePaths, 'new');
  await writePaths(
    destination,
    '/to',
    scenario.operation === 'restore' ? [] : scenario.destinationPaths,
    'old',
  );
  return { source, destination };
}

function createRenameRequest(items, { renameShape }: Scenario): JobRequest {
  function getNewName(name: string, index: number) {
    if (renameShape === 'letterCase') return name.replace('.txt', '.TXT').replace('.c', '.C');
    return items[index + 1]?.name ?? (renameShape === 'cycle' ? items[0].name : 'unused name');
  }
  return {
    op: 'rename',
    renames: items.map((item, index) => ({ item, newName: getNewName(item.name, index) })),
  };
}

async function writeArchive(volume: VolumeProvider, { sourcePaths }: Scenario) {
  const entries = sourcePaths.map((name, index) => {
    if (name.endsWith('/')) return { header: { name, size: 0, type: 'directory' } };
    const body = createContent('new', index);
    return { header: { name, size: body.length }, body };
  });
  await writeFileTree(volume, { '/archive.tar': await packTar(entries) });
  return getItem(volume, '/archive.tar');
}

/** The request to run or, for an undo, the request whose job is undone. */
export async function prepareRequest(scenario: Scenario, volumes: ScenarioVolumes, harness: JobHarness) {
  const { operation, conflictPolicy } = scenario;
  const sources = await volumes.source.list('/from');
  const destination = { volumeId: volumes.destination.volumeId, path: '/to' };
  const deleteRequest: JobRequest = { op: 'delete', sources, isPermanent: false };
  switch (operation) {
    case 'copy':
    case 'undoCopy':
    case 'move':
      return { op: operation === 'move' ? 'move' : 'copy', sources, destination, conflictPolicy };
    case 'delete':
    case 'undoDelete':
      return deleteRequest;
    case 'permanentDelete':
      return { ...deleteRequest, isPermanent: true };
    case 'restore':
      await harness.runJob(deleteRequest);
      await writePaths(volumes.source, '/from', scenario.destinationPaths, 'old');
      return { op: 'restore', entries: harness.trash.getEntries() };
    case 'rename':
    case 'undoRename':
      return createRenameRequest(sources, scenario);
    case 'extract':
      return {
        op: 'extract',
        archive: await writeArchive(volumes.source, scenario),
        destination,
        directoryName: 'a',
      };
    case 'zip':
      return { op: 'zip', sources, destination, archiveName: 'b.txt' };
  }
}
