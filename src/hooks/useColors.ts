import { createContext, use } from 'react';

import { type ColorRole, LIGHT_COLORS } from '@/constants/colors';

export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Record<ColorRole, string> {
  return use(ColorsContext);
}
