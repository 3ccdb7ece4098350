import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ConnectionFormFields } from '@/components/connection/ConnectionFormFields';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useConnectionForm } from '@/hooks/useConnectionForm';
import { useServices } from '@/hooks/useServices';
import { describeErrorCode } from '@/lib/errors/describeError';
import { ROOT_PATH } from '@/lib/files/paths';
import { CONNECTION_TEXT } from '@/lib/text/connectionText';

import type { ScreenProps } from './routes';

/** Keeps a focused field's hint or error above the keyboard too. */
const KEYBOARD_CLEARANCE = 72;

export function ConnectionScreen({ navigation, route }: ScreenProps<'Connection'>): ReactElement {
  const { paneId, connectionId } = route.params;
  const { overlays, panes } = useServices();
  const { form, submitForm, testErrorCode, savedConnection } = useConnectionForm(connectionId);
  const { isDirty, isSubmitting } = form.formState;
  const isEditing = connectionId !== undefined;
  const errorText = testErrorCode && describeErrorCode(testErrorCode);
  const advice =
    testErrorCode === 'accessDenied'
      ? CONNECTION_TEXT[form.getValues('kind')].accessDeniedAdvice
      : errorText?.advice;

  usePreventRemove(isDirty && !savedConnection, ({ data }) => {
    overlays.openOverlay({
      kind: 'confirmation',
      title: 'Discard your changes?',
      message: 'What you typed hasn’t been saved.',
      confirmLabel: 'Discard',
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  useEffect(() => {
    if (!savedConnection) return;
    if (!isEditing) panes.openDirectory(paneId, { volumeId: savedConnection.id, path: ROOT_PATH });
    navigation.goBack();
  }, [isEditing, navigation, paneId, panes, savedConnection]);

  function handleSubmit(): Promise<void> {
    Keyboard.dismiss();
    return submitForm();
  }

  return (
    <Screen>
      <TopBar title={isEditing ? 'Edit location' : 'Add location'} />
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
        <ConnectionFormFields form={form} isEditing={isEditing} onSubmit={handleSubmit} />
      </KeyboardAwareScrollView>
      <View style={styles.footer}>
        {errorText && (
          <Notice
            tone="error"
            icon={testErrorCode === 'accessDenied' ? 'lock-alert-outline' : 'alert-circle-outline'}
            title={errorText.title}
            message={`${advice} Nothing was saved.`}
          />
        )}
        <PillButton
          isLarge
          label={isSubmitting ? 'Testing the connection…' : 'Test and save'}
          isLoading={isSubmitting}
          onPress={handleSubmit}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16 },
});
