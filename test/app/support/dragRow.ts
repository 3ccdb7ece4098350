import { act } from '@testing-library/react-native';
import { View } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import type { PaneId } from '@/stores/PaneState';

import { flushPendingWork } from './renderApp';
import { getRowNames } from './userActions';

/** The sizes that FlashList's Jest setup reports. */
const ROW_HEIGHT = 100;
const LIST_SIZE = { width: 400, height: 900 };
const PANE_TOPS = { A: 0, B: 1000 };

// Jest has no layout, so each pane and its list get a fixed frame, and every other view an empty one.
View.prototype.getBoundingClientRect = function getFrame() {
  const paneId = /^(?:pane|list)-([AB])$/.exec(this.props.testID)?.[1];
  return paneId ? { x: 0, y: PANE_TOPS[paneId], ...LIST_SIZE } : { x: 0, y: 0, width: 0, height: 0 };
};

function getRowCenter([paneId, name]: [PaneId, string]) {
  return {
    absoluteX: 50,
    absoluteY: PANE_TOPS[paneId] + (getRowNames(paneId).indexOf(name) + 0.5) * ROW_HEIGHT,
  };
}

/** Long-presses the source row, moves to the target row, and ends the gesture there. */
export async function dragRow(
  source: [PaneId, string],
  target: [PaneId, string],
  ending: 'end' | 'cancel' = 'end',
) {
  const gesture = createGestureController(`drag-${source[0]}`);
  const steps = [
    ['begin', getRowCenter(source)],
    ['activate', getRowCenter(source)],
    ['update', getRowCenter(target)],
    [ending, getRowCenter(target)],
  ] as const;
  for (const [step, event] of steps) await act(() => gesture[step](event));
  await flushPendingWork();
}
