import type { ProviderResolver } from '@/lib/volumes/VolumeProvider';

import { getDestination } from './describeRequest';
import { isDestinationInsideSource } from './isDestinationInsideSource';
import { JobError } from './JobError';
import type { JobRequest } from './JobRequest';

export function assertValidRequest(request: JobRequest, getProvider: ProviderResolver): void {
  const destination = getDestination(request);
  if (request.op !== 'copy' && request.op !== 'move') return;
  if (request.sources[0]?.volumeId !== destination.volumeId) return;

  if (isDestinationInsideSource(request.sources, destination, getProvider(destination.volumeId).traits)) {
    throw new JobError(
      'destinationInsideSource',
      `destination=${destination.path} lies inside a source directory`,
    );
  }
}
