// Copies the four Inter weights that the theme uses into assets/fonts.
import { cpSync } from 'node:fs';

const WEIGHT_NAMES = ['400Regular', '500Medium', '600SemiBold', '700Bold'];

for (const weightName of WEIGHT_NAMES) {
  const fileName = `Inter_${weightName}.ttf`;
  cpSync(`node_modules/@expo-google-fonts/inter/${weightName}/${fileName}`, `assets/fonts/${fileName}`);
}
