import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { interceptCalls, type ProviderCall } from '../support/interceptCalls';
import { type JobHarness, waitForever } from '../support/jobs';
import { createInjectedError, dropResponse, writeFirstHalf } from '../support/providerFaults';

export interface CallSite {
  method: string;
  volume: VolumeProvider;
}

interface FaultKind {
  appliesTo(site: CallSite): boolean;
  injectFault(call: ProviderCall, volume: VolumeProvider, harness: JobHarness): Promise<unknown>;
}

const ALLOCATING_METHODS = ['write', 'copy', 'createDirectory'];
const MUTATING_METHODS = [...ALLOCATING_METHODS, 'delete', 'rename', 'replace'];

const isAnyCall = () => true;
const isMutation = ({ method }: CallSite) => MUTATING_METHODS.includes(method);

/** An atomic write stores everything or nothing, so only the others can leave a partial file. */
async function writePartialFile(call: ProviderCall, volume: VolumeProvider) {
  if (call.method === 'write' && !volume.traits.hasAtomicWrite) await writeFirstHalf(call);
}

async function killProcessAfterCall(call: ProviderCall, _: VolumeProvider, harness: JobHarness) {
  await Promise.allSettled([call.callOriginal()]);
  harness.killProcess();
  return waitForever();
}

export const FAULT_KINDS = {
  error: { appliesTo: isAnyCall, injectFault: () => Promise.reject(createInjectedError('io')) },
  diskFull: {
    appliesTo: ({ method }) => ALLOCATING_METHODS.includes(method),
    async injectFault(call, volume) {
      await writePartialFile(call, volume);
      throw createInjectedError('diskFull');
    },
  },
  shortWrite: {
    appliesTo: ({ method }) => method === 'write',
    async injectFault(call, volume) {
      // A bucket that replaces its only version with a truncated object leaves a client nothing to restore.
      const isUnrecoverable = (await volume.stat(call)) && !(await volume.isVersioningEnabled?.());
      return isUnrecoverable ? Promise.reject(createInjectedError('sizeMismatch')) : writeFirstHalf(call);
    },
  },
  errorAfterSuccess: { appliesTo: isMutation, injectFault: dropResponse('io') },
  lostReply: {
    appliesTo: (site) => isMutation(site) && site.volume.traits.requiresNetwork,
    injectFault: dropResponse('timeout'),
  },
  offline: {
    appliesTo: ({ volume }) => volume.traits.requiresNetwork,
    async injectFault(call, volume, harness) {
      await writePartialFile(call, volume);
      harness.setOnline(false);
      throw createInjectedError('offline');
    },
  },
  cancel: {
    appliesTo: isAnyCall,
    injectFault(call, _, harness) {
      for (const { id } of harness.queue.getJobs()) harness.queue.cancelJob(id);
      return call.callOriginal();
    },
  },
  deathDuringCall: {
    appliesTo: isAnyCall,
    async injectFault(call, volume, harness) {
      await writePartialFile(call, volume);
      harness.killProcess();
      return waitForever();
    },
  },
  deathAfterCall: { appliesTo: isMutation, injectFault: killProcessAfterCall },
  deathThenCancel: { appliesTo: isMutation, injectFault: killProcessAfterCall },
} satisfies Record<string, FaultKind>;

export interface Fault {
  kind: keyof typeof FAULT_KINDS;
  /** Counts the calls to all volumes, from 0. */
  callIndex: number;
}

/** Numbers the calls to the volumes that it wraps, and injects one fault at one of them. */
export class FaultInjector {
  readonly callSites: CallSite[] = [];
  isArmed = false;
  hasInjected = false;

  constructor(
    private readonly harness: JobHarness,
    private readonly fault?: Fault,
  ) {}

  wrapVolume(volume: VolumeProvider) {
    return interceptCalls(volume, (call) => {
      if (!this.isArmed) return call.callOriginal();
      if (volume.traits.requiresNetwork && !this.harness.isOnline) throw createInjectedError('offline');

      const site = { method: call.method, volume };
      const callIndex = this.callSites.push(site) - 1;
      const faultKind: FaultKind = callIndex === this.fault?.callIndex && FAULT_KINDS[this.fault.kind];
      if (!faultKind || !faultKind.appliesTo(site)) return call.callOriginal();
      this.hasInjected = true;
      return faultKind.injectFault(call, volume, this.harness);
    });
  }
}
