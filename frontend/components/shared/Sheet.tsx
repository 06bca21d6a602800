import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Dialog, Heading, IconButton, Row } from '@/components/common';
import { space } from '@/components/theme';

import { DialogHost } from './DialogHost';
import { ScrollToContext } from './page-frame';
import { ToastHost } from './ToastHost';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form or a detail over the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog sheet label={title} onClose={onClose} above={<ToastHost />}>
      <Row justify="between" style={styles.header}>
        <Heading>{title}</Heading>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {/* A sheet's fields are no part of the page beneath it. */}
        <ScrollToContext value={undefined}>{children}</ScrollToContext>
      </ScrollView>
      <DialogHost />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.page, paddingRight: space.sm, paddingTop: space.md },
  content: { padding: space.page, paddingTop: space.sm, gap: space.lg },
});
