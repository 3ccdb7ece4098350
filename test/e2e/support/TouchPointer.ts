import type { CDPSession, Locator } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 8;

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** One touch point, through the DevTools protocol, because Playwright itself can only tap. */
export class TouchPointer {
  private position: Point;

  constructor(private readonly session: CDPSession) {}

  async pressAt(point: Point) {
    this.position = point;
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  }

  async moveTo(target: Point) {
    const start = this.position;
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      this.position = {
        x: start.x + (target.x - start.x) * fraction,
        y: start.y + (target.y - start.y) * fraction,
      };
      await this.session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [this.position],
      });
    }
  }

  async releaseTouch() {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
