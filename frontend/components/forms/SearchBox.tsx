import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common';

import { Input } from './Input';

const PAUSE_MS = 300;

interface SearchBoxProps {
  label: string;
  /** Called with the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
}

export function SearchBox({ label, onSearch }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => search(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return (
    <Input
      label={label}
      icon="search"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => onSearch(text.trim())}
      trailing={!!text && <IconButton icon="close" label={t('common.clear')} onPress={() => setText('')} />}
    />
  );
}
