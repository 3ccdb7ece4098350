import { splitPath } from '@/lib/files/paths';

import { MAX_HIT_COUNT, type SearchHit } from './SearchRun';

/** Keeps the `MAX_HIT_COUNT` hits nearest to the root, whatever the order in which they are added. */
export class NearestHitList {
  hitCount = 0;
  hasOverflowed = false;
  /** Indexed by depth. The last group is never empty. */
  private readonly hitsByDepth: SearchHit[][] = [];
  private cachedHits: SearchHit[] | null = null;

  addHit(hit: SearchHit): void {
    (this.hitsByDepth[splitPath(hit.relativeFolder).length] ??= []).push(hit);
    this.cachedHits = null;
    if (this.hitCount < MAX_HIT_COUNT) this.hitCount += 1;
    else this.dropFarthestHit();
  }

  /** Returns the same array until a hit is added. */
  getHits(): SearchHit[] {
    this.cachedHits ??= this.hitsByDepth.flat();
    return this.cachedHits;
  }

  hasHitsInSubdirectories(): boolean {
    return this.hitsByDepth.length > 1;
  }

  private dropFarthestHit(): void {
    this.hasOverflowed = true;
    this.hitsByDepth.at(-1)?.pop();
    while (!this.hitsByDepth.at(-1)?.length) this.hitsByDepth.pop();
  }
}
