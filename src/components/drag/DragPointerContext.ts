import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Point } from '@/stores/dragStore';

/** The pointer's position, shared on the UI thread between each list's gesture and the drag preview. */
export const DragPointerContext = createContext<SharedValue<Point> | null>(null);
