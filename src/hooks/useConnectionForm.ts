import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Connection } from '@/lib/connections/Connection';
import { type ConnectionFields, createConnectionFormSchema } from '@/lib/connections/connectionForm';
import { type ErrorCode, getErrorCode } from '@/lib/errors/describeError';
import { saveConnectionForm } from '@/stores/commands/connectionCommands';

import { useServices } from './useServices';

const EMPTY_FIELDS: ConnectionFields = {
  kind: 'share',
  name: '',
  endpoint: '',
  container: '',
  rootPath: '',
  username: '',
  secret: '',
};

/** The field that is marked when the test fails with this code. */
const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, keyof ConnectionFields>> = {
  accessDenied: 'secret',
  secretMissing: 'secret',
  containerNotFound: 'container',
  unreachable: 'endpoint',
  certificate: 'endpoint',
  tlsHandshake: 'endpoint',
  crossOriginRedirect: 'endpoint',
  notWebDav: 'endpoint',
  notS3: 'endpoint',
};

interface ConnectionForm {
  form: UseFormReturn<ConnectionFields>;
  /** Validates, tests, and saves only when the test passes. */
  submitForm(): Promise<void>;
  testErrorCode: ErrorCode | null;
  savedConnection: Connection | null;
}

/** `connectionId` is undefined for a new connection. A stored secret is never loaded into the form. */
export function useConnectionForm(connectionId: string | undefined): ConnectionForm {
  const services = useServices();
  const [testErrorCode, setTestErrorCode] = useState<ErrorCode | null>(null);
  const [savedConnection, setSavedConnection] = useState<Connection | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const form = useForm<ConnectionFields>({
    resolver: zodResolver(createConnectionFormSchema({ isEditing: connectionId !== undefined })),
    defaultValues: { ...EMPTY_FIELDS, ...services.connections.findConnection(connectionId) },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function saveFields(fields: ConnectionFields): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      setSavedConnection(
        await saveConnectionForm(services, fields, { connectionId, signal: controller.signal }),
      );
    } catch (error) {
      const errorCode = getErrorCode(error);
      const fieldName = FIELD_BY_ERROR_CODE[errorCode];
      if (fieldName) form.setError(fieldName, { type: errorCode });
      setTestErrorCode(errorCode);
    }
  }

  async function submitForm(): Promise<void> {
    if (form.formState.isSubmitting) return;
    setTestErrorCode(null);
    await form.handleSubmit(saveFields)();
  }

  return { form, submitForm, testErrorCode, savedConnection };
}
