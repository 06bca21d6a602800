import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BoardRow, boardRows, type BoardView } from '@/components/board/board-rows';
import { BoutCard } from '@/components/board/BoutCard';
import { FighterRow } from '@/components/board/FighterRow';
import { useAskToMailGyms, useBoutActions, useFighterActions } from '@/components/board/use-board-actions';
import { useBoardLabels } from '@/components/board/use-board-labels';
import { Heading, Row, Segments, Text } from '@/components/common';
import { SearchBox } from '@/components/forms';
import { type EmptyProps, Notice, Page, PagedList } from '@/components/shared';
import { space } from '@/components/theme';
import { useBoard } from '@/hooks/board';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/routing/types';

const views: BoardView[] = ['fighters', 'unpaired', 'bouts'];

export function Board({ route, navigation }: ScreenProps<'Board'>): ReactNode {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { venueTime } = useFormat();
  const words = useBoardLabels();
  const query = useBoard(eventId);
  const [view, setView] = useState<BoardView>('fighters');
  const [search, setSearch] = useState('');
  const showActions = useFighterActions(eventId);
  const boutActions = useBoutActions();
  const askToMail = useAskToMailGyms();

  const board = query.data;
  const status = board?.event.status;
  const open = status === 'published';
  const mailGyms = open &&
    !board?.event.past &&
    board && {
      label: t('board.mail.action'),
      icon: 'campaign' as const,
      writes: true,
      onPress: () => askToMail(board),
    };
  const blocked = board?.matches.filter(({ red, blue }) => !red.eligible || !blue.eligible).length ?? 0;

  function empty(): EmptyProps {
    if (search) return { icon: 'search-off', title: t('board.board.nothingFound') };
    return {
      icon: view === 'bouts' ? 'sports-mma' : 'person-search',
      title: t(`board.board.empty.${view}`),
      message: open ? t(view === 'bouts' ? 'board.board.pairHint' : 'board.board.entriesHint') : undefined,
      action: (view !== 'bouts' && mailGyms) || undefined,
    };
  }

  function renderRow(row: BoardRow): ReactNode {
    if (row.kind === 'fighter')
      return (
        <FighterRow
          entrant={row.entrant}
          opponent={row.opponent}
          onActions={open ? showActions : undefined}
        />
      );
    if (row.kind === 'bout') {
      const edit = () => navigation.navigate('MatchEdit', { eventId, matchId: row.bout.id });
      const editButton = row.bout.status === 'proposed' && {
        label: t('common.edit'),
        variant: 'outline' as const,
        onPress: edit,
      };
      return <BoutCard bout={row.bout} actions={open ? [editButton, ...boutActions(row.bout)] : []} />;
    }
    return (
      <Row justify="between" style={{ paddingTop: space.sm }}>
        <Heading>{words.division(row.first)}</Heading>
        <Text variant="small" tone="muted">
          {t('board.board.fighterCount', { count: row.count })}
        </Text>
      </Row>
    );
  }

  return (
    <Page
      banner
      scroll={false}
      title={board?.event.name ?? t('board.board.title')}
      subtitle={board && venueTime(board.event.startsAtLocal)}
      actions={[mailGyms]}
    >
      <PagedList
        query={query}
        items={board && boardRows(board, view, search)}
        gap="sm"
        keyOf={({ key }) => key}
        kindOf={({ kind }) => kind}
        renderItem={renderRow}
        empty={empty()}
        header={
          <>
            {status && !open && <Notice tone="neutral" message={t(`board.board.closed.${status}`)} />}
            {blocked > 0 && (
              <Notice tone="warning" icon="block" message={t('board.board.blocked', { count: blocked })} />
            )}
            <Segments
              label={t('board.board.title')}
              options={views.map((value) => ({ value, label: t(`board.board.view.${value}`) }))}
              value={view}
              onChange={setView}
            />
            <SearchBox label={t('board.board.search')} onSearch={setSearch} />
          </>
        }
      />
    </Page>
  );
}
