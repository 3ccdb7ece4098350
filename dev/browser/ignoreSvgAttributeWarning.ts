/**
 * On the web, react-native-svg spells `transformOrigin` as an attribute, and React DOM's development build logs
 * an error for each progress ring. The attribute works, and Android does not run that code.
 */
export function ignoreSvgAttributeWarning(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    if (!values.includes('transform-origin')) logError(...values);
  };
}
