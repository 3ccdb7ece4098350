import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { SectionTitle } from './SectionTitle';

interface GroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** An outlined box with a divider between its rows. */
export function Group({ title, footnote, children }: GroupProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      {title && <SectionTitle title={title} />}
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider bold />}
            {child}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <AppText variant="note" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', borderWidth: 1, borderRadius: RADII.group },
  footnote: { paddingHorizontal: 4, paddingTop: 8 },
});
