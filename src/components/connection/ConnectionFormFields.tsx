import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getVolumeIcon } from '@/components/files/getVolumeIcon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { Tile } from '@/components/ui/Tile';
import { connectionSchema } from '@/lib/connections/Connection';
import { type ConnectionFields, isUnencryptedAddress } from '@/lib/connections/connectionForm';
import { CONNECTION_TEXT } from '@/lib/text/connectionText';

const UNENCRYPTED_HINT = 'Not encrypted: others on this network could read your files and sign-in.';

interface ConnectionFormFieldsProps {
  form: UseFormReturn<ConnectionFields>;
  isEditing: boolean;
  onSubmit(): void;
}

export function ConnectionFormFields({
  form: { control, setFocus, setValue },
  isEditing,
  onSubmit,
}: ConnectionFormFieldsProps): ReactElement {
  const [selectedKind, endpoint] = useWatch({ control, name: ['kind', 'endpoint'] });
  const text = CONNECTION_TEXT[selectedKind];
  const kinds = isEditing ? [selectedKind] : connectionSchema.shape.kind.options;

  function getFieldProps(
    name: keyof ConnectionFields,
    nextName: keyof ConnectionFields,
  ): Omit<TextFieldProps<ConnectionFields, ConnectionFields>, 'label'> {
    return {
      control,
      name,
      background: 'background',
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    };
  }

  return (
    <View style={styles.fields}>
      <View role="radiogroup" collapsable={false} aria-label="Type" style={[styles.row, styles.kinds]}>
        {kinds.map((kind) => (
          <Tile
            key={kind}
            role="radio"
            aria-label={CONNECTION_TEXT[kind].title}
            aria-checked={kind === selectedKind}
            isSelected={kind === selectedKind}
            icon={getVolumeIcon(kind)}
            title={CONNECTION_TEXT[kind].title}
            subtitle={CONNECTION_TEXT[kind].protocol}
            onPress={() => setValue('kind', kind)}
            style={styles.kindTile}
          />
        ))}
      </View>
      <TextField
        {...getFieldProps('name', 'endpoint')}
        label="Name"
        placeholder={text.nameExample}
        autoCapitalize="sentences"
      />

      <SectionTitle title="Address" style={styles.sectionTitle} />
      <TextField
        {...getFieldProps('endpoint', 'container')}
        label={text.endpoint}
        placeholder={text.endpointExample}
        inputMode="url"
        hint={isUnencryptedAddress(endpoint) ? UNENCRYPTED_HINT : undefined}
      />
      <View style={styles.row}>
        <TextField {...getFieldProps('container', 'rootPath')} label={text.container} style={styles.half} />
        <TextField
          {...getFieldProps('rootPath', 'username')}
          label="Root path"
          placeholder="/"
          style={styles.half}
        />
      </View>

      <SectionTitle title="Sign-in" style={styles.sectionTitle} />
      <TextField {...getFieldProps('username', 'secret')} label={text.username} />
      <TextField
        control={control}
        name="secret"
        background="background"
        label={text.secret}
        isSecret
        hint={isEditing ? 'Leave this empty to keep the saved one.' : undefined}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 },
  row: { flexDirection: 'row', gap: 8 },
  kinds: { flexWrap: 'wrap', marginBottom: 8 },
  kindTile: { flexGrow: 1, minWidth: '48%', paddingRight: 4 },
  half: { flex: 1 },
  sectionTitle: { paddingTop: 12, paddingBottom: 0 },
});
