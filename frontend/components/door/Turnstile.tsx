import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '@/components/common';
import { Input } from '@/components/forms';
import { CodeScanner } from '@/components/shared/CodeScanner';
import { useFailureText } from '@/components/shared/use-failure-text';
import { useScan } from '@/hooks/door';
import { useOnline } from '@/api/use-online';
import { useStayAwake } from '@/platform/use-stay-awake';

import { ScanAnswer } from './ScanAnswer';

export function Turnstile({ scannerCode, eventId }: { scannerCode: string; eventId: string }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const scan = useScan(scannerCode, eventId);
  const failure = useFailureText(scan.error);
  const [scanning, setScanning] = useState(false);
  const [typed, setTyped] = useState('');
  useStayAwake();

  function checkTyped(): void {
    // A code that was not recognised stays, so that a typing error can be mended.
    if (online && typed.trim() && !scan.isPending)
      scan.mutate(typed, { onSuccess: ({ result }) => result !== 'unknown' && setTyped('') });
  }

  const waiting = scan.isPending ? 'checking' : scan.error ? 'failed' : 'ready';
  return (
    <>
      {online ? (
        <ScanAnswer verdict={scan.data?.result ?? waiting} outcome={scan.data} reason={failure} />
      ) : (
        <ScanAnswer verdict="offline" />
      )}
      {scanning && <CodeScanner onCode={(code) => online && scan.mutate(code)} />}
      <Button
        variant={scanning ? 'outline' : undefined}
        icon={scanning ? 'close' : 'photo-camera'}
        label={t(scanning ? 'door.camera.stop' : 'door.camera.start')}
        onPress={() => setScanning(!scanning)}
      />
      <Card>
        <Input
          kind="code"
          icon="confirmation-number"
          label={t('door.typed')}
          maxLength={200}
          submitBehavior="submit"
          blurOnSubmit={false}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={checkTyped}
        />
        <Button
          writes
          variant="outline"
          label={t('door.check')}
          disabled={!typed.trim()}
          onPress={checkTyped}
        />
      </Card>
    </>
  );
}
