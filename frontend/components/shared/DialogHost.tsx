import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button, Dialog, Heading, IconTile, Row, Stack, Text } from '@/components/common';
import { space } from '@/components/theme';

import { usePrompt } from './prompts';
import { ToastHost } from './ToastHost';
import { useTopHost } from './use-top-host';

/** Shows what `confirm` and `chooseAction` ask. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const onTop = useTopHost('dialog');
  const prompt = usePrompt((state) => state.open);
  if (!prompt || !onTop) return null;

  const { title, message, icon, danger, choices, cancelLabel = t('common.cancel'), answer } = prompt;
  const pair = choices.length === 1;
  const cancel = (
    <Button
      small
      grow={pair}
      variant={pair ? 'outline' : 'quiet'}
      label={cancelLabel}
      onPress={() => answer()}
    />
  );
  const buttons = choices.map((choice, place) => (
    <Button key={choice.label} small grow={pair} {...choice} onPress={() => answer(place)} />
  ));
  return (
    <Dialog label={title} onClose={() => answer()} above={<ToastHost />}>
      <ScrollView contentContainerStyle={{ padding: space.page, gap: space.page }}>
        <Stack align="center" gap="sm">
          <IconTile
            large
            icon={icon ?? (danger ? 'warning-amber' : 'help-outline')}
            tone={danger ? 'danger' : 'accent'}
          />
          <Heading align="center">{title}</Heading>
          {!!message && (
            <Text variant="small" tone="muted" align="center">
              {message}
            </Text>
          )}
        </Stack>
        {pair ? (
          <Row wrap align="stretch">
            {cancel}
            {buttons}
          </Row>
        ) : (
          <Stack gap="sm">
            {buttons}
            {cancel}
          </Stack>
        )}
      </ScrollView>
    </Dialog>
  );
}
