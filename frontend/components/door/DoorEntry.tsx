import { doorSignIn } from '@csm/contract/schemas/door';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '@/components/common';
import { Form, SubmitButton, TextField, useForm } from '@/components/forms';
import { toast } from '@/store/toast';
import { CodeScanner } from '@/components/shared/CodeScanner';
import { openDoor } from '@/hooks/door';

export function DoorEntry(): ReactNode {
  const { t } = useTranslation();
  const [scanning, setScanning] = useState(false);
  const form = useForm({
    schema: doorSignIn,
    defaultValues: { scannerCode: '' },
    onSubmit: ({ scannerCode }) => openDoor(scannerCode),
  });
  return (
    <Card icon="door-front" title={t('door.entry.title')} subtitle={t('door.entry.hint')}>
      <Form form={form}>
        <TextField
          control={form.control}
          name="scannerCode"
          kind="code"
          icon="key"
          label={t('door.code.title')}
        />
        <SubmitButton form={form} label={t('door.entry.open')} />
      </Form>
      <Button
        variant="outline"
        icon={scanning ? 'close' : 'qr-code-scanner'}
        label={t(scanning ? 'door.camera.stop' : 'door.entry.scan')}
        onPress={() => setScanning(!scanning)}
      />
      {scanning && <CodeScanner onCode={(code) => void openDoor(code).catch(toast)} />}
    </Card>
  );
}
